import map from 'lodash/map'

import { buildTextFile } from '../../../test/parseLines'

import { parseFlightFiles } from './index'

const HEADER = 'Date,Time,RSSI(dB),GPS,TxBat(V)'
const FILE_NAME = 'Cub-2027-06-15.csv'

function buildLog(times, { name = FILE_NAME, date = '2027-06-15' } = {}) {
  return buildTextFile(name, [HEADER, ...times.map((time) => `${date},${time},90,48.1 11.5,7.8`)])
}

function getDurations(...files) {
  return map(parseFlightFiles(files).flights, 'durationSec')
}

describe('radio logs', () => {
  const times = ['14:30:00.120', '14:30:45.920']

  it('give the first timestamp and the whole seconds to the last', () => {
    expect(parseFlightFiles([buildLog(times)])).toMatchObject({
      flights: [
        { startedAt: '2027-06-15T14:30:00+02:00', durationSec: 45, uncheckedReason: null, line: 2 },
      ],
      errors: [],
      files: [{ kind: 'radioLog' }],
    })
  })

  it('are reported when they last more than 24 hours', () => {
    const rows = Array.from({ length: 25 * 60 }, (_, minuteCount) =>
      new Date(Date.UTC(2027, 5, 15, 0, minuteCount)).toISOString().slice(0, -1).replace('T', ','),
    )

    const result = parseFlightFiles([
      buildTextFile(FILE_NAME, [HEADER, ...rows.map((row) => `${row},90`)]),
    ])

    expect(result).toMatchObject({ flights: [], errors: [{ cause: 'durationOutOfRange' }] })
  })

  it('leave no position in the result', () => {
    expect(JSON.stringify(parseFlightFiles([buildLog(times)]))).not.toContain('48.1')
  })

  it.each([
    ['Big-Cub-2027-06-15.csv', 'Big-Cub'],
    ['Quad --2027-06-15-143000.csv', 'Quad -'],
    ['-Jet-2027-06-15-14-30-00.CSV', '-Jet'],
  ])('take the model from the file name %j', (name, aircraftName) => {
    expect(parseFlightFiles([buildLog(times, { name })]).flights).toMatchObject([{ aircraftName }])
  })

  it('ask for the aircraft of a renamed file until it is answered', () => {
    const files = [buildLog(times, { name: 'maiden.csv' })]

    expect(parseFlightFiles(files).errors).toMatchObject([{ cause: 'missingAircraft' }])
    expect(parseFlightFiles(files, { files: { 0: { aircraftName: 'Cub' } } })).toMatchObject({
      flights: [{ aircraftName: 'Cub' }],
      errors: [],
    })
  })

  it('split at a gap over 60 s, but not at one of 60 s', () => {
    expect(
      getDurations(buildLog(['14:30:00.000', '14:31:00.000', '14:32:00.010', '14:32:40.010'])),
    ).toEqual([60, 40])
  })

  it('split where the clock jumps back', () => {
    expect(getDurations(buildLog([...times, '14:29:00.000', '14:29:40.000']))).toEqual([40, 45])
  })

  it('join files of one model within 60 s, in any order, and add their durations', () => {
    expect(getDurations(buildLog(['14:31:45.920', '14:32:05.920']), buildLog(times))).toEqual([65])
  })

  it('keep files apart after more than 60 s', () => {
    expect(getDurations(buildLog(times), buildLog(['14:31:46.000', '14:32:06.000']))).toEqual([
      45, 20,
    ])
  })

  it('keep files of different models apart', () => {
    const otherLog = buildLog(['14:31:00.000', '14:31:20.000'], { name: 'Jet-2027-06-15.csv' })

    expect(getDurations(buildLog(times), otherLog)).toEqual([45, 20])
  })

  it('count a file that is picked twice once', () => {
    expect(getDurations(buildLog(times), buildLog(times))).toEqual([45])
  })

  it('drop a log of 0 s before files are joined', () => {
    const { flights } = parseFlightFiles([buildLog(['14:29:50.000']), buildLog(times)])

    expect(flights).toMatchObject([{ startedAt: '2027-06-15T14:30:00+02:00' }])
  })

  it.each([
    ['2027-06-15', '14:30:29.900', 'shortLog'],
    ['2027-06-15', '14:30:30.000', null],
    ['1970-01-01', '14:30:45.000', 'unsetClock'],
    ['2000-01-01', '14:30:45.000', 'unsetClock'],
  ])('on %s from 14:30 to %s have the unchecked reason %s', (date, endTime, uncheckedReason) => {
    const { flights } = parseFlightFiles([buildLog(['14:30:00.000', endTime], { date })])

    expect(flights).toMatchObject([{ uncheckedReason }])
  })

  it('continue across midnight, uneven rows, invalid UTF-8 and a truncated last line', () => {
    const file = buildTextFile(FILE_NAME, [
      HEADER,
      '2027-06-15,23:59:40.000,"AIR',
      HEADER,
      '2027-06-16,00:00:20.000,1,2,3,4,5,6',
      '2027-06-16,00:0',
    ])
    file.bytes[HEADER.indexOf('GPS')] = 0xdf

    expect(parseFlightFiles([file])).toMatchObject({ flights: [{ durationSec: 40 }], errors: [] })
  })

  it('report an unreadable line without splitting the flight', () => {
    expect(parseFlightFiles([buildLog([times[0], '14:3x', times[1]])])).toMatchObject({
      flights: [{ durationSec: 45 }],
      errors: [{ cause: 'invalidTime', line: 3, value: '14:3x' }],
    })
  })
})
