import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT } from './limits'

/**
 * Returns `applyTotalLimits(result, file)`, which replaces the result of a file by a refusal if it
 * takes the import over a limit. Many files then retain no more heap than one at the limit.
 */
export function createTotalLimiter() {
  let totalRowCount = 0
  let totalByteCount = 0

  return function applyTotalLimits(result, file) {
    const { kind, flights = [], segments = [], errors = [] } = result
    const unreadableLines = errors.filter(({ cause }) => cause !== 'textTooLong')
    const rowCount = flights.length + segments.length + unreadableLines.length
    // The result of a sheet retains its text. That of a radio log retains only timestamps.
    const byteCount = kind === 'radioLog' || rowCount === 0 ? 0 : file.bytes.length

    if (totalRowCount + rowCount > MAX_IMPORT_ROW_COUNT) return { kind, cause: 'tooManyRows' }
    if (totalByteCount + byteCount > MAX_IMPORT_FILE_BYTES) return { kind, cause: 'sheetsTooLarge' }
    totalRowCount += rowCount
    totalByteCount += byteCount
    return result
  }
}
