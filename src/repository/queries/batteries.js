import { buildGroupTotalsSql } from '../fragments'
import { selectRow, selectRows } from '../sql'
import { batteryTable } from '../tables'

const COLUMNS = batteryTable.selectList
const BATTERY_ID_COLUMNS = ['battery_id', 'second_battery_id']
// Bounds the cost of listFlownWith, whatever the length of the aircraft's history.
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

/**
 * All batteries, or the one with `id`, with `flightCount`, `totalDurationSec`, `cycleCount` and
 * `lastFlownDate`.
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
      MAX(totals.lastFlownDate) AS lastFlownDate
    FROM batteries LEFT JOIN (${totalsSql}) AS totals USING (id)
    WHERE ${id ? 'batteries.id = ?1' : 'TRUE'}
    GROUP BY batteries.id`,
    id ? [id] : [],
  )
  return rows.map(batteryTable.toRecord)
}

/**
 * The active batteries of an aircraft's recent flights, most recent first, as
 * `{ id, label, lastFlownDate }`. `lastFlownDate` covers the flights of every aircraft.
 */
export function listFlownWith(connection, aircraftId) {
  const lastFlownDates = BATTERY_ID_COLUMNS.map(
    (column) => `IFNULL((SELECT local_date FROM flights WHERE ${column} = batteries.id
      ORDER BY started_at_ms DESC LIMIT 1), '')`,
  )
  return selectRows(
    connection,
    `WITH recent AS (
      SELECT battery_id, second_battery_id, started_at_ms FROM flights WHERE aircraft_id = ?
      ORDER BY started_at_ms DESC LIMIT ${RECENT_FLIGHT_COUNT}
    ), uses AS (
      SELECT battery_id AS id, started_at_ms FROM recent
      UNION ALL SELECT second_battery_id, started_at_ms FROM recent
    )
    SELECT id, label, MAX(${lastFlownDates}) AS lastFlownDate
    FROM (SELECT id, MAX(started_at_ms) AS last_used_ms FROM uses WHERE id NOT NULL GROUP BY id)
    JOIN batteries USING (id)
    WHERE NOT archived
    ORDER BY last_used_ms DESC`,
    [aircraftId],
  )
}
