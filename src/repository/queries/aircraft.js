import { AIRCRAFT_FLIGHT_COUNT, AIRCRAFT_PHOTO_PATH, buildGroupTotalsSql } from '../fragments'
import { selectRow, selectRows, selectValues } from '../sql'
import { aircraftTable } from '../tables'

const COLUMNS = `${aircraftTable.selectList}, ${AIRCRAFT_PHOTO_PATH} AS photoPath`
const LAST_FLOWN_AT_MS = '(SELECT MAX(started_at_ms) FROM flights WHERE aircraft_id = aircraft.id)'
const RECENT_FIRST = `${LAST_FLOWN_AT_MS} DESC, aircraft.rowid DESC`

export const { upsertRecord, insertRecords, deleteByIds } = aircraftTable

export async function findById(connection, id) {
  const row = await selectRow(connection, `SELECT ${COLUMNS} FROM aircraft WHERE id = ?`, [id])
  return row && aircraftTable.toRecord(row)
}

/** The active aircraft that was flown last; the newest if none has flown. */
export async function findLastActive(connection) {
  const sql = `SELECT ${COLUMNS} FROM aircraft WHERE NOT archived ORDER BY ${RECENT_FIRST} LIMIT 1`
  const row = await selectRow(connection, sql)
  return row && aircraftTable.toRecord(row)
}

/** All aircraft, most recently flown first. */
export async function listAll(connection) {
  const sql = `SELECT ${COLUMNS} FROM aircraft ORDER BY ${RECENT_FIRST}`
  const rows = await selectRows(connection, sql)
  return rows.map(aircraftTable.toRecord)
}

/**
 * All aircraft, or the one with `id`, with `flightCount` and `totalDurationSec` (both include the
 * starting totals), `firstFlownDate`, `lastFlownDate` and `lastFlownAtMs` (0 without flights).
 */
export async function listWithTotals(connection, id) {
  const rows = await selectRows(
    connection,
    `SELECT ${COLUMNS},
      starting_flight_count + IFNULL(totals.flightCount, 0) AS flightCount,
      starting_duration_sec + IFNULL(totals.totalDurationSec, 0) AS totalDurationSec,
      (SELECT local_date FROM flights WHERE aircraft_id = aircraft.id
        ORDER BY started_at_ms LIMIT 1) AS firstFlownDate,
      totals.lastFlownDate,
      IFNULL(${LAST_FLOWN_AT_MS}, 0) AS lastFlownAtMs
    FROM aircraft
    LEFT JOIN (${buildGroupTotalsSql('aircraft_id', id ? 'aircraft_id = ?1' : 'TRUE')}) AS totals
      USING (id)
    WHERE ${id ? 'aircraft.id = ?1' : 'TRUE'}`,
    id ? [id] : [],
  )
  return rows.map(aircraftTable.toRecord)
}

/** Includes the starting flight count. */
export async function countFlights(connection, id) {
  const sql = `SELECT ${AIRCRAFT_FLIGHT_COUNT} AS value FROM aircraft WHERE id = ?`
  const [flightCount] = await selectValues(connection, sql, [id])
  return flightCount
}
