import {
  aircraftTable,
  batteryTable,
  flightTable,
  photoTable,
  repairTable,
  taskTable,
} from '../tables'

/**
 * All records, in the shapes of `domain/schemas.js`.
 *
 * @typedef {object} Logbook
 * @property {object[]} aircraft
 * @property {object[]} batteries
 * @property {object[]} flights
 * @property {object[]} tasks
 * @property {object[]} repairs
 * @property {object[]} photos
 */

// A table precedes the tables that it references.
const DELETE_ORDER = ['photos', 'repairs', 'tasks', 'flights', 'batteries', 'aircraft']

function listOwnedPhotos({ aircraft, flights, photos }) {
  const photosById = new Map(photos.map((photo) => [photo.id, photo]))
  const listForOwners = (owners, ownerField) =>
    owners.flatMap((owner) =>
      owner.photoIds.map((id, sortIndex) => ({
        ...photosById.get(id),
        [ownerField]: owner.id,
        sortIndex,
      })),
    )
  return [...listForOwners(aircraft, 'aircraftId'), ...listForOwners(flights, 'flightId')]
}

/**
 * Runs several statements: call it in a transaction.
 *
 * @param {Logbook} logbook
 * @param {(fraction: number) => void} [onProgress]
 */
export async function replaceAll(connection, logbook, onProgress) {
  for (const table of DELETE_ORDER) await connection.execute(`DELETE FROM ${table}`)
  await aircraftTable.insertRecords(connection, logbook.aircraft)
  await batteryTable.insertRecords(connection, logbook.batteries)
  await flightTable.insertRecords(connection, logbook.flights, onProgress)
  await taskTable.insertRecords(connection, logbook.tasks)
  await repairTable.insertRecords(connection, logbook.repairs)
  await photoTable.insertRecords(connection, listOwnedPhotos(logbook))
}
