import groupBy from 'lodash/groupBy'

import { selectRow, selectRows } from '../sql'
import {
  aircraftTable,
  batteryTable,
  flightTable,
  photoTable,
  repairTable,
  taskTable,
} from '../tables'

import { runWithoutIndexes } from './flights'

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
const ROWS_PER_READ = 500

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
export function replaceAll(connection, logbook, onProgress) {
  async function replaceRecords(onWriteProgress) {
    for (const table of DELETE_ORDER) await connection.execute(`DELETE FROM ${table}`)
    await aircraftTable.insertRecords(connection, logbook.aircraft)
    await batteryTable.insertRecords(connection, logbook.batteries)
    await flightTable.insertRecords(connection, logbook.flights, onWriteProgress)
    await taskTable.insertRecords(connection, logbook.tasks)
    await repairTable.insertRecords(connection, logbook.repairs)
    await photoTable.insertRecords(connection, listOwnedPhotos(logbook))
  }
  return runWithoutIndexes(connection, replaceRecords, onProgress)
}

/** @returns {Promise<Record<keyof Logbook, number>>} */
export function countRecords(connection) {
  const columns = DELETE_ORDER.map((table) => `(SELECT COUNT(*) FROM ${table}) AS ${table}`)
  return selectRow(connection, `SELECT ${columns}`)
}

// Paged, because converting one large result to JavaScript objects would block the thread.
async function readRecords(connection, tableName, { selectList, toRecord }, onRecordCount) {
  const sql = `SELECT rowid AS rowId, ${selectList} FROM ${tableName}
    WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_READ}`
  const records = []
  let lastRowId = 0
  let rows
  do {
    rows = await selectRows(connection, sql, [lastRowId])
    for (const { rowId, ...row } of rows) {
      records.push(toRecord(row))
      lastRowId = rowId
    }
    onRecordCount?.(records.length)
  } while (rows.length === ROWS_PER_READ)
  return records
}

async function assignPhotoIds(connection, owners, ownerColumn) {
  const photos = await selectRows(
    connection,
    `SELECT id, ${ownerColumn} AS ownerId FROM photos
    WHERE ${ownerColumn} IS NOT NULL ORDER BY sort_index`,
  )
  const photosByOwnerId = groupBy(photos, 'ownerId')
  for (const owner of owners) owner.photoIds = photosByOwnerId[owner.id]?.map(({ id }) => id) ?? []
}

/**
 * Every record, in insertion order. Runs several statements: call it in a transaction.
 *
 * @param {(fraction: number) => void} [onProgress]
 * @returns {Promise<Logbook>}
 */
export async function readAll(connection, onProgress) {
  const counts = await countRecords(connection)
  const logbook = {
    aircraft: await readRecords(connection, 'aircraft', aircraftTable),
    batteries: await readRecords(connection, 'batteries', batteryTable),
    flights: await readRecords(connection, 'flights', flightTable, (flightCount) =>
      onProgress?.(flightCount / Math.max(counts.flights, 1)),
    ),
    tasks: await readRecords(connection, 'tasks', taskTable),
    repairs: await readRecords(connection, 'repairs', repairTable),
    photos: await readRecords(connection, 'photos', photoTable),
  }
  await assignPhotoIds(connection, logbook.aircraft, 'aircraft_id')
  await assignPhotoIds(connection, logbook.flights, 'flight_id')
  return logbook
}
