import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import sumBy from 'lodash/sumBy'

const INVALID_PATH_PATTERN = /^(?!\/)|\/\.{0,2}(\/|$)/

export function getBaseName(path) {
  return path.slice(path.lastIndexOf('/') + 1)
}

export function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'))
}

export function getAppDirectories(rootDirectory) {
  return { dataDirectory: `${rootDirectory}/data`, cacheDirectory: `${rootDirectory}/cache` }
}

function createEntry(type, chunks = []) {
  return { type, chunks, modifiedAtMs: Date.now() }
}

/**
 * The file operations of `Files` over a map in memory, plus `writeBytes` and `listFilePaths`.
 *
 * @typedef {{ type: 'file' | 'directory', chunks: Uint8Array[], modifiedAtMs: number }} Entry
 *
 * @param {object} options
 * @param {string} options.rootDirectory
 * @param {Map<string, Entry>} options.entries By absolute path.
 * @param {(path: string, entry: Entry) => Promise<void>} options.onWrite Runs before a write, and
 *   cancels it by rejecting. Only the entry's last chunk is new.
 * @param {(path: string) => Promise<void>} [options.onRemove]
 */
export function createMemoryFiles({ rootDirectory, entries, onWrite, onRemove }) {
  const appDirectories = getAppDirectories(rootDirectory)
  for (const path of Object.values(appDirectories)) entries.set(path, createEntry('directory'))

  function findEntry(path) {
    if (INVALID_PATH_PATTERN.test(path)) {
      throw new Error(`EINVAL: path "${path}" is not absolute and normalized`)
    }
    return entries.get(path)
  }

  function requireEntry(path, type) {
    const entry = findEntry(path)
    if (entry?.type !== type) throw new Error(`ENOENT: no ${type} at "${path}"`)
    return entry
  }

  function listDescendantPaths(directory) {
    return [...entries.keys()].filter((path) => path.startsWith(`${directory}/`))
  }

  async function writeEntry(path, entry) {
    await onWrite(path, entry)
    entries.set(path, entry)
  }

  async function createDirectory(path) {
    if (findEntry(path)) {
      requireEntry(path, 'directory')
      return
    }
    if (getParentPath(path)) await createDirectory(getParentPath(path))
    await writeEntry(path, createEntry('directory'))
  }

  async function readBytes(path) {
    return concatBytes(...requireEntry(path, 'file').chunks)
  }

  async function writeBytes(path, bytes) {
    if (findEntry(path)?.type === 'directory') throw new Error(`EISDIR: "${path}" is a directory`)
    requireEntry(getParentPath(path), 'directory')
    await writeEntry(path, createEntry('file', [new Uint8Array(bytes)]))
  }

  return {
    ...appDirectories,
    createDirectory,
    readBytes,
    writeBytes,
    writeText: async (path, text) => writeBytes(path, utf8ToBytes(text)),
    exists: async (path) => Boolean(findEntry(path)),

    async appendText(path, text) {
      const { chunks } = requireEntry(path, 'file')
      await writeEntry(path, createEntry('file', [...chunks, utf8ToBytes(text)]))
    },

    async copyFile(sourcePath, targetPath) {
      if (findEntry(targetPath)) throw new Error(`EEXIST: targetPath "${targetPath}" exists`)
      await writeBytes(targetPath, await readBytes(sourcePath))
    },

    async remove(path) {
      if (!findEntry(path)) return
      for (const removedPath of [...listDescendantPaths(path), path]) {
        entries.delete(removedPath)
        await onRemove?.(removedPath)
      }
    },

    async listDirectory(directory) {
      requireEntry(directory, 'directory')
      return [...entries]
        .filter(([path]) => getParentPath(path) === directory)
        .map(([path, { chunks, modifiedAtMs }]) => ({
          name: getBaseName(path),
          byteCount: sumBy(chunks, 'length'),
          modifiedAtMs,
        }))
    },

    /** The sorted absolute paths of the files at any depth under `directory`. */
    listFilePaths(directory) {
      return listDescendantPaths(directory)
        .filter((path) => entries.get(path).type === 'file')
        .sort()
    },
  }
}
