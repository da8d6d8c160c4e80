import { addDays } from './time'

/** @typedef {{ fromDate: string, toDate: string }} DateRange Both dates are inclusive. */

export function getYear(date) {
  return Number(date.slice(0, 4))
}

export function getYearRange(year) {
  return { fromDate: `${year}-01-01`, toDate: `${year}-12-31` }
}

function getMonthRange(date) {
  const fromDate = `${date.slice(0, 7)}-01`
  const firstOfNextMonth = `${addDays(fromDate, 31).slice(0, 7)}-01`
  return { fromDate, toDate: addDays(firstOfNextMonth, -1) }
}

/** Each preset maps today's date to its `DateRange`. */
export const DATE_RANGE_PRESETS = {
  today: (today) => ({ fromDate: today, toDate: today }),
  last7Days: (today) => ({ fromDate: addDays(today, -6), toDate: today }),
  last30Days: (today) => ({ fromDate: addDays(today, -29), toDate: today }),
  thisMonth: getMonthRange,
  thisYear: (today) => getYearRange(getYear(today)),
  lastYear: (today) => getYearRange(getYear(today) - 1),
}
