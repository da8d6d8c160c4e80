import { JSON_LIST, selectRow, selectValues } from '../sql'

/** Queries that aircraft and batteries share. A `FleetKind` is also the name of its table. */

const HAS_FLIGHTS = {
  aircraft: 'EXISTS (SELECT 1 FROM flights WHERE aircraft_id = aircraft.id)',
  batteries: `EXISTS (SELECT 1 FROM flights
    WHERE battery_id = batteries.id OR second_battery_id = batteries.id)`,
}

/** @returns {Promise<{ activeCount: number, archivedCount: number }>} */
export function countRecords(connection, kind) {
  return selectRow(
    connection,
    `SELECT COUNT(*) FILTER (WHERE NOT archived) AS activeCount,
      COUNT(*) FILTER (WHERE archived) AS archivedCount
    FROM ${kind}`,
  )
}

export async function setArchived(connection, kind, ids, archived) {
  const sql = `UPDATE ${kind} SET archived = ? WHERE id IN ${JSON_LIST}`
  await connection.execute(sql, [Number(archived), JSON.stringify(ids)])
}

/** The members of `ids` that at least one flight references. */
export function listIdsWithFlights(connection, kind, ids) {
  const sql = `SELECT id AS value FROM ${kind} WHERE id IN ${JSON_LIST} AND ${HAS_FLIGHTS[kind]}`
  return selectValues(connection, sql, [JSON.stringify(ids)])
}
