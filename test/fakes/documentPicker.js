import uniqueId from 'lodash/uniqueId'

import { toBytes } from './files'

export function createFakeDocumentPicker(files) {
  const queuedPicks = []
  const requestedKinds = []
  const bytesByUri = new Map()

  function registerDocument({ name, content, ...overrides }) {
    const uri = uniqueId('content://documents/')
    const bytes = toBytes(content)
    bytesByUri.set(uri, bytes)
    return { uri, name, byteCount: bytes.length, ...overrides }
  }

  return {
    async pickDocuments(kind) {
      requestedKinds.push(kind)
      return (queuedPicks.shift() ?? []).map(registerDocument)
    },

    async copyDocument({ uri }, targetPath) {
      const bytes = bytesByUri.get(uri)
      // iOS moves the source, and Android fails on an empty one.
      if (!bytesByUri.delete(uri)) throw new Error(`Document "${uri}" was already copied`)
      if (bytes.length === 0) throw new Error(`Document "${uri}" is empty`)
      if (await files.exists(targetPath)) throw new Error(`targetPath "${targetPath}" exists`)
      await files.writeBytes(targetPath, bytes)
    },

    requestedKinds,

    /**
     * Queues the result of one pick. With an empty queue, a pick is cancelled.
     *
     * @param {{ name: string, content: string | Uint8Array, byteCount?: number | null }[]} documents
     */
    queuePick(documents) {
      queuedPicks.push(documents)
    },
  }
}
