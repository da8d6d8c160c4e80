import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../../ServicesContext'
import { useToast } from '../../../ui'
import { ignoreError } from '../../../utils/async'
import { createId } from '../../../utils/createId'

/**
 * Returns `pickPhotos({ source, maxCount })`, which resolves form photos. Saving copies their
 * temporary files, and this hook removes them when the form closes.
 */
export function usePhotoPicker() {
  const { t } = useTranslation('photos')
  const { files, photoPicker } = useServices()
  const showToast = useToast()
  const temporaryPathsRef = useRef([])

  useEffect(() => {
    const temporaryPaths = temporaryPathsRef.current
    return () => temporaryPaths.forEach((path) => files.remove(path).catch(ignoreError))
  }, [files])

  return async function pickPhotos(request) {
    const { status, photos } = await photoPicker.pickPhotos(request)
    if (status !== 'picked' && status !== 'cancelled') {
      showToast({ message: t(`failure.${status}`), tone: 'error' })
    }
    temporaryPathsRef.current.push(...photos.map((photo) => photo.path))
    // Android's picker enforces the selection limit only from version 13.
    return photos
      .slice(0, request.maxCount)
      .map(({ path, ...photo }) => ({ ...photo, id: createId(), temporaryPath: path }))
  }
}
