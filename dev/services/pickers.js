const DOCUMENT_INPUT_PROPERTIES = {
  csv: { accept: '.csv,.tsv,.txt', multiple: true },
  zip: { accept: '.zip' },
}
const MAX_PHOTO_SIZE_PX = 2048
const JPEG_QUALITY = 0.8

/** Resolves an empty array when the dialog is cancelled. */
function openFileDialog(inputProperties) {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...inputProperties })
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files]))
    input.addEventListener('cancel', () => resolve([]))
    input.click()
  })
}

export function createDocumentPicker(files) {
  return {
    async pickDocuments(kind) {
      const pickedFiles = await openFileDialog(DOCUMENT_INPUT_PROPERTIES[kind])
      return pickedFiles.map((file) => ({
        uri: URL.createObjectURL(file),
        name: file.name,
        byteCount: file.size,
      }))
    },

    async copyDocument({ uri }, targetPath) {
      const response = await fetch(uri)
      await files.writeBytes(targetPath, await response.arrayBuffer())
      URL.revokeObjectURL(uri)
    },
  }
}

export function createPhotoPicker(files) {
  async function writeResizedPhoto(file) {
    const bitmap = await createImageBitmap(file)
    const scale = Math.min(1, MAX_PHOTO_SIZE_PX / Math.max(bitmap.width, bitmap.height))
    const width = Math.round(bitmap.width * scale)
    const height = Math.round(bitmap.height * scale)
    const canvas = new OffscreenCanvas(width, height)
    canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height)
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })

    const path = `${files.cacheDirectory}/${crypto.randomUUID()}.jpg`
    await files.writeBytes(path, await blob.arrayBuffer())
    return { path, extension: 'jpg', width, height }
  }

  return {
    async pickPhotos({ source, maxCount }) {
      const multiple = source === 'library' && maxCount > 1
      const pickedFiles = await openFileDialog({ accept: 'image/*', multiple })
      try {
        const photos = await Promise.all(pickedFiles.slice(0, maxCount).map(writeResizedPhoto))
        return { status: photos.length > 0 ? 'picked' : 'cancelled', photos }
      } catch {
        return { status: 'failed', photos: [] }
      }
    },
  }
}
