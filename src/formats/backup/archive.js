import * as v from 'valibot'

import { photoSchema } from '../../domain/schemas'

import { createDamageError, createNotBackupError } from './errors'

export const MANIFEST_FILE_NAME = 'manifest.json'
export const DATA_FILE_NAME = 'data.json'

/** False for the files that Finder and Explorer add, such as `.DS_Store` and `Thumbs.db`. */
export function isPhotoEntry(entry) {
  return v.is(photoSchema.entries.path, entry.path)
}

/** The paths of the photo files, in the order in which the checksum covers them. */
export function listChecksumPhotoPaths(entries) {
  return entries
    .filter(isPhotoEntry)
    .map((entry) => entry.path)
    .sort()
}

/**
 * The directories around the backup's files: none, unless it was unzipped and zipped again.
 *
 * @param {import('../../ServicesContext').ZipEntry[]} entries
 * @returns {string[]}
 */
export function findRootSegments(entries) {
  const segmentLists = entries.map((entry) => entry.path.split('/'))
  const listMatches = (fileName) => segmentLists.filter((segments) => segments.at(-1) === fileName)
  const manifests = listMatches(MANIFEST_FILE_NAME)
  if (manifests.length === 1) return manifests[0].slice(0, -1)

  const message = `archive has ${manifests.length} entries named ${MANIFEST_FILE_NAME}, expected 1`
  const lacksOnlyManifest = manifests.length === 0 && listMatches(DATA_FILE_NAME).length === 1
  throw lacksOnlyManifest ? createDamageError(message) : createNotBackupError(message)
}
