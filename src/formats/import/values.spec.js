import { formatDuration } from '../../domain/duration'

import { parseDate } from './dates'
import { parseDuration } from './durations'
import { parseTime } from './times'

describe('parseDate', () => {
  it.each([
    '2027-06-15',
    '2027/6/15',
    '15.06.2027',
    '15.6.27',
    '15. 6. 2027',
    '15/06/27',
    '15-06-2027',
    '20270615',
    '15 June 2027',
    'June 15th, 2027',
    '15-Jun-27',
    '15. Juni 2027',
    '15 juin 2027',
    'Tuesday, June 15, 2027',
    'mar. 15 juin 2027',
    'mar. 15/06/2027',
    'Di., 15.06.2027',
    '46553',
  ])('reads %j', (text) => {
    expect(parseDate(text)).toMatchObject({ dayFirst: '2027-06-15', time: null })
  })

  it.each([
    ['1er août 2027', '2027-08-01'],
    ['3 févr. 2027', '2027-02-03'],
    ['3 juil. 2027', '2027-07-03'],
    ['3. März 2027', '2027-03-03'],
    ['Mar 3, 2027', '2027-03-03'],
    ['24.12.98', '1998-12-24'],
  ])('reads %j as %s', (text, expectedDate) => {
    expect(parseDate(text).dayFirst).toBe(expectedDate)
  })

  it.each([
    '2027-06-15T14:30',
    '2027-06-15 14:30:00.250',
    '6/15/27 2:30 PM',
    '15/06/2027 à 14h30',
    '15.06.2027, 14.30 Uhr',
    'June 15, 2027 at 2:30 pm',
    '46553,604167',
  ])('reads the time in %j', (text) => {
    expect(formatDuration(parseDate(text).time.secondOfDay)).toBe('14:30:00')
  })

  it.each([
    '',
    '31.02.2027',
    '2027-13-01',
    '9999-12-31',
    '15.06.',
    '15 June 14:30',
    '2027-06-15 25:00',
    '312',
    'June 2027',
  ])('rejects %j', (text) => {
    expect(parseDate(text)).toBeNull()
  })
})

describe('parseTime', () => {
  it.each([
    ['9:05', '9:05:00'],
    ['14:30:05', '14:30:05'],
    ['12:05 AM', '0:05:00'],
    ['12:05 p.m.', '12:05:00'],
    ['2pm', '14:00:00'],
    ['14h', '14:00:00'],
    ['14 h 30', '14:30:00'],
    ['1430', '14:30:00'],
    ['930', '9:30:00'],
    ['0.604167', '14:30:00'],
  ])('reads %j as %s', (text, expectedTime) => {
    expect(formatDuration(parseTime(text).secondOfDay)).toBe(expectedTime)
  })

  it.each([
    ['14:30:00Z', '+00:00'],
    ['14:30:00-0330', '-03:30'],
    ['14:30 UTC+2', '+02:00'],
  ])('reads the offset of %j', (text, expectedOffset) => {
    expect(parseTime(text).utcOffset).toBe(expectedOffset)
  })

  it.each(['24:30', '14:60', '14', '14.3', '10:25-10:46', '14:30:00+15:00'])(
    'rejects %j',
    (text) => {
      expect(parseTime(text)).toBeNull()
    },
  )
})

describe('parseDuration', () => {
  it.each([
    ['0:05:12', 312],
    ['12:05:12 AM', 312],
    ['5m 12s', 312],
    ['5 min 12', 312],
    ['5\'12"', 312],
    ['5’12', 312],
    ['5:12 min', 312],
    ['312 s', 312],
    ['PT5M12S', 312],
    ['5,5 Min.', 330],
    ['1h05', 3900],
    ['1:05 h', 3900],
    ['1 Std. 5 Min.', 3900],
    ['1.5 hours', 5400],
  ])('reads %j as %d seconds', (text, value) => {
    expect(parseDuration(text)).toEqual({ form: 'exact', value })
  })

  it.each(['', 'long', '-5', '5:75', '1e3', '5 packs'])('rejects %j', (text) => {
    expect(parseDuration(text)).toBeNull()
  })
})
