import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../../ServicesContext'
import { useToast } from '../../../ui'
import { createId } from '../../../utils/createId'
import { useFormDraft } from '../forms/formDraft'

const FAILED_PICK = { status: 'failed', photos: [] }

async function removePickedFiles(files, pickPromise) {
  const { photos } = await pickPromise
  await Promise.allSettled(photos.map((photo) => files.remove(photo.path)))
}

/**
 * `pickPhotos({ source, maxCount })` resolves form photos. Saving copies their temporary files, and
 * this hook removes them when the form closes. `isPicking` lasts until the photos are resized,
 * which can be seconds after the system's picker has closed.
 */
export function usePhotoPicker() {
  const { t } = useTranslation('photos')
  const { files, photoPicker } = useServices()
  const showToast = useToast()
  const runWithDraft = useFormDraft()
  const [isPicking, setIsPicking] = useState(false)
  const pickPromisesRef = useRef([])

  useEffect(() => {
    const pickPromises = pickPromisesRef.current
    return () => pickPromises.forEach((pickPromise) => removePickedFiles(files, pickPromise))
  }, [files])

  async function pickPhotos(request) {
    const pickPromise = runWithDraft(() => photoPicker.pickPhotos(request)).catch(() => FAILED_PICK)
    pickPromisesRef.current.push(pickPromise)
    setIsPicking(true)
    const { status, photos } = await pickPromise
    setIsPicking(false)

    if (status !== 'picked' && status !== 'cancelled') {
      showToast({ message: t(`failure.${status}`), tone: 'error' })
    }
    return photos.map(({ path, ...photo }) => ({ ...photo, id: createId(), temporaryPath: path }))
  }

  return { isPicking, pickPhotos }
}
