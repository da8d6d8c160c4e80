import { AppError } from '../../domain/AppError'

import { isPhotoEntry } from './archive'

/** Backup and restore apply the same limits, so every backup that the app writes restores. */
export const BACKUP_LIMITS = {
  flightCount: 150_000,
  photoCount: 10_000,
  // Restore reads each file into memory whole.
  fileByteCount: 100_000_000,
  // Finder adds one __MACOSX entry per file.
  entryCount: 25_000,
}

/** @param {keyof BACKUP_LIMITS} limitName */
export function assertWithinLimit(limitName, value) {
  const limit = BACKUP_LIMITS[limitName]
  if (value > limit) throw new AppError('backupTooLarge', `${limitName} ${value} exceeds ${limit}`)
}

/**
 * @param {import('../../ServicesContext').ZipEntry[]} entries
 * @param {string[]} [rootSegments] The result of `findRootSegments`.
 */
export function assertEntriesWithinLimits(entries, rootSegments = []) {
  assertWithinLimit('entryCount', entries.length)
  for (const entry of entries) assertWithinLimit('fileByteCount', entry.byteCount)

  const photoEntries = entries
    .map((entry) => ({ path: entry.path.split('/').slice(rootSegments.length).join('/') }))
    .filter(isPhotoEntry)
  assertWithinLimit('photoCount', photoEntries.length)
}
