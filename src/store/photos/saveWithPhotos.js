import { MAX_PHOTO_COUNT } from '../../domain/schemas'
import { assertPremium } from '../premium'

import { copyPhotoFile, createPhotoPath, runWithPhotoCleanup } from './photoFiles'

/**
 * A photo in a form: a stored record with `path`, or a picked one with `temporaryPath` and
 * `extension`. The form removes its temporary files when it closes.
 *
 * @typedef {object} FormPhoto
 * @property {string} id
 * @property {number} width
 * @property {number} height
 * @property {string} [path]
 * @property {string} [temporaryPath]
 * @property {string} [extension]
 */

/**
 * Runs `writeOwner(transaction)` and replaces the owner's photos in the same transaction.
 *
 * @param {{ flightId: string } | { aircraftId: string }} owner
 * @param {FormPhoto[] | undefined} photos Undefined leaves the owner's photos unchanged.
 */
export async function saveWithPhotos(context, owner, photos, writeOwner) {
  const { repository, services } = context
  if (!photos) return repository.transaction(writeOwner)

  const maxCount = owner.flightId ? MAX_PHOTO_COUNT.flight : MAX_PHOTO_COUNT.aircraft
  if (photos.some((photo) => photo.temporaryPath)) {
    assertPremium(context, 'photos')
    if (photos.length > maxCount) {
      throw new RangeError(`photos.length ${photos.length} exceeds ${maxCount}`)
    }
  }

  const previousPhotos = await repository.photos.listForOwner(owner)
  const nextPhotos = photos.map((photo) =>
    photo.temporaryPath ? { ...photo, path: createPhotoPath(photo.extension) } : photo,
  )
  const affectedPaths = [...previousPhotos, ...nextPhotos].map((photo) => photo.path)

  return runWithPhotoCleanup(context, affectedPaths, async () => {
    for (const { temporaryPath, path } of nextPhotos) {
      if (temporaryPath) await copyPhotoFile(services.files, temporaryPath, path)
    }
    return repository.transaction(async (transaction) => {
      const result = await writeOwner(transaction)
      await transaction.photos.replaceForOwner(owner, nextPhotos)
      return result
    })
  })
}
