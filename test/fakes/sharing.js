import { getBaseName } from '../../dev/services/shared/files'

import { toText } from './files'

const PORTABLE_NAME_PATTERN = /^[\w.-]+$/

export function createFakeSharing(files) {
  const sentFiles = []
  let result = 'completed'

  async function sendFile(action, { path, mimeType }) {
    const name = getBaseName(path)
    // Android's FileProvider serves only the cache.
    if (!path.startsWith(`${files.cacheDirectory}/`)) {
      throw new Error(`path "${path}" is outside cacheDirectory`)
    }
    if (!PORTABLE_NAME_PATTERN.test(name)) {
      throw new Error(`File name "${name}" does not match ${PORTABLE_NAME_PATTERN}`)
    }
    if (result instanceof Error) throw result
    const bytes = await files.readBytes(path)
    sentFiles.push({ action, name, mimeType, bytes, text: toText(bytes) })
    return result
  }

  return {
    shareFile: (file) => sendFile('share', file),
    saveFile: (file) => sendFile('save', file),

    /** Each file that reached the share sheet or the save dialog, cancelled or not. */
    sentFiles,

    /** @param {'completed' | 'cancelled' | Error} nextResult An error makes the calls reject. */
    setResult(nextResult) {
      result = nextResult
    },
  }
}
