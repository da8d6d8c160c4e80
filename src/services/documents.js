import { Platform } from 'react-native'

import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker'

import { formatFileUrl, parseFileUrl } from './fileUrl'

// Callers validate the content.
const DOCUMENT_TYPES = {
  // Any file, so that TSV can be picked and a workbook gets the advice to save it as CSV.
  csv: [types.allFiles],
  // Android's document providers label the same file inconsistently.
  zip: Platform.select({
    ios: [types.zip],
    android: [types.zip, 'application/x-zip-compressed', 'application/octet-stream'],
  }),
}

/** @returns {import('../ServicesContext').DocumentPicker} */
export function createDocumentPicker(files) {
  async function copyDocument(picked, targetPath) {
    // `picked.name` comes from another app, so it is never part of a path.
    const [copy] = await keepLocalCopy({
      files: [{ uri: picked.uri, fileName: 'document' }],
      destination: 'cachesDirectory',
    })

    if (copy.status === 'error') {
      // Android reports an empty file as a failed copy.
      if (picked.byteCount === 0) return files.writeText(targetPath, '')
      throw new Error(`Copying ${picked.name} failed: ${copy.copyError}`)
    }

    const copyPath = parseFileUrl(copy.localUri)
    try {
      await files.copyFile(copyPath, targetPath)
    } finally {
      // `keepLocalCopy` creates a directory for each call.
      await files.remove(copyPath.slice(0, copyPath.lastIndexOf('/')))
    }
  }

  return { pickDocuments, copyDocument }
}

/** @type {import('../ServicesContext').Sharing['saveFile']} */
export async function saveFile({ path, mimeType }) {
  try {
    const [result] = await saveDocuments({
      sourceUris: [formatFileUrl(path)],
      fileName: getBaseName(path),
      mimeType,
      copy: true,
    })
    if (result.error) throw new Error(`Saving ${path} failed: ${result.error}`)
    return 'completed'
  } catch (error) {
    if (isCancellation(error)) return 'cancelled'
    throw error
  }
}

async function pickDocuments(kind) {
  try {
    const results = await pick({ type: DOCUMENT_TYPES[kind], allowMultiSelection: kind === 'csv' })
    return results.map(({ uri, name, size }) => ({
      uri,
      name: name ?? getBaseName(uri),
      byteCount: size ?? null,
    }))
  } catch (error) {
    if (isCancellation(error)) return []
    throw error
  }
}

function isCancellation(error) {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED
}

function getBaseName(path) {
  return path.split('/').at(-1)
}
