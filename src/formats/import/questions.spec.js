import map from 'lodash/map'

import { parseLines } from '../../../test/parseLines'

function parseDates(dates, fileOptions) {
  return parseLines(
    ['Date,Model,Duration', ...dates.map((date) => `${date},Cub,5:30`)],
    fileOptions,
  )
}

function parseDurations(header, durations, fileOptions) {
  const rows = durations.map((duration) => `2027-06-15;Cub;${duration}`)
  return parseLines([`Date;Model;${header}`, ...rows], fileOptions)
}

describe('date order', () => {
  it.each([
    [['05/03/2027', '15/03/2027'], '2027-03-05'],
    [['05/03/2027', '05/15/2027'], '2027-05-03'],
    [['05.03.2027'], '2027-03-05'],
    [['05/05/2027'], '2027-05-05'],
  ])('is settled by %j', (dates, expectedDate) => {
    const { flights, errors } = parseDates(dates)

    expect(flights[0].startedAt).toContain(expectedDate)
    expect(errors).toEqual([])
  })

  it('is a question and an error when no date settles it', () => {
    const { flights, errors, files } = parseDates(['05/05/2027', '05/03/2027'])

    expect(files[0].questions).toEqual([
      {
        option: 'dateOrder',
        line: 3,
        value: '05/03/2027',
        choices: ['dayFirst', 'monthFirst'],
        suggestion: 'dayFirst',
      },
    ])
    expect(errors).toMatchObject([{ cause: 'ambiguousDateOrder', line: 3, value: '05/03/2027' }])
    expect(flights[1].uncheckedReason).toBe('openQuestion')
  })

  it.each([[['15/03/2027', '03/16/2027']], [['27-06-15']]])('is asked for %j', (dates) => {
    expect(map(parseDates(dates).errors, 'cause')).toContain('ambiguousDateOrder')
  })

  it('follows the answer', () => {
    expect(parseDates(['05/03/2027'], { dateOrder: 'monthFirst' })).toMatchObject({
      flights: [{ startedAt: '2027-05-03T12:00:00+02:00', uncheckedReason: null }],
      errors: [],
    })
  })
})

describe('duration unit', () => {
  it.each([
    ['Dauer (min)', ['5,5', '5:30'], [330, 330]],
    ['Durée en secondes', ['45'], [45]],
    ['Flight hours', ['0.1', '0:06'], [360, 360]],
    ['Duration (hh:mm)', ['5:12'], [18720]],
    ['Duration (mm:ss)', ['0:45'], [45]],
    ['Duration', ['5:12', '0:60', '75:00', '2:00:00'], [312, 60, 4500, 7200]],
    ['Duration', ['0:05:00', '1:10:00'], [300, 4200]],
    ['Duration', ['1800', '2400'], [1800, 2400]],
  ])('is settled by %j with %j', (header, durations, expectedDurations) => {
    const { flights, errors } = parseDurations(header, durations)

    expect(map(flights, 'durationSec')).toEqual(expectedDurations)
    expect(errors).toEqual([])
  })

  it('is settled by the landing times', () => {
    const result = parseLines([
      'Date,Model,Start,Landing,Duration',
      '2027-06-15,ASW,12:00,16:02,4:02',
    ])

    expect(result).toMatchObject({ flights: [{ durationSec: 14520 }], errors: [] })
  })

  it('is settled when the flights would overlap in the larger unit', () => {
    const result = parseLines([
      'Date,Model,Start,Duration',
      '2027-06-15,Whoop,12:00,2:30',
      '2027-06-15,Whoop,12:10,2:10',
    ])

    expect(result).toMatchObject({
      flights: [{ durationSec: 150 }, { durationSec: 130 }],
      errors: [],
    })
  })

  it.each([
    ['6', 'ambiguousDurationUnit', 'minutes'],
    ['312', 'ambiguousDurationUnit', 'seconds'],
    ['0,003611', 'ambiguousDurationUnit', 'days'],
    ['0:06', 'ambiguousDurationFormat', 'hoursMinutes'],
    ['1:05', 'ambiguousDurationFormat', 'minutesSeconds'],
    ['05:12:00', 'ambiguousDurationFormat', 'minutesSeconds'],
  ])('is asked for %j', (value, cause, suggestion) => {
    const { errors, files } = parseDurations('Duration', [value])

    expect(errors).toMatchObject([{ cause, line: 2, value }])
    expect(files[0].questions).toMatchObject([{ value, suggestion }])
  })

  it.each([
    ['6', { durationUnit: 'seconds' }, 6],
    ['1:05', { durationFormat: 'hoursMinutes' }, 3900],
    ['05:12:00', { durationFormat: 'minutesSeconds' }, 312],
  ])('of %j follows the answer %j', (value, fileOptions, durationSec) => {
    expect(parseDurations('Duration', [value], fileOptions)).toMatchObject({
      flights: [{ durationSec }],
      errors: [],
    })
  })

  it('does not read a group of thousands as a fraction of a second', () => {
    const { errors } = parseDurations('Seconds', ['372', '1.250'])

    expect(errors).toMatchObject([{ cause: 'ambiguousNumber', line: 3, value: '1.250' }])
  })
})

describe('a sheet without a model column', () => {
  const lines = ['Date,Duration', '2027-06-15,5:30']

  it('asks for the aircraft', () => {
    expect(parseLines(lines)).toMatchObject({
      flights: [{ aircraftName: null, uncheckedReason: 'openQuestion' }],
      errors: [{ cause: 'missingAircraft' }],
      files: [{ questions: [{ option: 'aircraftName' }] }],
    })
  })

  it('takes the aircraft from the answer', () => {
    expect(parseLines(lines, { aircraftName: 'Cub' })).toMatchObject({
      flights: [{ aircraftName: 'Cub', uncheckedReason: null }],
      errors: [],
    })
  })
})
