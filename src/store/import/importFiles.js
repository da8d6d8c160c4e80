import sumBy from 'lodash/sumBy'

import { AppError } from '../../domain/AppError'
import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_TOTAL_BYTES } from '../../formats/import'
import { runInTemporaryDirectory } from '../temporaryFiles'

/**
 * Reads picked documents into the `files` of `createImportReview`. A document that is empty, too
 * large or unreadable gets a `refusalCause`, so that the others can still be imported.
 *
 * @throws {AppError} `selectionTooLarge`
 */
export async function readImportFiles({ services }, { documents, onProgress }) {
  const acceptedDocuments = documents.filter(({ byteCount }) => !getSizeRefusal(byteCount))
  assertTotalSize(sumBy(acceptedDocuments, ({ byteCount }) => byteCount ?? 0))

  const files = []
  let totalByteCount = 0
  for (const pickedDocument of documents) {
    const { bytes = new Uint8Array(0), refusalCause } = await readDocument(
      services,
      pickedDocument,
      totalByteCount,
    )
    files.push({ name: pickedDocument.name, bytes, refusalCause })
    totalByteCount += bytes.length
    onProgress?.(files.length / documents.length)
  }
  return files
}

function getSizeRefusal(byteCount) {
  if (byteCount === 0) return { refusalCause: 'emptyFile' }
  return byteCount > MAX_IMPORT_FILE_BYTES ? { refusalCause: 'fileTooLarge' } : null
}

function assertTotalSize(totalByteCount) {
  if (totalByteCount <= MAX_IMPORT_TOTAL_BYTES) return
  const message = `totalByteCount ${totalByteCount} exceeds ${MAX_IMPORT_TOTAL_BYTES}`
  throw new AppError('selectionTooLarge', message)
}

async function readDocument({ documentPicker, files }, pickedDocument, previousByteCount) {
  // The size of the copy is checked too, because a picker can report no size or a wrong one.
  async function readCopy(directory) {
    const path = `${directory}/document`
    await documentPicker.copyDocument(pickedDocument, path)
    const [{ byteCount }] = await files.listDirectory(directory)
    const refusal = getSizeRefusal(byteCount)
    if (refusal) return refusal
    assertTotalSize(previousByteCount + byteCount)
    return { bytes: await files.readBytes(path) }
  }

  try {
    return (
      getSizeRefusal(pickedDocument.byteCount) ?? (await runInTemporaryDirectory(files, readCopy))
    )
  } catch (error) {
    if (error instanceof AppError) throw error
    return { refusalCause: 'unreadableFile' }
  }
}
