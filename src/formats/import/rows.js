import Papa from 'papaparse'

import { MAX_ROW_LENGTH, MAX_VALUE_LENGTH } from './limits'

// Each multiline cell parses its row again, so this limit keeps the time linear.
const MAX_MULTILINE_CELL_COUNT = 8
const LINE_END_PATTERN = /\r\n?|\n/g

/** Locates the end of the line at `startIndex`. CRLF, LF and CR can be mixed in one text. */
export function findLineEnd(text, startIndex) {
  LINE_END_PATTERN.lastIndex = startIndex
  const match = LINE_END_PATTERN.exec(text)
  if (!match) return { endIndex: text.length, nextIndex: text.length }
  return { endIndex: match.index, nextIndex: match.index + match[0].length }
}

/** Splits one line at every separator. An unbalanced quote is ordinary text. */
export function splitLine(lineText, separator, maxCellCount) {
  return lineText.split(separator, maxCellCount).map((paddedCell) => {
    const cell = paddedCell.trim()
    return cell[0] === '"' ? cell.replace(/^"([^"]*)"$/, '$1').trim() : cell
  })
}

/**
 * Yields the non-empty rows as `{ line, startIndex, cells, isTooLong }`, with trimmed cells.
 * papaparse gets one row at a time: given the whole text, it reads everything after an unbalanced
 * quote as one cell, accepts one kind of line end and reports no line numbers.
 *
 * @param {(cells: string[]) => boolean} [isCompleteRow] Identifies a line that is a row of its own,
 *   even between two quotes.
 */
export function* readRows(text, separator, isCompleteRow = () => false) {
  let startIndex = 0
  let line = 1
  while (startIndex < text.length) {
    const { endIndex, nextIndex } = findLineEnd(text, startIndex)
    const isTooLong = endIndex - startIndex > MAX_ROW_LENGTH
    const lineText = text.slice(startIndex, isTooLong ? startIndex + MAX_VALUE_LENGTH : endIndex)
    const quotedRow = lineText.includes('"')
      ? readQuotedRow(text, startIndex, separator, isCompleteRow)
      : null
    const cells = quotedRow?.cells ?? splitLine(lineText, separator)
    if (isTooLong || cells.some(Boolean)) yield { line, startIndex, cells, isTooLong }
    startIndex = quotedRow?.nextIndex ?? nextIndex
    line += quotedRow?.lineCount ?? 1
  }
}

/** Reads the RFC 4180 record at `startIndex`. Returns null if its quotes are malformed. */
function readQuotedRow(text, startIndex, separator, isCompleteRow) {
  let lineIndex = startIndex
  let lineCount = 0
  let multilineCellCount = 0
  while (lineIndex < text.length && multilineCellCount <= MAX_MULTILINE_CELL_COUNT) {
    const { endIndex, nextIndex } = findLineEnd(text, lineIndex)
    if (endIndex - startIndex > MAX_ROW_LENGTH) return null
    const lineText = text.slice(lineIndex, endIndex)
    lineIndex = nextIndex
    lineCount += 1
    if (lineCount > 1) {
      if (isCompleteRow(splitLine(lineText, separator))) return null
      const hasClosingQuote = lineText.replace(/""/g, '').includes('"')
      if (!hasClosingQuote) continue
    }

    const rowText = removeQuotePadding(text.slice(startIndex, endIndex), separator)
    const { data, errors } = Papa.parse(rowText, { delimiter: separator, newline: '\n' })
    if (errors.length === 0) {
      return { cells: data[0].map((cell) => cell.trim()), nextIndex, lineCount }
    }
    if (errors[0].code !== 'MissingQuotes') return null
    multilineCellCount += 1
  }
  return null
}

/** papaparse accepts no space before an opening quote, or after the row's last closing quote. */
function removeQuotePadding(rowText, separator) {
  const trimmedText = rowText.endsWith(' ') ? rowText.trimEnd() : rowText
  if (!trimmedText.includes(' "')) return trimmedText
  const quotedCellPattern = new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*"?)`, 'g')
  return trimmedText.replace(quotedCellPattern, '$1$2')
}
