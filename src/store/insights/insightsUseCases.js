import { getPeriodRange, summarizeDays } from '../../domain/insights'
import { assertPremium } from '../premium'
import { selectToday } from '../session'

/**
 * @typedef {object} InsightsScope
 * @property {import('../../domain/insights').Period} period
 * @property {string | null} [aircraftId] All aircraft if absent.
 */

/** @param {InsightsScope} scope */
export async function getInsights(context, { period, aircraftId = null }) {
  assertPremium(context, 'insights')
  const { repository, getState } = context
  const today = selectToday(getState())
  const filter = { ...getPeriodRange(period, today), aircraftId }

  const [days, aircraft, batteries, [longestFlight = null]] = await Promise.all([
    repository.insights.listDayTotals(filter),
    repository.insights.listAircraftTotals(filter),
    repository.insights.listBatteryTotals(filter),
    repository.flights.listPage({ filter, sortOrder: 'longest', limit: 1 }),
  ])
  const lastDate = filter.toDate ?? days.at(-1)?.id ?? today
  return { ...summarizeDays(days, lastDate), filter, aircraft, batteries, longestFlight }
}
