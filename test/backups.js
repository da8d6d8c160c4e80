import { createHash } from 'node:crypto'
import { zipSync } from 'fflate'

import { createRepository } from '../src/repository'
import { closeBackup, openBackup, restoreBackup } from '../src/store/backup'

import {
  buildAircraft,
  buildBattery,
  buildFlight,
  buildPhoto,
  buildRepair,
  buildTask,
} from './builders'
import { toBytes } from './fakes/files'

/** A logbook with every record type and every kind of reference. */
export function buildLinkedLogbook() {
  const photos = [buildPhoto(), buildPhoto(), buildPhoto()]
  const aircraft = buildAircraft({ name: 'ASW 28', type: 'glider', photoIds: [photos[0].id] })
  const aircraftId = aircraft.id
  const batteries = [buildBattery({ label: '6S A' }), buildBattery({ label: '6S B' })]
  const task = buildTask({ aircraftId, dueDate: '2099-05-01', remind: true })
  const flights = [
    buildFlight({
      aircraftId,
      batteryId: batteries[0].id,
      secondBatteryId: batteries[1].id,
      site: 'North Field',
      photoIds: [photos[1].id, photos[2].id],
    }),
    buildFlight({ aircraftId }),
  ]
  const repairs = [buildRepair({ aircraftId, taskId: task.id, costCents: 890 })]
  return { aircraft: [aircraft], batteries, flights, tasks: [task], repairs, photos }
}

/**
 * The files of a backup by path, built without the app's writer. As in `createDevice`, each photo's
 * file holds its id.
 */
export function buildBackupFiles(data, { manifest, photos = data.photos } = {}) {
  const dataBytes = toBytes(JSON.stringify(data))
  const photoFiles = Object.fromEntries(photos.map(({ id, path }) => [path, toBytes(id)]))
  const hash = createHash('sha256').update(dataBytes)
  for (const path of Object.keys(photoFiles).sort()) hash.update(photoFiles[path])
  const manifestText = JSON.stringify({
    schemaVersion: 1,
    createdAt: '2027-05-30T18:45:00+02:00',
    sha256: hash.digest('hex'),
    ...manifest,
  })
  return { 'manifest.json': toBytes(manifestText), 'data.json': dataBytes, ...photoFiles }
}

/** An argument for `documentPicker.queuePick`. */
export function toZipDocument(bytesByPath) {
  return { name: 'backup.zip', content: zipSync(bytesByPath, { level: 0 }) }
}

/** Every record. A photo has its file's text as `content` instead of a `path`. */
export async function readContents({ database, files }) {
  const repository = createRepository(database)
  await repository.open()
  const logbook = await repository.logbook.readAll()
  const readPhoto = async ({ path, ...photo }) => ({
    ...photo,
    content: await files.readText(`${files.dataDirectory}/${path}`),
  })
  return { ...logbook, photos: await Promise.all(logbook.photos.map(readPhoto)) }
}

/** What `readContents` resolves for a device that holds `logbook`. */
export function toContents(logbook) {
  const photos = logbook.photos.map(({ id, width, height }) => ({ id, width, height, content: id }))
  return { ...logbook, photos }
}

/** Picks, verifies and restores a document, as the Restore screen does. */
export async function restoreDocument({ services, runUseCase }, queuedDocument, onProgress) {
  services.documentPicker.queuePick([queuedDocument])
  const [pickedDocument] = await services.documentPicker.pickDocuments('zip')
  const backup = await runUseCase(openBackup, { pickedDocument, onProgress })
  try {
    await runUseCase(restoreBackup, { backup, onProgress })
  } finally {
    await runUseCase(closeBackup, backup)
  }
}
