import fc from 'fast-check'

import {
  addDays,
  changeTimestamp,
  countDaysBetween,
  getLocalDate,
  isCalendarDate,
  isTimestamp,
  toDeviceTimestamp,
  toTimestamp,
} from './time'

describe('isCalendarDate', () => {
  it.each(['2027-06-12', '2028-02-29'])('accepts %s', (text) => {
    expect(isCalendarDate(text)).toBe(true)
  })

  it.each(['2027-02-29', '2027-02-31', '2027-13-01', '2027-6-1', '12.06.2027', ''])(
    'rejects "%s"',
    (text) => {
      expect(isCalendarDate(text)).toBe(false)
    },
  )
})

describe('isTimestamp', () => {
  it.each([
    '2027-06-12T14:32:00',
    '2027-02-31T14:32:00+01:00',
    '2027-06-12T24:00:00+02:00',
    '2027-06-12T14:32:00+15:00',
  ])('rejects %s', (text) => {
    expect(isTimestamp(text)).toBe(false)
  })
})

describe('toTimestamp', () => {
  it.each([
    ['Europe/Berlin', '2027-06-12T14:32:00+02:00'],
    ['America/St_Johns', '2027-06-12T10:02:00-02:30'],
    ['UTC', '2027-06-12T12:32:00+00:00'],
  ])('uses the offset of %s', (timeZone, expected) => {
    setTimeZone(timeZone)

    expect(toTimestamp(Date.UTC(2027, 5, 12, 12, 32))).toBe(expected)
  })

  it('preserves the instant for every offset', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 4e9 }),
      fc.integer({ min: -720, max: 840 }),
      (epochSec, offsetMinutes) => {
        expect(Date.parse(toTimestamp(epochSec * 1000, offsetMinutes))).toBe(epochSec * 1000)
      },
    )

    fc.assert(property, { seed: 1 })
  })
})

describe('toDeviceTimestamp', () => {
  it('takes the offset that applies on that date', () => {
    expect(toDeviceTimestamp('2027-01-10', '14:32:00')).toBe('2027-01-10T14:32:00+01:00')
  })

  it('keeps a clock time that daylight saving skips', () => {
    expect(toDeviceTimestamp('2027-03-28', '02:30:00')).toMatch(/^2027-03-28T02:30:00/)
  })
})

describe('getLocalDate', () => {
  it('ignores the time zone of the device', () => {
    setTimeZone('America/New_York')

    expect(getLocalDate('2027-06-01T08:00:00+10:00')).toBe('2027-06-01')
  })
})

describe('changeTimestamp', () => {
  it('keeps the offset of another time zone', () => {
    expect(changeTimestamp('2027-06-01T08:00:00+10:00', { time: '09:15:00' })).toBe(
      '2027-06-01T09:15:00+10:00',
    )
  })

  it('follows daylight saving in the time zone of the device', () => {
    expect(changeTimestamp('2027-06-12T14:32:00+02:00', { date: '2027-01-10' })).toBe(
      '2027-01-10T14:32:00+01:00',
    )
  })
})

describe('calendar arithmetic', () => {
  it.each([
    ['2027-03-27', 2, '2027-03-29'],
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
  ])('adds to %s %i days', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected)
  })

  it('counts the days that addDays added', () => {
    const property = fc.property(fc.integer({ min: -9999, max: 9999 }), (dayCount) => {
      expect(countDaysBetween('2027-06-12', addDays('2027-06-12', dayCount))).toBe(dayCount)
    })

    fc.assert(property, { seed: 1 })
  })
})
