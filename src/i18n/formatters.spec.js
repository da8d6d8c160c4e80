import moment from 'moment'

import { createFormatters, createI18n } from '.'

const TODAY = '2027-06-12'

function buildFormatters(language = 'en', overrides = {}) {
  const { t } = createI18n(language)
  return createFormatters({ t, language, countryCode: 'GB', uses24HourClock: true, ...overrides })
}

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T15:00:00+02:00`) }))
afterEach(() => jest.useRealTimers())

describe('formatDate', () => {
  it.each([
    ['en', 'GB', 'full', 'Tue, 1 June 2027'],
    ['en', 'GB', 'long', '1 June 2027'],
    ['en', 'GB', 'dayHeading', 'Tue, 1 June'],
    ['en', 'GB', 'short', '1 Jun'],
    ['en', 'GB', 'numeric', '01/06/2027'],
    ['en', 'US', 'full', 'Tue, June 1, 2027'],
    ['en', 'US', 'numeric', '06/01/2027'],
    ['fr', 'FR', 'full', 'mar. 1er juin 2027'],
    ['fr', 'US', 'numeric', '01/06/2027'],
    ['de', 'DE', 'full', 'Di., 1. Juni 2027'],
    ['de', 'DE', 'numeric', '01.06.2027'],
  ])('writes %s-%s in the %s style as "%s"', (language, countryCode, style, expected) => {
    expect(buildFormatters(language, { countryCode }).formatDate('2027-06-01', style)).toBe(
      expected,
    )
  })

  it.each([
    ['dayHeading', 'Sat, 23 May 2026'],
    ['short', '23 May 2026'],
  ])('adds the year to the %s style outside the current year', (style, expected) => {
    expect(buildFormatters().formatDate('2026-05-23', style)).toBe(expected)
  })

  it('keeps the calendar date west of Greenwich', () => {
    setTimeZone('Pacific/Honolulu')

    expect(buildFormatters().formatDate(TODAY, 'long')).toBe('12 June 2027')
  })

  it("ignores moment's global locale", () => {
    moment.locale('fr')

    expect(buildFormatters().formatDate(TODAY, 'long')).toBe('12 June 2027')
  })
})

describe('formatDay', () => {
  it.each([
    [TODAY, 'Today'],
    ['2027-06-11', 'Yesterday'],
    ['2027-06-06', 'Sun, 6 June'],
  ])('writes %s as "%s"', (date, expected) => {
    expect(buildFormatters().formatDay(date, TODAY)).toBe(expected)
  })

  it('capitalizes a French weekday', () => {
    expect(buildFormatters('fr').formatDay('2027-06-06', TODAY)).toBe('Dim. 6 juin')
  })
})

describe('formatRelativeDay', () => {
  it.each([
    [TODAY, 'en', 'today'],
    ['2027-06-11', 'en', 'yesterday'],
    ['2027-06-06', 'en', '6 days ago'],
    ['2027-06-05', 'en', '1 week ago'],
    ['2027-05-13', 'en', '4 weeks ago'],
    ['2027-05-12', 'en', '1 month ago'],
    ['2026-06-13', 'en', '11 months ago'],
    ['2025-06-12', 'en', '2 years ago'],
    ['2027-06-13', 'en', 'tomorrow'],
    ['2027-06-15', 'en', 'in 3 days'],
    ['2027-05-20', 'fr', 'il y a 3 semaines'],
    ['2027-04-01', 'de', 'vor 2 Monaten'],
  ])('writes %s in %s as "%s"', (date, language, expected) => {
    expect(buildFormatters(language).formatRelativeDay(date, TODAY)).toBe(expected)
  })
})

describe('formatMonth', () => {
  it.each([
    ['narrow', 'F'],
    ['short', 'févr.'],
    ['long', 'février 2027'],
  ])('writes the %s style as "%s"', (style, expected) => {
    expect(buildFormatters('fr').formatMonth('2027-02', style)).toBe(expected)
  })
})

describe('formatTime', () => {
  it.each([
    ['14:32:59', true, '14:32'],
    ['14:32:59', false, '2:32 PM'],
    ['00:08:00', false, '12:08 AM'],
  ])('writes %s with uses24HourClock %s as "%s"', (time, uses24HourClock, expected) => {
    expect(buildFormatters('en', { uses24HourClock }).formatTime(time)).toBe(expected)
  })
})

describe('week', () => {
  it.each([
    ['US', 'Sunday'],
    ['GB', 'Monday'],
  ])('starts in %s on %s', (countryCode, expected) => {
    const { firstDayOfWeek, weekdayNames } = buildFormatters('en', { countryCode })

    expect(weekdayNames[firstDayOfWeek]).toBe(expected)
  })
})

describe('numbers', () => {
  it.each([
    ['en', '12,345.7', '.'],
    ['fr', '12\u202f345,7', ','],
    ['de', '12.345,7', ','],
  ])('use the separators of %s', (language, expectedText, expectedSeparator) => {
    const { formatNumber, decimalSeparator } = buildFormatters(language)

    expect(formatNumber(12345.67)).toBe(expectedText)
    expect(decimalSeparator).toBe(expectedSeparator)
  })
})

describe('formatCost', () => {
  it.each([
    ['en', '€18.50'],
    ['de', '18,50\u00a0€'],
  ])('writes euros in %s as "%s"', (language, expected) => {
    expect(buildFormatters(language).formatCost(1850, 'EUR')).toBe(expected)
  })
})

describe('formatByteCount', () => {
  it.each([
    [0, 'en', '0\u00a0B'],
    [245_400, 'en', '245\u00a0kB'],
    [999_999, 'en', '1\u00a0MB'],
    [1_250_000_000, 'fr', '1,3\u00a0Go'],
  ])('writes %d in %s as "%s"', (byteCount, language, expected) => {
    expect(buildFormatters(language).formatByteCount(byteCount)).toBe(expected)
  })
})

describe('formatSpokenDuration', () => {
  it.each([
    [372, 'en', '6 minutes 12 seconds'],
    [3601, 'de', '1 Stunde 1 Sekunde'],
    [1200 * 3600, 'de', '1.200 Stunden'],
    [0, 'fr', '0 seconde'],
  ])('writes %d s in %s as "%s"', (durationSec, language, expected) => {
    expect(buildFormatters(language).formatSpokenDuration(durationSec)).toBe(expected)
  })
})
