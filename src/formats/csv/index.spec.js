import { formatCsvHeader, formatCsvRows, unescapeFormula } from './index'

const FLIGHT = {
  id: 'f1',
  startedAt: '2027-06-12T14:32:00+02:00',
  aircraftName: 'Cub',
  aircraftType: 'airplane',
  durationSec: 372,
  batteryLabel: null,
  secondBatteryLabel: null,
  site: '',
  conditions: '',
  notes: '',
}
const ROW_PREFIX = 'f1,2027-06-12T14:32:00+02:00,Cub,airplane,372,0:06:12,'

describe('formatCsvHeader', () => {
  it('writes a byte order mark, the columns and CRLF', () => {
    expect(formatCsvHeader()).toBe(
      '\ufeffflight_id,date_time,aircraft,aircraft_type,duration_sec,duration_hms,battery,site,conditions,notes\r\n',
    )
  })

  it('separates with semicolons on request', () => {
    expect(formatCsvHeader(';')).toBe(formatCsvHeader().replaceAll(',', ';'))
  })
})

describe('formatCsvRows', () => {
  it('joins two battery labels', () => {
    const flight = { ...FLIGHT, batteryLabel: '6S A', secondBatteryLabel: '6S B' }

    expect(formatCsvRows([flight])).toBe(`${ROW_PREFIX}6S A + 6S B,,,\r\n`)
  })

  it.each([
    ['gusty, fun', '"gusty, fun"'],
    ['10" prop', '"10"" prop"'],
    ['one\ntwo', '"one\ntwo"'],
  ])('quotes %j', (notes, expectedCell) => {
    expect(formatCsvRows([{ ...FLIGHT, notes }])).toBe(`${ROW_PREFIX},,,${expectedCell}\r\n`)
  })

  it('quotes a semicolon when it is the separator', () => {
    expect(formatCsvRows([{ ...FLIGHT, notes: 'a;b' }], ';')).toMatch(/;0:06:12;;;;"a;b"\r\n$/)
  })

  it.each(['=1+1', '+3 clicks', '-5 °C', '@home', "'tis", '=A1\nB'])(
    'puts a reversible apostrophe before %j',
    (notes) => {
      expect(formatCsvRows([{ ...FLIGHT, notes }])).toBe(`${ROW_PREFIX},,,"'${notes}"\r\n`)
      expect(unescapeFormula(`'${notes}`)).toBe(notes)
    },
  )

  it('gives the same text in chunks of any size', () => {
    const chunks = [[FLIGHT], [], [FLIGHT, FLIGHT]]

    expect(chunks.map((chunk) => formatCsvRows(chunk)).join('')).toBe(formatCsvRows(chunks.flat()))
  })
})
