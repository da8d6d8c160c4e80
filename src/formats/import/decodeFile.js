import { legacyHookDecode } from '@exodus/bytes/encoding.js'
import chardet from 'chardet'

import { MAX_IMPORT_FILE_BYTES } from './limits'

const SAMPLE_LENGTH = 4096
const SAMPLE_CONTEXT_LENGTH = 128
const MAX_CONTROL_CHARACTER_RATIO = 0.05
const ZIP_SIGNATURE = 'PK\x03\x04'
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0'
const PDF_SIGNATURE = '%PDF'
const CAUSE_BY_EXTENSION = new Map([
  ['xlsx', 'xlsxFile'],
  ['xlsm', 'xlsxFile'],
  ['xls', 'xlsFile'],
  ['ods', 'odsFile'],
  ['numbers', 'numbersFile'],
  ['pdf', 'pdfFile'],
  ['zip', 'zipFile'],
])

/** @returns {{ text: string } | { cause: string }} The text, or why the file is refused. */
export function decodeFile({ name, bytes, refusalCause }) {
  if (refusalCause) return { cause: refusalCause }
  if (bytes.length > MAX_IMPORT_FILE_BYTES) return { cause: 'fileTooLarge' }

  // The extension alone refuses nothing: some tools name their tab-separated text ".xls".
  const extensionCause = CAUSE_BY_EXTENSION.get(name.split('.').pop().toLowerCase())
  const signature = String.fromCharCode(...bytes.subarray(0, 4))
  if (signature === ZIP_SIGNATURE) return { cause: extensionCause ?? 'zipFile' }
  if (signature === COMPOUND_FILE_SIGNATURE) return { cause: extensionCause ?? 'binaryFile' }
  if (signature === PDF_SIGNATURE) return { cause: 'pdfFile' }

  const text = decodeText(bytes)
  if (text === null || isBinary(text)) return { cause: extensionCause ?? 'binaryFile' }
  return /\S/.test(text) ? { text } : { cause: 'emptyFile' }
}

function decodeText(bytes) {
  try {
    return legacyHookDecode(bytes, chardet.detect(sampleBytes(bytes)))
  } catch {
    // For binary data chardet can name an encoding that the decoder rejects, such as UTF-32.
    return null
  }
}

/**
 * The start of the file and the text around its non-ASCII bytes. chardet gets only this, because
 * without a JIT it takes several seconds per megabyte.
 */
function sampleBytes(bytes) {
  const sample = []
  let endIndex = 2 * SAMPLE_CONTEXT_LENGTH
  for (let index = 0; index < bytes.length; index += 1) {
    if (bytes[index + SAMPLE_CONTEXT_LENGTH] > 0x7f) endIndex = index + 2 * SAMPLE_CONTEXT_LENGTH
    if (index >= endIndex) continue
    sample.push(bytes[index])
    if (sample.length === SAMPLE_LENGTH) break
  }
  return Uint8Array.from(sample)
}

function isBinary(text) {
  // A radio that loses power can leave NUL characters after the last line of a log.
  const characters = [...text.slice(0, SAMPLE_LENGTH).replace(/([^\0])\0+$/, '$1')]
  const controlCharacters = characters.filter((character) => character < ' ' && character.trim())
  return controlCharacters.length > characters.length * MAX_CONTROL_CHARACTER_RATIO
}
