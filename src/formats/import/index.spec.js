import fc from 'fast-check'
import { strToU8, zipSync } from 'fflate'
import Papa from 'papaparse'

import { buildTextFile, parseLines } from '../../../test/parseLines'
import { MAX_FLIGHT_DURATION_SEC } from '../../domain/duration'
import { AIRCRAFT_TYPES } from '../../domain/schemas'
import { isTimestamp, toTimestamp } from '../../domain/time'
import { formatCsvHeader, formatCsvRows } from '../csv'

import {
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_ROW_COUNT,
  parseFlightFiles,
  parseFlightFilesInSteps,
} from './index'

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 150 }
const SHEET = 'Datum;Modell;Dauer;Bemerkung\r\n15.06.2027;Möwe;5:30;Schöner Flug über der Wiese\r\n'
const SYNTAX_TOKENS = [...'",;\t|\r\n\'=+-@# aé7', '🚁', '\r\n', ' + ', ', "']

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...SYNTAX_TOKENS), maxLength: 12 })
  .map((text) => text.trim())
const labelArbitrary = textArbitrary.filter(Boolean)
const flightArbitrary = fc.record({
  id: fc.uuid(),
  startedAt: fc
    .tuple(fc.integer({ min: 0, max: 4e12 }), fc.integer({ min: -720, max: 840 }))
    .map(([epochMs, offsetMinutes]) => toTimestamp(epochMs, offsetMinutes)),
  aircraftName: labelArbitrary,
  aircraftType: fc.constantFrom(...AIRCRAFT_TYPES),
  durationSec: fc.integer({ min: 1, max: MAX_FLIGHT_DURATION_SEC }),
  batteryLabel: fc.option(labelArbitrary),
  secondBatteryLabel: fc.option(labelArbitrary),
  site: textArbitrary,
  conditions: textArbitrary,
  notes: textArbitrary,
})

function exportFlights(flights, separator) {
  return formatCsvHeader(separator) + formatCsvRows(flights, separator)
}

function toExpectedResult(flights) {
  const expectedFlights = flights.map(({ batteryLabel, secondBatteryLabel, ...flight }) => ({
    ...flight,
    batteryText: [batteryLabel, secondBatteryLabel].filter(Boolean).join(' + '),
    uncheckedReason: null,
  }))
  return { flights: expectedFlights, errors: [], files: [{ kind: 'wingtally' }] }
}

