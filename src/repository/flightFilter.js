import { DAY_MS, getUtcMidnightMs, MAX_UTC_OFFSET_MS } from '../domain/time'
import { foldText } from '../utils/text'

import { JSON_LIST } from './sql'

/**
 * Every property is optional, and the empty filter matches all flights.
 *
 * @typedef {object} FlightFilter
 * @property {string} [query] Matches notes, site, conditions or the aircraft's name.
 * @property {string} [aircraftId]
 * @property {string} [batteryId] Matches either battery of a flight.
 * @property {string} [fromDate] First local calendar date, inclusive.
 * @property {string} [toDate] Last local calendar date, inclusive.
 * @property {boolean} [excludesArchived] Omits the flights of archived aircraft.
 * @property {string[]} [ids] Matches only these flights.
 * @property {string[]} [excludedIds]
 */

/**
 * @param {FlightFilter} filter
 * @returns {{ condition: string, params: unknown[] }} A condition on the `flights` table.
 */
export function buildFlightCondition(filter) {
  const conditions = []
  const params = []
  function addCondition(sql, ...values) {
    conditions.push(sql)
    params.push(...values)
  }

  const { aircraftId, batteryId, fromDate, toDate, excludesArchived, ids, excludedIds } = filter
  const query = foldText(filter.query?.trim() ?? '')

  if (aircraftId) addCondition('flights.aircraft_id = ?', aircraftId)
  if (batteryId) addCondition('(battery_id = ? OR second_battery_id = ?)', batteryId, batteryId)
  // The started_at_ms bounds cover every UTC offset and let SQLite use a range of the index.
  if (fromDate) {
    const earliestMs = getUtcMidnightMs(fromDate) - MAX_UTC_OFFSET_MS
    addCondition('started_at_ms >= ? AND local_date >= ?', earliestMs, fromDate)
  }
  if (toDate) {
    const latestMs = getUtcMidnightMs(toDate) + DAY_MS + MAX_UTC_OFFSET_MS
    addCondition('started_at_ms < ? AND local_date <= ?', latestMs, toDate)
  }
  if (excludesArchived) {
    addCondition('flights.aircraft_id NOT IN (SELECT id FROM aircraft WHERE archived)')
  }
  if (ids) addCondition(`flights.id IN ${JSON_LIST}`, JSON.stringify(ids))
  if (excludedIds) addCondition(`flights.id NOT IN ${JSON_LIST}`, JSON.stringify(excludedIds))
  if (query) {
    addCondition(
      `(instr(flights.search_text, ?) OR flights.aircraft_id IN
        (SELECT id FROM aircraft WHERE instr(aircraft.search_text, ?)))`,
      query,
      query,
    )
  }

  return { condition: conditions.join(' AND ') || 'TRUE', params }
}
