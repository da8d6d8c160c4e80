import { createStore, del, entries as readRecords, set } from 'idb-keyval'

import { createMemoryFiles } from './shared/files'

// A record holds one chunk under the key [path, chunk number], so an append stores only its text.
async function loadEntries(store) {
  const entries = new Map()
  for (const [[path], record] of await readRecords(store)) {
    const earlierChunks = entries.get(path)?.chunks ?? []
    entries.set(path, { ...record, chunks: [...earlierChunks, ...record.chunks] })
  }
  return entries
}

/** Files in memory, written through to IndexedDB. */
export async function createFiles(storageName) {
  const store = createStore(storageName, 'files')
  const entries = await loadEntries(store)
  const objectUrls = new WeakMap()

  function deleteRecords(path) {
    return del(IDBKeyRange.bound([path], [path, Infinity]), store)
  }

  async function storeLastChunk(path, entry) {
    if (entry.chunks.length === 1) await deleteRecords(path)
    await set([path, entry.chunks.length], { ...entry, chunks: entry.chunks.slice(-1) }, store)
  }

  return {
    ...createMemoryFiles({
      rootDirectory: `/${storageName}`,
      entries,
      onWrite: storeLastChunk,
      onRemove: deleteRecords,
    }),

    async getFreeByteCount() {
      const { quota, usage } = await navigator.storage.estimate()
      return quota - usage
    },

    async getImageUri(path) {
      const entry = entries.get(path)
      if (!entry) return null
      if (!objectUrls.has(entry)) objectUrls.set(entry, URL.createObjectURL(new Blob(entry.chunks)))
      return objectUrls.get(entry)
    },
  }
}