describe("Wingtally's own export", () => {
  const flights = fc.sample(flightArbitrary, { ...PROPERTY_OPTIONS, numRuns: 20 })

  it('comes back exactly', () => {
    const property = fc.property(
      fc.array(flightArbitrary, { minLength: 1 }),
      fc.constantFrom(',', ';'),
      (exportedFlights, separator) => {
        const result = parseLines([exportFlights(exportedFlights, separator)])

        expect(result).toMatchObject(toExpectedResult(exportedFlights))
      },
    )
    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('comes back with the separator, quoting and time format of a spreadsheet', () => {
    const { data } = Papa.parse(exportFlights(flights), { newline: '\r\n', delimiter: ',' })
    const rows = data.slice(1, -1).map((cells) => cells.with(5, '12:06:12 AM'))

    const result = parseLines([Papa.unparse([data[0], ...rows], { delimiter: ';' })])

    expect(result).toMatchObject(toExpectedResult(flights))
  })

  it('keeps notes that contain an exported row', () => {
    const notes = `Copied:\n${flights[1].id},2027-06-15T14:30:00+02:00,Cub,airplane,60,0:01:00,,,,x`
    const flight = { ...flights[0], notes }

    expect(parseLines([exportFlights([flight])])).toMatchObject(toExpectedResult([flight]))
  })
})

describe('parseFlightFiles', () => {
  const zipBytes = zipSync({ 'content.xml': strToU8('<sheet/>') })

  it.each([
    ['UTF-8', strToU8(SHEET)],
    ['Windows-1252', strToU8(SHEET, true)],
    [
      'UTF-16',
      Uint8Array.from([0xff, 0xfe, ...[...strToU8(SHEET, true)].flatMap((byte) => [byte, 0])]),
    ],
  ])('decodes %s', (_encoding, bytes) => {
    expect(parseFlightFiles([{ name: 'a.csv', bytes }]).flights).toMatchObject([
      { aircraftName: 'Möwe' },
    ])
  })

  it('decodes an accent that follows many rows of ASCII', () => {
    const rows = Array(500).fill('2027-06-15,Cub,5:30')

    const { flights } = parseLines(['Date,Model,Duration', ...rows, '2027-06-15,Möwe,5:30'])

    expect(flights.at(-1).aircraftName).toBe('Möwe')
  })

  it.each([
    ['a.xlsx', 'xlsxFile', zipBytes],
    ['a.ods', 'odsFile', zipBytes],
    ['a.numbers', 'numbersFile', zipBytes],
    ['a.csv', 'zipFile', zipBytes],
    ['a.XLS', 'xlsFile', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0)],
    ['a.csv', 'pdfFile', strToU8('%PDF-1.7')],
    ['a.png', 'binaryFile', strToU8('\x89PNG\r\n\x1a\n\0\0\0\rIHDR', true)],
    ['a.csv', 'emptyFile', new Uint8Array(0)],
    ['a.txt', 'noTable', strToU8('Buy propellers')],
    ['a.csv', 'noFlights', strToU8(formatCsvHeader())],
  ])('refuses %s with %s and reads the other files', (name, cause, bytes) => {
    const { flights, errors } = parseFlightFiles([{ name, bytes }, buildTextFile('b.csv', [SHEET])])

    expect(errors).toEqual([{ file: name, fileIndex: 0, line: null, cause, value: null }])
    expect(flights).toMatchObject([{ file: 'b.csv', fileIndex: 1 }])
  })

  it('refuses a file over the size limit', () => {
    const bytes = new Uint8Array(MAX_IMPORT_FILE_BYTES + 1)

    expect(parseFlightFiles([{ name: 'a.csv', bytes }]).errors).toMatchObject([
      { cause: 'fileTooLarge' },
    ])
  })

  it('refuses a file over the row limit', () => {
    const result = parseLines([SHEET + '# x\n'.repeat(MAX_IMPORT_ROW_COUNT)])

    expect(result).toMatchObject({ flights: [], errors: [{ cause: 'tooManyRows' }] })
  })

  it('gives valid flights or an error for random bytes and random cells', () => {
    const cellArbitrary = fc.oneof(
      textArbitrary,
      fc.constantFrom('Date', 'Time', 'Start', 'Landing', 'Min', 'Sec', 'Model', 'Total'),
      fc.constantFrom(
        '2027-06-15',
        '1/2/27',
        '46553.5',
        '14:30',
        '14:30:05.1',
        '5',
        '0',
        '9999-12-31',
      ),
    )
    const tableArbitrary = fc.array(fc.array(cellArbitrary)).map((rows) => strToU8(rows.join('\n')))
    const bytesArbitrary = fc.oneof(fc.uint8Array({ size: 'medium' }), tableArbitrary)

    const property = fc.property(bytesArbitrary, (bytes) => {
      const { flights, errors } = parseFlightFiles([{ name: 'a.csv', bytes }])

      expect(flights.length + errors.length).toBeGreaterThan(0)
      expect(flights.filter(({ startedAt }) => !isTimestamp(startedAt))).toEqual([])
      expect(flights.filter(({ durationSec }) => !Number.isInteger(durationSec))).toEqual([])
    })
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 })
  })
})

describe('parseFlightFilesInSteps', () => {
  it('yields increasing progress within a file, up to 1', () => {
    const file = buildTextFile('a.csv', [SHEET + '15.06.2027;Cub;5:30\n'.repeat(2000)])

    const progressValues = [...parseFlightFilesInSteps([file])]

    expect(new Set(progressValues).size).toBeGreaterThan(5)
    expect(progressValues).toEqual([...progressValues].sort((a, b) => a - b))
    expect(progressValues.at(-1)).toBe(1)
  })
})
