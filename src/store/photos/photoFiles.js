import { PHOTO_DIRECTORY_NAME } from '../../domain/schemas'
import { ignoreError } from '../../utils/async'
import { createId } from '../../utils/createId'

/**
 * Photo files are immutable and uniquely named. A file is written before the commit that references
 * it and deleted after the commit that releases it, so no row ever points at a missing file.
 */

export function createPhotoPath(extension) {
  return `${PHOTO_DIRECTORY_NAME}/${createId()}.${extension}`
}

export function resolvePhotoPath(files, photoPath) {
  return `${files.dataDirectory}/${photoPath}`
}

export async function copyPhotoFile(files, sourcePath, photoPath) {
  await files.createDirectory(resolvePhotoPath(files, PHOTO_DIRECTORY_NAME))
  await files.copyFile(sourcePath, resolvePhotoPath(files, photoPath))
}

async function removeUnreferencedFiles({ repository, services: { files } }, photoPaths) {
  if (photoPaths.length === 0) return
  // BEGIN fails if a failed ROLLBACK has left uncommitted rows on the connection.
  const unreferencedPaths = await repository.transaction((transaction) =>
    transaction.photos.listUnreferencedPaths(photoPaths),
  )
  for (const photoPath of unreferencedPaths) {
    await files.remove(resolvePhotoPath(files, photoPath))
  }
}

/**
 * Runs `write`, then deletes each of `photoPaths` that no row references: the released files if it
 * committed, and the new files if it failed.
 */
export async function runWithPhotoCleanup(context, photoPaths, write) {
  try {
    return await write()
  } finally {
    // removeOrphanPhotoFiles deletes at the next launch whatever remains.
    await removeUnreferencedFiles(context, photoPaths).catch(ignoreError)
  }
}

/** A file from after `launchedAtMs` can belong to a write that has not committed yet. */
export async function removeOrphanPhotoFiles(context, launchedAtMs) {
  const { files } = context.services
  const directory = resolvePhotoPath(files, PHOTO_DIRECTORY_NAME)
  if (!(await files.exists(directory))) return

  const entries = await files.listDirectory(directory)
  const photoPaths = entries
    .filter((entry) => entry.modifiedAtMs < launchedAtMs)
    .map((entry) => `${PHOTO_DIRECTORY_NAME}/${entry.name}`)
  await removeUnreferencedFiles(context, photoPaths)
}
