import { BATTERY_ID_COLUMNS, buildGroupTotalsSql } from '../fragments'
import { selectJsonArray, selectRow, selectRows } from '../sql'
import { batteryTable } from '../tables'

const COLUMNS = batteryTable.selectList
const LAST_FLOWN_AT_MS = `MAX(${BATTERY_ID_COLUMNS.map(
  (column) => `(SELECT IFNULL(MAX(started_at_ms), 0) FROM flights WHERE ${column} = batteries.id)`,
)})`
// Bounds the cost of listSuggested, whatever the length of the aircraft's history.
const RECENT_FLIGHT_COUNT = 200

export const { upsertRecord, insertRecords, deleteByIds } = batteryTable

export async function findById(connection, id) {
  const row = await selectRow(connection, `SELECT ${COLUMNS} FROM batteries WHERE id = ?`, [id])
  return row && batteryTable.toRecord(row)
}

export async function listAll(connection) {
  const rows = await selectRows(connection, `SELECT ${COLUMNS} FROM batteries ORDER BY rowid`)
  return rows.map(batteryTable.toRecord)
}

export function listActiveIds(connection) {
  const sql = 'SELECT json_group_array(id) AS value FROM batteries WHERE NOT archived'
  return selectJsonArray(connection, sql)
}

/**
 * All batteries, or the one with `id`, with `flightCount`, `totalDurationSec`, `cycleCount`,
 * `lastFlownDate` and `lastFlownAtMs` (0 without flights).
 */
export async function listWithTotals(connection, id) {
  const totalsSql = BATTERY_ID_COLUMNS.map((column) =>
    buildGroupTotalsSql(column, id ? `${column} = ?1` : 'TRUE'),
  ).join(' UNION ALL ')
  const rows = await selectRows(
    connection,
    `SELECT ${COLUMNS},
      IFNULL(SUM(totals.flightCount), 0) AS flightCount,
      IFNULL(SUM(totals.totalDurationSec), 0) AS totalDurationSec,
      IFNULL(SUM(totals.flightCount), 0) + cycle_offset AS cycleCount,
      MAX(totals.lastFlownDate) AS lastFlownDate,
      ${LAST_FLOWN_AT_MS} AS lastFlownAtMs
    FROM batteries LEFT JOIN (${totalsSql}) AS totals USING (id)
    WHERE ${id ? 'batteries.id = ?1' : 'TRUE'}
    GROUP BY batteries.id`,
    id ? [id] : [],
  )
  return rows.map(batteryTable.toRecord)
}

/**
 * The active batteries to offer for an aircraft, as `{ id, label, lastFlownDate }`: those of its
 * recent flights and new packs with the same cell count, or all of them if it has flown none.
 * `lastFlownDate` covers the flights of every aircraft, and is empty for a new pack.
 */
export function listSuggested(connection, aircraftId) {
  const lastFlownDates = BATTERY_ID_COLUMNS.map(
    (column) => `IFNULL((SELECT local_date FROM flights WHERE ${column} = batteries.id
      ORDER BY started_at_ms DESC LIMIT 1), '')`,
  )
  return selectRows(
    connection,
    `WITH recent AS (
      SELECT battery_id, second_battery_id FROM flights WHERE aircraft_id = ?
      ORDER BY started_at_ms DESC LIMIT ${RECENT_FLIGHT_COUNT}
    ), flown AS (
      SELECT id, cells FROM batteries WHERE NOT archived
        AND id IN (SELECT battery_id FROM recent UNION SELECT second_battery_id FROM recent)
    )
    SELECT id, label, MAX(${lastFlownDates}) AS lastFlownDate FROM batteries
    WHERE NOT archived AND (
      id IN (SELECT id FROM flown)
      OR (cells IN (SELECT cells FROM flown) AND lastFlownDate = '')
      OR NOT EXISTS (SELECT 1 FROM flown))`,
    [aircraftId],
  )
}
