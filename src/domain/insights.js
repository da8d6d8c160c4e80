import groupBy from 'lodash/groupBy'
import maxBy from 'lodash/maxBy'
import sumBy from 'lodash/sumBy'
import times from 'lodash/times'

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

/** Twelve months, empty ones included, or the flown years if the flights span more than that. */
function buildTimeline(months, lastMonth) {
  const monthIds = listTwelveMonths(lastMonth)
  if (months.some((month) => month.id < monthIds[0])) {
    return { unit: 'year', buckets: mergeBuckets(months, (month) => month.slice(0, 4)) }
  }
  const monthsById = groupBy(months, 'id')
  return { unit: 'month', buckets: monthIds.map((id) => ({ id, ...sumBuckets(monthsById[id]) })) }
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
