import { buildFlightCondition } from '../flightFilter'
import { JSON_LIST, selectRows, selectValues } from '../sql'
import { photoTable } from '../tables'

/** @typedef {{ flightId: string } | { aircraftId: string }} PhotoOwner */

function getOwnerCondition({ flightId, aircraftId }) {
  return flightId
    ? { condition: 'flight_id = ?', params: [flightId] }
    : { condition: 'aircraft_id = ?', params: [aircraftId] }
}

export function listForOwner(connection, owner) {
  const { condition, params } = getOwnerCondition(owner)
  const sql = `SELECT ${photoTable.selectList} FROM photos WHERE ${condition} ORDER BY sort_index`
  return selectRows(connection, sql, params)
}

/** Runs several statements: call it in a transaction. */
export async function replaceForOwner(connection, owner, photos) {
  const { condition, params } = getOwnerCondition(owner)
  await connection.execute(`DELETE FROM photos WHERE ${condition}`, params)
  const ownedPhotos = photos.map((photo, sortIndex) => ({ ...photo, ...owner, sortIndex }))
  await photoTable.insertRecords(connection, ownedPhotos)
}

export function listAllPaths(connection) {
  return selectValues(connection, 'SELECT path AS value FROM photos')
}

export function listPathsForFlights(connection, filter) {
  const { condition, params } = buildFlightCondition(filter)
  return selectValues(
    connection,
    `SELECT path AS value FROM photos JOIN flights ON flights.id = photos.flight_id
    WHERE ${condition}`,
    params,
  )
}

export function listPathsForAircraft(connection, aircraftIds) {
  const sql = `SELECT path AS value FROM photos WHERE aircraft_id IN ${JSON_LIST}`
  return selectValues(connection, sql, [JSON.stringify(aircraftIds)])
}

/** The members of `paths` that no photo row references. */
export function listUnreferencedPaths(connection, paths) {
  return selectValues(
    connection,
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT photos.path FROM photos)',
    [JSON.stringify(paths)],
  )
}
