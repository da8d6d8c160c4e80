import mapValues from 'lodash/mapValues'
import noop from 'lodash/noop'
import sumBy from 'lodash/sumBy'

import {
  assertEntriesWithinLimits,
  createDamageError,
  createNotBackupError,
  DATA_FILE_NAME,
  findRootSegments,
  isPhotoEntry,
  listChecksumPhotoPaths,
  MANIFEST_FILE_NAME,
  parseData,
  parseManifest,
} from '../../formats/backup'
import { ignoreError } from '../../utils/async'
import { createProgressReporter, processInChunks, scaleProgress } from '../../utils/progress'
import { createTemporaryDirectory } from '../temporaryFiles'

import { assertFreeSpace, hashFiles, listBackupEntries } from './backupFiles'

/**
 * An extracted backup that has passed every check.
 *
 * @typedef {object} OpenedBackup
 * @property {string} createdAt
 * @property {import('../../repository/queries/logbook').Logbook} logbook
 * @property {string | null} currencyCode
 * @property {Record<string, number>} recordCounts By record type.
 * @property {string} rootDirectory The base of the photo paths in `logbook`.
 * @property {string} temporaryDirectory
 */

// The rows and indexes of one byte of data.json, in both the write-ahead log and the database.
const DATABASE_BYTES_PER_DATA_BYTE = 4
const BYTES_PER_HASH = 256_000

// The zip library rejects a truncated archive and a file of another type in the same way.
function createUnreadableError({ name }, reason) {
  const message = `document "${name}" is not a readable archive: ${reason}`
  return /\.zip$/i.test(name) ? createDamageError(message) : createNotBackupError(message)
}

/** Resolves the extracted directory that holds the manifest. */
async function extractDocument({ documentPicker, files, zip }, pickedDocument, directory) {
  function rejectAsUnreadable(error) {
    throw createUnreadableError(pickedDocument, error.message)
  }

  if (pickedDocument.byteCount === 0) throw createUnreadableError(pickedDocument, 'byteCount is 0')
  // The picker makes an intermediate copy.
  await assertFreeSpace(files, 2 * (pickedDocument.byteCount ?? 0))
  const archivePath = `${directory}/backup.zip`
  await documentPicker.copyDocument(pickedDocument, archivePath)

  const entries = await zip.listEntries(archivePath).catch(rejectAsUnreadable)
  const rootSegments = findRootSegments(entries)
  assertEntriesWithinLimits(entries, rootSegments)
  await assertFreeSpace(files, sumBy(entries, 'byteCount'))

  const outputDirectory = `${directory}/contents`
  await zip.extractArchive(archivePath, outputDirectory).catch(rejectAsUnreadable)
  await files.remove(archivePath)
  return [outputDirectory, ...rootSegments].join('/')
}

async function readBackupFiles({ files, hashing }, rootDirectory, onProgress) {
  // The archive's listing only declared the sizes.
  const entries = await listBackupEntries(files, rootDirectory)
  assertEntriesWithinLimits(entries)
  const manifest = parseManifest(await files.readBytes(`${rootDirectory}/${MANIFEST_FILE_NAME}`))

  const dataEntry = entries.find((entry) => entry.path === DATA_FILE_NAME)
  if (!dataEntry) throw createDamageError(`archive has no ${DATA_FILE_NAME}`)
  const photoByteCount = sumBy(entries.filter(isPhotoEntry), 'byteCount')
  await assertFreeSpace(files, photoByteCount + dataEntry.byteCount * DATABASE_BYTES_PER_DATA_BYTE)

  const dataBytes = await files.readBytes(`${rootDirectory}/${DATA_FILE_NAME}`)
  const paths = listChecksumPhotoPaths(entries)
  const hash = hashing.createSha256()
  const reportHashing = createProgressReporter(scaleProgress(onProgress, 0, 0.1))
  await processInChunks(dataBytes, reportHashing, (bytes) => hash.update(bytes), BYTES_PER_HASH)
  await hashFiles(files, { hash, rootDirectory, paths }, scaleProgress(onProgress, 0.1, 0.4))
  const sha256 = hash.digestHex()
  if (sha256 !== manifest.sha256) {
    throw createDamageError(`sha256 is ${sha256}, expected ${manifest.sha256}`)
  }

  const data = await parseData(dataBytes, paths, scaleProgress(onProgress, 0.4, 1))
  return { ...data, createdAt: manifest.createdAt, recordCounts: mapValues(data.logbook, 'length') }
}

/**
 * Extracts and verifies a backup without changing the logbook. Pass the result to `closeBackup`
 * when it is no longer needed. A refusal is an `AppError` with the code `backupDamaged`,
 * `notBackup`, `newerBackup`, `backupTooLarge` or `insufficientSpace`.
 *
 * @returns {Promise<OpenedBackup>}
 */
export async function openBackup(context, { pickedDocument, onProgress = noop }) {
  const { services } = context
  const temporaryDirectory = await createTemporaryDirectory(services.files)
  try {
    const rootDirectory = await extractDocument(services, pickedDocument, temporaryDirectory)
    const onReadProgress = scaleProgress(onProgress, 0.2, 1)
    onReadProgress(0)
    const contents = await readBackupFiles(services, rootDirectory, onReadProgress)
    return { ...contents, rootDirectory, temporaryDirectory }
  } catch (error) {
    await closeBackup(context, { temporaryDirectory })
    throw error
  }
}

/** Removes the extracted files of an `OpenedBackup`. The next launch removes whatever remains. */
export function closeBackup({ services: { files } }, { temporaryDirectory }) {
  return files.remove(temporaryDirectory).catch(ignoreError)
}
