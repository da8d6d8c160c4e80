import noop from 'lodash/noop'

import { scaleProgress } from '../../utils/progress'
import { buildFlightCondition } from '../flightFilter'
import { buildOrderClause, buildPageQuery } from '../flightOrder'
import { AIRCRAFT_LABEL_COLUMNS, BATTERY_LABEL_COLUMNS, FLIGHT_TOTAL_COLUMNS } from '../fragments'
import { JSON_LIST, selectJsonArray, selectRow, selectRows, selectValues } from '../sql'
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
const RECENT_FLIGHT_COUNT = 200
const PROGRESS_AFTER_WRITE = 0.8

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
export async function listPage(connection, { filter = {}, sortOrder = 'newest', ...range }) {
  const { sql, params } = await buildPageQuery(connection, { filter, sortOrder, ...range })
  return selectListItems(connection, `(${sql})`, params, sortOrder)
}

/** The `rowId` of every match. Sorting once is cheaper than paging, if all of them are read. */
export function listRowIds(connection, filter, sortOrder) {
  const { condition, params } = buildFlightCondition(filter)
  return selectJsonArray(
    connection,
    `SELECT json_group_array(row_id ${buildOrderClause(sortOrder)}) AS value
    FROM flights WHERE ${condition}`,
    params,
  )
}

/** @returns {Promise<FlightListItem[]>} */
export function listByRowIds(connection, rowIds, sortOrder) {
  return selectListItems(connection, JSON_LIST, [JSON.stringify(rowIds)], sortOrder)
}

function selectListItems(connection, rowIdList, params, sortOrder) {
  return selectRows(
    connection,
    `SELECT ${LIST_COLUMNS} FROM ${FLIGHTS_WITH_AIRCRAFT}
    WHERE row_id IN ${rowIdList} ${buildOrderClause(sortOrder)}`,
    params,
  )
}

/** @returns {Promise<{ flightCount: number, totalDurationSec: number }>} */
export function getTotals(connection, filter) {
  const { condition, params } = buildFlightCondition(filter)
  const sql = `SELECT ${FLIGHT_TOTAL_COLUMNS} FROM flights WHERE ${condition}`
  return selectRow(connection, sql, params)
}

/**
 * The distinct non-empty values of `column`, most recent first.
 *
 * @param {'site' | 'conditions'} column
 */
export async function listRecentValues(connection, column, limit) {
  const values = await selectValues(
    connection,
    `SELECT value FROM (
      SELECT ${column} AS value, started_at_ms FROM flights
      ORDER BY started_at_ms DESC LIMIT ${RECENT_FLIGHT_COUNT}
    ) WHERE value <> '' GROUP BY value ORDER BY MAX(started_at_ms) DESC LIMIT ?`,
    [limit],
  )
  if (values.length === limit) return values

  // The value rarely changes, so one index seek per distinct value is cheaper than a scan.
  const flightsWithValue = `flights WHERE ${column} <> ''`
  return selectValues(
    connection,
    `WITH RECURSIVE distinct_values (value) AS (
      SELECT ''
      UNION ALL
      SELECT (SELECT MIN(${column}) FROM ${flightsWithValue} AND ${column} > value)
      FROM distinct_values WHERE value IS NOT NULL
    )
    SELECT value FROM distinct_values WHERE value <> ''
    ORDER BY (SELECT MAX(started_at_ms) FROM ${flightsWithValue} AND ${column} = value) DESC
    LIMIT ?`,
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

/**
 * Drops the indexes of `flights`, runs `write(onWriteProgress)` and creates them again. When most
 * rows change, sorting once per index is several times faster than updating it for each row.
 * Call it in a transaction, whose rollback also restores the indexes.
 */
export async function runWithoutIndexes(connection, write, onProgress = noop) {
  // The index of the unique id has no `sql`, and stays.
  const indexes = await selectRows(
    connection,
    `SELECT name, sql FROM sqlite_schema
    WHERE type = 'index' AND tbl_name = 'flights' AND sql IS NOT NULL`,
  )
  for (const { name } of indexes) await connection.execute(`DROP INDEX ${name}`)
  await write(scaleProgress(onProgress, 0, PROGRESS_AFTER_WRITE))

  const onIndexProgress = scaleProgress(onProgress, PROGRESS_AFTER_WRITE, 1)
  for (const [createdCount, { sql }] of indexes.entries()) {
    await connection.execute(sql)
    onIndexProgress((createdCount + 1) / indexes.length)
  }
}
