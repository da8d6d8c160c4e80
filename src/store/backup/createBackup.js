import intersectionBy from 'lodash/intersectionBy'
import noop from 'lodash/noop'
import sumBy from 'lodash/sumBy'

import { PHOTO_DIRECTORY_NAME } from '../../domain/schemas'
import { getCurrentTimestamp, getLocalDate } from '../../domain/time'
import {
  assertEntriesWithinLimits,
  DATA_FILE_NAME,
  formatManifest,
  listChecksumPhotoPaths,
  MANIFEST_FILE_NAME,
  serializeData,
} from '../../formats/backup'
import { scaleProgress } from '../../utils/progress'
import { createOutputFile } from '../export'
import { resolvePhotoPath } from '../photos'
import { assertPremium } from '../premium'
import { selectCurrencyCode } from '../settings'
import { runInTemporaryDirectory } from '../temporaryFiles'

import { assertFreeSpace, hashFiles, listBackupEntries, listPhotoEntries } from './backupFiles'

function restrictPhotos(logbook, photos) {
  const ids = new Set(photos.map((photo) => photo.id))
  const isIncluded = (id) => ids.has(id)
  const restrictOwner = (owner) =>
    owner.photoIds.every(isIncluded)
      ? owner
      : { ...owner, photoIds: owner.photoIds.filter(isIncluded) }
  return {
    ...logbook,
    aircraft: logbook.aircraft.map(restrictOwner),
    flights: logbook.flights.map(restrictOwner),
    photos,
  }
}

/** Omits the photos whose file is missing, since restore would refuse them as damage. */
async function readSnapshot({ repository, services: { files }, getState }, onProgress) {
  const logbook = await repository.transaction((transaction) =>
    transaction.logbook.readAll(onProgress),
  )
  const storedEntries = await listPhotoEntries(files, files.dataDirectory)
  const photos = intersectionBy(logbook.photos, storedEntries, 'path')
  return {
    createdAt: getCurrentTimestamp(),
    data: {
      logbook: restrictPhotos(logbook, photos),
      currencyCode: selectCurrencyCode(getState()),
    },
    photoEntries: intersectionBy(storedEntries, photos, 'path'),
    missingPhotoCount: logbook.photos.length - photos.length,
  }
}

async function writeDataFile(files, { hash, rootDirectory, data }, onProgress) {
  const path = `${rootDirectory}/${DATA_FILE_NAME}`
  function appendText(text) {
    hash.update(text)
    return files.appendText(path, text)
  }
  await files.writeText(path, '')
  await serializeData(data, appendText, onProgress)
}

async function copyPhotoFiles(files, { rootDirectory, paths }, onProgress) {
  await files.createDirectory(`${rootDirectory}/${PHOTO_DIRECTORY_NAME}`)
  for (const [index, path] of paths.entries()) {
    await files.copyFile(resolvePhotoPath(files, path), `${rootDirectory}/${path}`)
    onProgress((index + 1) / paths.length)
  }
}

async function writeBackupFiles({ files, hashing }, rootDirectory, snapshot, onProgress) {
  const { createdAt, data, photoEntries } = snapshot
  const hash = hashing.createSha256()
  await writeDataFile(files, { hash, rootDirectory, data }, scaleProgress(onProgress, 0, 0.4))

  const entries = [...(await listBackupEntries(files, rootDirectory)), ...photoEntries]
  assertEntriesWithinLimits(entries)
  // The copies of the photos, and an archive that is at most as large as its contents.
  await assertFreeSpace(files, sumBy(photoEntries, 'byteCount') + sumBy(entries, 'byteCount'))

  const paths = listChecksumPhotoPaths(photoEntries)
  await copyPhotoFiles(files, { rootDirectory, paths }, scaleProgress(onProgress, 0.4, 0.6))
  await hashFiles(files, { hash, rootDirectory, paths }, scaleProgress(onProgress, 0.6, 1))
  const manifestText = formatManifest({ createdAt, sha256: hash.digestHex() })
  await files.writeText(`${rootDirectory}/${MANIFEST_FILE_NAME}`, manifestText)
  onProgress(1)
}

/**
 * Writes a snapshot of all records and photos to a zip file.
 *
 * @returns {Promise<import('../../ServicesContext').OutputFile & { missingPhotoCount: number }>}
 */
export async function createBackup(context, { onProgress = noop } = {}) {
  assertPremium(context, 'backup')
  const { services } = context
  const { files, zip } = services
  const snapshot = await readSnapshot(context, scaleProgress(onProgress, 0, 0.3))
  const fileName = `wingtally-backup-${getLocalDate(snapshot.createdAt)}.zip`

  const file = await createOutputFile(files, { fileName, mimeType: 'application/zip' }, (path) =>
    runInTemporaryDirectory(files, async (directory) => {
      await writeBackupFiles(services, directory, snapshot, scaleProgress(onProgress, 0.3, 0.9))
      await zip.createArchive(directory, path)
    }),
  )
  onProgress(1)
  return { ...file, missingPhotoCount: snapshot.missingPhotoCount }
}
