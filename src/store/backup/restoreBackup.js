import noop from 'lodash/noop'

import { scaleProgress } from '../../utils/progress'
import { invalidateRecords } from '../api'
import { copyPhotoFile, createPhotoPath, runWithPhotoCleanup } from '../photos'
import { settingsChanged } from '../settings'

/**
 * Replaces all records in one transaction. Free limits do not apply.
 *
 * @param {object} request
 * @param {import('./openBackup').OpenedBackup} request.backup
 * @param {(fraction: number) => void} [request.onProgress]
 */
export async function restoreBackup(context, { backup, onProgress = noop }) {
  const { repository, services, dispatch } = context
  const { logbook, currencyCode, rootDirectory } = backup
  // New names, so that no file of the current logbook is overwritten before the commit.
  const photos = logbook.photos.map((photo) => ({
    ...photo,
    path: createPhotoPath(photo.path.split('.').at(-1)),
  }))
  const previousPaths = await repository.photos.listAllPaths()
  const affectedPaths = [...previousPaths, ...photos.map((photo) => photo.path)]
  const copyFraction = photos.length > 0 ? 0.4 : 0
  const onCopyProgress = scaleProgress(onProgress, 0, copyFraction)
  const onWriteProgress = scaleProgress(onProgress, copyFraction, 1)

  await runWithPhotoCleanup(context, affectedPaths, async () => {
    for (const [index, { path }] of logbook.photos.entries()) {
      await copyPhotoFile(services.files, `${rootDirectory}/${path}`, photos[index].path)
      onCopyProgress((index + 1) / photos.length)
    }
    await repository.transaction(async (transaction) => {
      await transaction.logbook.replaceAll({ ...logbook, photos }, onWriteProgress)
      if (currencyCode) await transaction.settings.setCurrencyCode(currencyCode)
    })
  })

  if (currencyCode) dispatch(settingsChanged({ currencyCode }))
  dispatch(invalidateRecords())
}
