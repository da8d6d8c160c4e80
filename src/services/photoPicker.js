import { launchCamera, launchImageLibrary } from 'react-native-image-picker'

import { parseFileUrl } from './fileUrl'

const MAX_EDGE_PX = 2048

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_EDGE_PX,
  maxHeight: MAX_EDGE_PX,
  // A `quality` below 1 forces re-encoding, which converts HEIC to JPEG and drops GPS metadata.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
}

const STATUS_BY_ERROR_CODE = { permission: 'denied', camera_unavailable: 'unavailable' }

// Every other type holds JPEG bytes, although Android keeps the label of a re-encoded HEIC file.
const EXTENSION_BY_MIME_TYPE = { 'image/png': 'png', 'image/gif': 'gif' }

/** @returns {import('../ServicesContext').PhotoPicker} */
export function createPhotoPicker(files) {
  async function pickPhotos({ source, maxCount }) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary
    const response = await launchPicker({ ...PICKER_OPTIONS, selectionLimit: maxCount })
    if (response.didCancel) return { status: 'cancelled', photos: [] }
    if (!response.assets?.length) {
      return { status: STATUS_BY_ERROR_CODE[response.errorCode] ?? 'failed', photos: [] }
    }

    const selectedPhotos = response.assets.map(convertAsset)
    const photos = selectedPhotos.slice(0, maxCount)
    // Without the system photo picker, Android ignores `selectionLimit`.
    await removePhotos(selectedPhotos.slice(maxCount))

    if ((await Promise.all(photos.map(isReadable))).includes(false)) {
      await removePhotos(photos)
      return { status: 'failed', photos: [] }
    }
    return { status: 'picked', photos }
  }

  // iOS returns an asset even when loading it failed, as for an iCloud photo while offline.
  async function isReadable(photo) {
    return photo.width > 0 && files.exists(photo.path)
  }

  function removePhotos(photos) {
    return Promise.all(photos.map((photo) => files.remove(photo.path)))
  }

  return { pickPhotos }
}

function convertAsset({ uri, type, width, height }) {
  return {
    path: parseFileUrl(uri),
    extension: EXTENSION_BY_MIME_TYPE[type] ?? 'jpg',
    width,
    height,
  }
}
