import uniqueId from 'lodash/uniqueId'

import { toBytes } from './files'

export function createFakePhotoPicker(files) {
  const queuedPicks = []
  const requests = []

  async function writePhoto({ content, extension = 'jpg', width = 2048, height = 1536 }) {
    const name = uniqueId('picked-photo-')
    const path = `${files.cacheDirectory}/${name}.${extension}`
    await files.writeBytes(path, toBytes(content ?? name))
    return { path, extension, width, height }
  }

  return {
    async pickPhotos(request) {
      requests.push(request)
      const { status, photos } = queuedPicks.shift() ?? { status: 'cancelled', photos: [] }
      const maxCount = request.source === 'camera' ? 1 : request.maxCount
      return { status, photos: await Promise.all(photos.slice(0, maxCount).map(writePhoto)) }
    },

    requests,

    /**
     * Queues the result of one pick. With an empty queue, a pick is cancelled.
     *
     * @param {object[]} photos Each can set `content`, `extension`, `width` and `height`.
     */
    queuePick(photos = [{}]) {
      queuedPicks.push({ status: 'picked', photos })
    },

    /** @param {'denied' | 'unavailable' | 'failed'} status */
    queueFailure(status) {
      queuedPicks.push({ status, photos: [] })
    },
  }
}
