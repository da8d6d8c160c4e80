import map from 'lodash/map'

import { parseLines } from '../../../test/parseLines'
import { MAX_TEXT_LENGTH } from '../../domain/schemas'

import { MAX_ROW_LENGTH } from './limits'

const HEADER = 'Date,Model,Duration,Notes'
const ROW = '2027-06-15,Cub,5:30,'

describe('rows of a sheet', () => {
  it('skips title, comment, empty, repeated header and totals rows', () => {
    const { flights, errors, files } = parseLines([
      'My flights, 2027',
      HEADER,
      '# winter, 2 packs',
      ROW,
      '',
      ',,,',
      'July 2027,,,',
      HEADER,
      ROW,
      'Total,2,11:00,',
      ',,11:00,',
    ])

    expect(map(flights, 'line')).toEqual([4, 9])
    expect(files[0].skippedLines).toEqual([1, 3, 7, 8, 10, 11])
    expect(errors).toEqual([])
  })

  it('keeps flights that resemble a comment or a total', () => {
    const { flights } = parseLines([
      'Model,Date,Duration',
      '#1,2027-06-15,5:30',
      'Total,2027-06-15,5:30',
    ])

    expect(map(flights, 'aircraftName')).toEqual(['#1', 'Total'])
  })

  it('uses the separator of a sep= line', () => {
    const result = parseLines(['sep=~', 'Date~Model~Duration', '2027-06-15~Cub, red~5:30'])

    expect(result).toMatchObject({ flights: [{ aircraftName: 'Cub, red', line: 3 }], errors: [] })
  })

  it('counts lines across mixed line ends and multiline cells', () => {
    const { flights } = parseLines([`${HEADER}\r\n${ROW}"a\r\n\nb"\r${ROW}c\n${ROW}d`])

    expect(flights).toMatchObject([{ line: 2, notes: 'a\r\n\nb' }, { line: 5 }, { line: 6 }])
  })

  it.each([
    [
      ['"gusty', 'calm', 'windy'],
      ['"gusty', 'calm', 'windy'],
    ],
    [
      ['"gusty', 'calm', '"a, b"'],
      ['"gusty', 'calm', 'a, b'],
    ],
    [
      ['"gusty', 'calm', 'prop 10"'],
      ['"gusty', 'calm', 'prop 10"'],
    ],
    [
      ['"Big" loop', 'calm'],
      ['"Big" loop', 'calm'],
    ],
  ])('keeps an unbalanced quote in %j as text', (cells, expectedNotes) => {
    const { flights } = parseLines([HEADER, ...cells.map((cell) => ROW + cell)])

    expect(map(flights, 'notes')).toEqual(expectedNotes)
  })

  it.each([
    ['invalidDate', '2027-02-31,Cub,5:30,', '2027-02-31'],
    ['invalidDate', 'yesterday,Cub,long,', 'yesterday'],
    ['invalidDate', '2027-06-15;Cub;5:30', '2027-06-15;Cub;5:30'],
    ['missingDate', ',Cub,5:30,', ',Cub,5:30,'],
    ['invalidDuration', '2027-06-15,Cub,long,', 'long'],
    ['missingDuration', '2027-06-15,Cub', '2027-06-15,Cub'],
    ['durationOutOfRange', '2027-06-15,Cub,0:00,', '0:00'],
    ['durationOutOfRange', '2027-06-15,Cub,24:00:01,', '24:00:01'],
    ['extraCells', '2027-06-15,Cub,5,5,calm', '2027-06-15,Cub,5,5,calm'],
  ])('reports %s for %j and reads the other rows', (cause, row, value) => {
    const { flights, errors } = parseLines([HEADER, ROW, row, ROW])

    expect(errors).toEqual([{ file: 'flights.csv', fileIndex: 0, line: 3, cause, value }])
    expect(map(flights, 'line')).toEqual([2, 4])
  })

  it('reports a line over the length limit', () => {
    const result = parseLines([HEADER, ROW, ROW + 'x'.repeat(MAX_ROW_LENGTH)])

    expect(result).toMatchObject({
      flights: [{ line: 2 }],
      errors: [{ cause: 'lineTooLong', line: 3 }],
    })
  })

  it('reports truncated text in full, and splits no character', () => {
    const keptText = 'x'.repeat(MAX_TEXT_LENGTH.notes - 1)

    expect(parseLines([HEADER, `${ROW}${keptText}🚁`])).toMatchObject({
      flights: [{ notes: keptText }],
      errors: [{ cause: 'textTooLong', line: 2, field: 'notes', value: `${keptText}🚁` }],
    })
  })

  it('removes NUL padding from text', () => {
    expect(parseLines([HEADER, `${ROW}calm\0`]).flights[0].notes).toBe('calm')
  })
})

describe('times of a sheet', () => {
  const parseTimes = (row) => parseLines(['Date,Start,Landing,Model', `${row},Cub`])

  it("take the device's offset on their date unless they have their own", () => {
    setTimeZone('America/New_York')
    const dates = [
      '2027-01-15 14:30',
      '2027-06-15 14:30',
      '2027-06-15T14:30:00+10:00',
      '2027-06-15',
    ]

    const { flights } = parseLines([HEADER, ...dates.map((date) => `${date},Cub,5:30`)])

    expect(map(flights, 'startedAt')).toEqual([
      '2027-01-15T14:30:00-05:00',
      '2027-06-15T14:30:00-04:00',
      '2027-06-15T14:30:00+10:00',
      '2027-06-15T12:00:00-04:00',
    ])
  })

  it('are UTC when the header says so', () => {
    const { flights } = parseLines(['Date,Start (UTC),Model,Duration', '2027-06-15,14:30,Cub,5:30'])

    expect(flights[0].startedAt).toBe('2027-06-15T14:30:00+00:00')
  })

  it('give the duration of a flight that lands after midnight', () => {
    expect(parseTimes('2027-06-15,23:55,00:04').flights).toMatchObject([{ durationSec: 540 }])
  })

  it('do not turn a landing before the start into a flight of a day', () => {
    expect(parseTimes('2027-06-15,14:30,14:20').errors).toMatchObject([
      { cause: 'landingBeforeStart', value: '14:20' },
    ])
  })
})
