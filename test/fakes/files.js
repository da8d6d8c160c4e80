import { createMemoryFiles, getAppDirectories } from '../../dev/services/shared/files'

const DEFAULT_FREE_BYTE_COUNT = 64e9

/** Text is encoded as UTF-8. */
export function toBytes(content) {
  return new Uint8Array(Buffer.from(content))
}

/** Decodes UTF-8 and keeps a byte order mark. */
export function toText(bytes) {
  return Buffer.from(bytes).toString()
}

export function createFakeFiles() {
  const entries = new Map()
  let rootDirectory = '/container'
  let freeByteCount = DEFAULT_FREE_BYTE_COUNT
  let failurePattern = null

  async function checkWrite(path) {
    if (failurePattern?.test(path)) throw new Error(`ENOSPC: no space left to write "${path}"`)
  }

  const files = {
    ...createMemoryFiles({ rootDirectory, entries, onWrite: checkWrite }),
    getFreeByteCount: async () => freeByteCount,
    getImageUri: async (path) => ((await files.exists(path)) ? `file://${path}` : null),

    readText: async (path) => toText(await files.readBytes(path)),

    /** Changes only the reported value. `failWrites` makes writes fail. */
    setFreeByteCount(byteCount) {
      freeByteCount = byteCount
    },

    /** Rejects each write to a path that matches `pattern`, until `allowWrites`. */
    failWrites(pattern = /./) {
      failurePattern = pattern
    },

    allowWrites() {
      failurePattern = null
    },

    /** Moves every file, as iOS does with the app's container on an update. */
    moveRootDirectory(targetDirectory = `${rootDirectory}-moved`) {
      for (const [path, entry] of [...entries]) {
        entries.delete(path)
        entries.set(path.replace(rootDirectory, targetDirectory), entry)
      }
      rootDirectory = targetDirectory
      Object.assign(files, getAppDirectories(rootDirectory))
    },
  }
  return files
}
