import { Platform } from 'react-native'

import BlobUtil from 'react-native-blob-util'
import { toByteArray } from 'react-native-quick-base64'

import { formatFileUrl } from './fileUrl'

const { fs } = BlobUtil

// `readFile` holds about five copies of the file in native memory, which exhausts Android's heap
// for a large backup. A larger file is streamed in chunks of this size.
const READ_CHUNK_BYTE_COUNT = 3 * 1024 * 1024

/** @returns {import('../ServicesContext').Files} */
export function createFiles() {
  return {
    dataDirectory: getDataDirectory(),
    cacheDirectory: fs.dirs.CacheDir,
    createDirectory,
    remove: removePath,
    exists: (path) => fs.exists(path),
    listDirectory,
    copyFile,
    writeText: async (path, text) => {
      await fs.writeFile(path, text, 'utf8')
    },
    appendText: async (path, text) => {
      await fs.appendFile(path, text, 'utf8')
    },
    readBytes,
    getFreeByteCount,
    getImageUri: async (path) => ((await fs.exists(path)) ? formatFileUrl(path) : null),
  }
}

/** Creates `dataDirectory`, excludes it from iCloud backup and resolves its path. */
export async function prepareDataDirectory() {
  const path = getDataDirectory()
  await createDirectory(path)
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(path)
  return path
}

function getDataDirectory() {
  // Not "Application Support": `excludeFromBackupKey` does not encode the space.
  return `${Platform.OS === 'ios' ? fs.dirs.LibraryDir : fs.dirs.DocumentDir}/logbook`
}

async function createDirectory(path) {
  try {
    await fs.mkdir(path)
  } catch (error) {
    if (!(await fs.isDir(path))) throw error
  }
}

async function removePath(path) {
  try {
    await fs.unlink(path)
  } catch (error) {
    if (await fs.exists(path)) throw error
  }
}

async function listDirectory(path) {
  const entries = await fs.lstat(path)
  return entries.map((entry) => ({
    name: entry.filename,
    byteCount: Number(entry.size),
    modifiedAtMs: Number(entry.lastModified),
  }))
}

async function copyFile(sourcePath, targetPath) {
  // Android would overwrite the target.
  if (await fs.exists(targetPath)) throw new Error(`targetPath ${targetPath} already exists`)
  await fs.cp(sourcePath, targetPath)
}

async function readBytes(path) {
  const { size } = await fs.stat(path)
  if (size > READ_CHUNK_BYTE_COUNT) return streamBytes(path, size)
  return toByteArray(await fs.readFile(path, 'base64'))
}

async function streamBytes(path, byteCount) {
  const bytes = new Uint8Array(byteCount)
  const stream = await fs.readStream(path, 'base64', READ_CHUNK_BYTE_COUNT)
  let offset = 0

  await new Promise((resolve, reject) => {
    stream.onData((base64) => {
      const chunk = toByteArray(base64)
      if (offset + chunk.length <= byteCount) bytes.set(chunk, offset)
      offset += chunk.length
    })
    stream.onEnd(resolve)
    stream.onError(reject)
    stream.open()
  })

  // iOS reports a failed read as the end of the stream.
  if (offset !== byteCount)
    throw new Error(`Read ${offset} bytes of ${path}, expected ${byteCount}`)
  return bytes
}

async function getFreeByteCount() {
  const usage = await fs.df()
  return Number(Platform.OS === 'ios' ? usage.free : usage.internal_free)
}
