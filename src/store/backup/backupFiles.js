import { AppError } from '../../domain/AppError'
import { PHOTO_DIRECTORY_NAME } from '../../domain/schemas'

/** @typedef {import('../../ServicesContext').ZipEntry} ZipEntry */

// Remains free afterwards, so that the database can still be written.
const RESERVED_BYTE_COUNT = 10_000_000

async function listEntries(files, directory, pathPrefix = '') {
  if (!(await files.exists(directory))) return []
  const entries = await files.listDirectory(directory)
  return entries.map(({ name, byteCount }) => ({ path: pathPrefix + name, byteCount }))
}

/** @returns {Promise<ZipEntry[]>} With paths relative to `rootDirectory`. */
export function listPhotoEntries(files, rootDirectory) {
  return listEntries(files, `${rootDirectory}/${PHOTO_DIRECTORY_NAME}`, `${PHOTO_DIRECTORY_NAME}/`)
}

/** @returns {Promise<ZipEntry[]>} The contents of an unzipped backup, with their real sizes. */
export async function listBackupEntries(files, rootDirectory) {
  const rootEntries = await listEntries(files, rootDirectory)
  return [...rootEntries, ...(await listPhotoEntries(files, rootDirectory))]
}

/** Adds the files to `hash`, holding one of them in memory at a time. */
export async function hashFiles(files, { hash, rootDirectory, paths }, onProgress) {
  for (const [index, path] of paths.entries()) {
    hash.update(await files.readBytes(`${rootDirectory}/${path}`))
    onProgress((index + 1) / paths.length)
  }
}

export async function assertFreeSpace(files, byteCount) {
  const requiredByteCount = byteCount + RESERVED_BYTE_COUNT
  const freeByteCount = await files.getFreeByteCount()
  if (freeByteCount < requiredByteCount) {
    throw new AppError(
      'insufficientSpace',
      `freeByteCount ${freeByteCount} is below requiredByteCount ${requiredByteCount}`,
      { missingByteCount: requiredByteCount - freeByteCount },
    )
  }
}
