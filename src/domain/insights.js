import groupBy from 'lodash/groupBy'
import maxBy from 'lodash/maxBy'
import sumBy from 'lodash/sumBy'
import times from 'lodash/times'
import uniq from 'lodash/uniq'

import { DATE_RANGE_PRESETS, getYearRange } from './dateRanges'
import { addDays, countDaysBetween, getUtcMidnightMs } from './time'

/**
 * @typedef {'last12Months' | 'allTime' | number} Period A number is a calendar year.
 *
 * @typedef {object} Bucket The totals of a day, a month or a year.
 * @property {string} id `YYYY-MM-DD`, `YYYY-MM` or `YYYY`.
 * @property {number} flightCount
 * @property {number} totalDurationSec
 */

export const DEFAULT_PERIOD = 'last12Months'
export const ALL_TIME = 'allTime'

const MONTHS_PER_YEAR = 12
// A mistyped year must not add hundreds of empty bars.
const MAX_CONTINUOUS_YEAR_COUNT = 40

function getMonth(date) {
  return date.slice(0, 7)
}

/** The 12 months that end with `lastMonth`, oldest first. */
export function listTwelveMonths(lastMonth) {
  const [year, month] = lastMonth.split('-').map(Number)
  return times(MONTHS_PER_YEAR, (index) =>
    getMonth(new Date(Date.UTC(year, month - MONTHS_PER_YEAR + index)).toISOString()),
  )
}

export function listMonthDates(month) {
  const { fromDate, toDate } = DATE_RANGE_PRESETS.thisMonth(`${month}-01`)
  return times(countDaysBetween(fromDate, toDate) + 1, (index) => addDays(fromDate, index))
}

/** Indexed as in `Date.prototype.getDay`: Sunday is 0. */
export function getWeekdayIndex(date) {
  return new Date(getUtcMidnightMs(date)).getUTCDay()
}

/** The `DateRange` of a `Period`. That of all time has neither bound. */
export function getPeriodRange(period, today) {
  if (period === ALL_TIME) return {}
  if (typeof period === 'number') return getYearRange(period)
  const [firstMonth] = listTwelveMonths(getMonth(today))
  return { fromDate: `${firstMonth}-01`, toDate: DATE_RANGE_PRESETS.thisMonth(today).toDate }
}

function sumBuckets(buckets) {
  return {
    flightCount: sumBy(buckets, 'flightCount'),
    totalDurationSec: sumBy(buckets, 'totalDurationSec'),
  }
}

function mergeBuckets(buckets, getMergedId) {
  const groups = groupBy(buckets, (bucket) => getMergedId(bucket.id))
  return Object.entries(groups).map(([id, group]) => ({ id, ...sumBuckets(group) }))
}

function fillBuckets(ids, months) {
  return ids.map((id) => ({ id, ...sumBuckets(months.filter((month) => month.id.startsWith(id))) }))
}

function listTimelineYears(months) {
  const flownYears = uniq(months.map((month) => month.id.slice(0, 4)))
  const firstYear = Number(flownYears[0])
  const yearCount = Number(flownYears.at(-1)) - firstYear + 1
  if (yearCount > MAX_CONTINUOUS_YEAR_COUNT) return flownYears
  return times(yearCount, (index) => String(firstYear + index).padStart(4, '0'))
}

/** Twelve months, or years if the flights span more than that. Empty ones are included. */
function buildTimeline(months, lastMonth) {
  const monthIds = listTwelveMonths(lastMonth)
  return months.some((month) => month.id < monthIds[0])
    ? { unit: 'year', buckets: fillBuckets(listTimelineYears(months), months) }
    : { unit: 'month', buckets: fillBuckets(monthIds, months) }
}

/**
 * @param {Bucket[]} days The days that have flights, oldest first.
 * @param {string} lastDate The calendar date at which the timeline ends.
 */
export function summarizeDays(days, lastDate) {
  const months = mergeBuckets(days, getMonth)
  return {
    totals: { ...sumBuckets(days), dayCount: days.length },
    timeline: buildTimeline(months, getMonth(lastDate)),
    days,
    months,
    busiestDay: maxBy(days, 'flightCount') ?? null,
    busiestWeekday: maxBy(mergeBuckets(days, getWeekdayIndex), 'flightCount') ?? null,
    topMonth: maxBy(months, 'totalDurationSec') ?? null,
  }
}
