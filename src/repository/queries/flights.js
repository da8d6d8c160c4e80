import { buildFlightCondition } from '../flightFilter'
import { AIRCRAFT_LABEL_COLUMNS, BATTERY_LABEL_COLUMNS, FLIGHT_TOTAL_COLUMNS } from '../fragments'
import { JSON_LIST, selectRow, selectRows, selectValues } from '../sql'
import { flightTable } from '../tables'

/**
 * What a list row, a CSV row or a report row shows of a flight.
 *
 * @typedef {object} FlightListItem
 * @property {string} id
 * @property {number} rowId Orders flights that have the same sort key.
 * @property {string} startedAt
 * @property {number} durationSec
 * @property {string} site
 * @property {string} conditions
 * @property {string} notes
 * @property {string} aircraftName
 * @property {string} aircraftType
 * @property {string | null} aircraftPhotoPath
 * @property {string | null} batteryLabel
 * @property {string | null} secondBatteryLabel
 */

const LABEL_COLUMNS = `${AIRCRAFT_LABEL_COLUMNS}, ${BATTERY_LABEL_COLUMNS}`
const LIST_COLUMNS = `flights.id, row_id AS rowId, started_at AS startedAt,
  duration_sec AS durationSec, site, conditions, flights.notes, ${LABEL_COLUMNS}`
const FLIGHTS_WITH_AIRCRAFT = 'flights JOIN aircraft ON aircraft.id = flights.aircraft_id'

const BY_START = { column: 'started_at_ms', getKey: (flight) => Date.parse(flight.startedAt) }
const BY_DURATION = { column: 'duration_sec', getKey: (flight) => flight.durationSec }
const SORT_ORDERS = {
  newest: { ...BY_START, isDescending: true },
  oldest: { ...BY_START, isDescending: false },
  longest: { ...BY_DURATION, isDescending: true },
  shortest: { ...BY_DURATION, isDescending: false },
}

export const { upsertRecord, insertRecords } = flightTable

/** The flight's fields, except `photoIds`, with the labels of its aircraft and batteries. */
export function findById(connection, id) {
  return selectRow(
    connection,
    `SELECT ${flightTable.selectList}, ${LABEL_COLUMNS}
    FROM ${FLIGHTS_WITH_AIRCRAFT} WHERE flights.id = ?`,
    [id],
  )
}

/** The latest flight that matches `filter` and does not start after `nowMs`. */
export function findLatest(connection, filter, nowMs) {
  const { condition, params } = buildFlightCondition(filter)
  return selectRow(
    connection,
    `SELECT started_at AS startedAt, duration_sec AS durationSec, site, conditions,
      second_battery_id AS secondBatteryId
    FROM flights WHERE ${condition} AND started_at_ms <= ?
    ORDER BY started_at_ms DESC, row_id DESC LIMIT 1`,
    [...params, nowMs],
  )
}

/**
 * Reads one page by keyset, so that its cost does not depend on its offset in the list.
 *
 * @param {object} request
 * @param {import('../flightFilter').FlightFilter} [request.filter]
 * @param {'newest' | 'oldest' | 'longest' | 'shortest'} [request.sortOrder]
 * @param {number} request.limit
 * @param {FlightListItem} [request.after] Reads the flights that follow this one.
 * @param {FlightListItem} [request.before] Reads the flights that precede this one.
 * @returns {Promise<FlightListItem[]>} Always in `sortOrder`.
 */
export async function listPage(connection, request) {
  const { filter = {}, sortOrder = 'newest', limit, after, before } = request
  const { column, getKey, isDescending } = SORT_ORDERS[sortOrder]
  const scansDescending = before ? !isDescending : isDescending
  const direction = scansDescending ? 'DESC' : 'ASC'
  const orderClause = `ORDER BY ${column} ${direction}, row_id ${direction}`

  const { condition, params } = buildFlightCondition(filter)
  const cursor = before ?? after
  const cursorCondition = cursor
    ? `(${column}, row_id) ${scansDescending ? '<' : '>'} (?, ?)`
    : 'TRUE'
  const cursorParams = cursor ? [getKey(cursor), cursor.rowId] : []

  // The subquery sorts index entries; only the rows of the page are read from the table.
  const flights = await selectRows(
    connection,
    `SELECT ${LIST_COLUMNS} FROM ${FLIGHTS_WITH_AIRCRAFT}
    WHERE row_id IN (
      SELECT row_id FROM flights WHERE ${cursorCondition} AND ${condition} ${orderClause} LIMIT ?
    ) ${orderClause}`,
    [...cursorParams, ...params, limit],
  )
  return before ? flights.reverse() : flights
}

/** @returns {Promise<{ flightCount: number, totalDurationSec: number }>} */
export function getTotals(connection, filter) {
  const { condition, params } = buildFlightCondition(filter)
  const sql = `SELECT ${FLIGHT_TOTAL_COLUMNS} FROM flights WHERE ${condition}`
  return selectRow(connection, sql, params)
}

/** @param {'site' | 'conditions'} column */
export function listRecentValues(connection, column, limit) {
  return selectValues(
    connection,
    `SELECT ${column} AS value FROM flights WHERE ${column} <> ''
    GROUP BY ${column} ORDER BY MAX(started_at_ms) DESC LIMIT ?`,
    [limit],
  )
}

export async function deleteMatching(connection, filter) {
  const { condition, params } = buildFlightCondition(filter)
  await connection.execute(`DELETE FROM flights WHERE ${condition}`, params)
}

/** The flights' fields, except `photoIds`. */
export function listByIds(connection, ids) {
  const sql = `SELECT ${flightTable.selectList} FROM flights WHERE id IN ${JSON_LIST}`
  return selectRows(connection, sql, [JSON.stringify(ids)])
}

/** The flights that start at the instant of one of `timestamps`, without `photoIds`. */
export function listByStartTimes(connection, timestamps) {
  const sql = `SELECT ${flightTable.selectList} FROM flights WHERE started_at_ms IN ${JSON_LIST}`
  return selectRows(connection, sql, [JSON.stringify(timestamps.map(Date.parse))])
}
