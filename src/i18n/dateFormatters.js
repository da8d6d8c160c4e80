import upperFirst from 'lodash/upperFirst'
import moment from 'moment'
import 'moment/locale/de'
import 'moment/locale/fr'

import { getYear } from '../domain/dateRanges'
import { countDaysBetween, getToday, getUtcMidnightMs } from '../domain/time'

import { getDatePatterns, getFirstDayOfWeek } from './calendarConventions'

const DAYS_PER_WEEK = 7
const MONTHS_PER_YEAR = 12

/** Replacements for the styles that omit the year, for a date outside the current year. */
const STYLES_WITH_YEAR = { dayHeading: 'full', short: 'medium' }
const MONTH_PATTERNS = { short: 'MMM', long: 'MMMM YYYY' }
const DAY_NAMES_BY_OFFSET = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' }

// UTC has no daylight saving transition that could move a calendar date.
function toMoment(date) {
  return moment.utc(getUtcMidnightMs(date))
}

/** The distance between two calendar dates, in the largest unit that fits at least once. */
function measureDistance(firstDate, secondDate) {
  const dayCount = Math.abs(countDaysBetween(firstDate, secondDate))
  if (dayCount < DAYS_PER_WEEK) return { unit: 'days', count: dayCount }

  const monthCount = Math.abs(toMoment(firstDate).diff(toMoment(secondDate), 'months'))
  if (monthCount === 0) return { unit: 'weeks', count: Math.floor(dayCount / DAYS_PER_WEEK) }
  if (monthCount < MONTHS_PER_YEAR) return { unit: 'months', count: monthCount }
  return { unit: 'years', count: Math.floor(monthCount / MONTHS_PER_YEAR) }
}

export function createDateFormatters({ t, language, countryCode, uses24HourClock }) {
  const datePatterns = getDatePatterns(language, countryCode)
  const localeData = moment.localeData(language)

  // Each locale import changes moment's global locale, so every call names its own.
  function applyPattern(date, pattern) {
    return toMoment(date).locale(language).format(pattern)
  }

  /** @param {'full' | 'long' | 'medium' | 'dayHeading' | 'short' | 'numeric'} style */
  function formatDate(date, style = 'long', today = getToday()) {
    const needsYear = style in STYLES_WITH_YEAR && getYear(date) !== getYear(today)
    return applyPattern(date, datePatterns[needsYear ? STYLES_WITH_YEAR[style] : style])
  }

  function formatDay(date, today) {
    const elapsedDayCount = countDaysBetween(date, today)
    if (elapsedDayCount === 0) return t('format:day.today')
    if (elapsedDayCount === 1) return t('format:day.yesterday')
    return upperFirst(formatDate(date, 'dayHeading', today))
  }

  function formatRelativeDay(date, today) {
    const dayName = DAY_NAMES_BY_OFFSET[countDaysBetween(today, date)]
    if (dayName) return t(`format:relative.${dayName}`)

    const { unit, count } = measureDistance(date, today)
    return t(`format:relative.${date < today ? 'past' : 'future'}.${unit}`, { count })
  }

  /**
   * @param {string} month `YYYY-MM`.
   * @param {'narrow' | 'short' | 'long'} style "J", "Jun" or "June 2027".
   */
  function formatMonth(month, style = 'long') {
    if (style === 'narrow') return formatMonth(month, 'short')[0].toUpperCase()
    return applyPattern(`${month}-01`, MONTH_PATTERNS[style])
  }

  /** @param {string} time `HH:mm:ss`. */
  function formatTime(time) {
    const [hours, minutes] = time.split(':')
    if (uses24HourClock) return `${hours}:${minutes}`
    return moment.utc({ hours, minutes }).locale(language).format('h:mm A')
  }

  return {
    formatDate,
    formatDay,
    formatRelativeDay,
    formatMonth,
    formatTime,
    firstDayOfWeek: getFirstDayOfWeek(countryCode),
    // Indexed as in `Date.prototype.getDay`: Sunday is 0.
    weekdayNames: localeData.weekdays(),
  }
}
