import maxBy from 'lodash/maxBy'

import { parseDate } from './dates'
import { parseDuration } from './durations'
import { matchHeader } from './headers'
import { readRows } from './rows'
import { parseTime } from './times'

const SEPARATORS = [',', ';', '\t', '|']
const SEPARATOR_LINE_PATTERN = /^"?sep=([^\w"\\\]^\r\n])/i
const SAMPLE_LENGTH = 200000
const SAMPLE_ROW_COUNT = 50
const MAX_COLUMN_COUNT = 256
const MIN_HEADER_FIELD_COUNT = 2

/**
 * @typedef {object} Layout
 * @property {string} separator
 * @property {?{ line: number, cells: string[] }} headerRow
 * @property {{ line: number, cells: string[] }[]} sampleRows The first rows of data.
 * @property {number} columnCount
 */

/** Finds the separator and the header from the start of the text. @returns {Layout} */
export function detectLayout(text) {
  const sampleText = text.slice(0, SAMPLE_LENGTH)
  const declaredSeparator = SEPARATOR_LINE_PATTERN.exec(sampleText)?.[1]
  const separators = declaredSeparator ? [declaredSeparator] : SEPARATORS
  // papaparse's own guess counts cells, which titles and decimal commas mislead.
  return maxBy(
    separators.map((separator) => readLayout(sampleText, separator)),
    'score',
  )
}

/** True if the cells hold a date and, beside it, a time, a duration or another date. */
export function isDataRow(cells) {
  const dateIndex = cells.findIndex(parseDate)
  const isTimeValue = (cell) => parseDuration(cell) ?? parseTime(cell) ?? parseDate(cell)
  return dateIndex !== -1 && cells.some((cell, index) => index !== dateIndex && isTimeValue(cell))
}

function readLayout(text, separator) {
  const rows = []
  for (const { line, cells } of readRows(text, separator)) {
    if (cells.length > 1) rows.push({ line, cells: cells.slice(0, MAX_COLUMN_COUNT) })
    if (rows.length === SAMPLE_ROW_COUNT || line > SAMPLE_ROW_COUNT * 4) break
  }

  const dataRows = rows.filter(({ cells }) => isDataRow(cells))
  const textRows = rows.filter((row) => !dataRows.includes(row))
  const headerRow = findKnownHeader(textRows) ?? findUnknownHeader(textRows, dataRows[0])
  const sampleRows =
    dataRows.length > 0 ? dataRows : rows.filter(({ line }) => line > (headerRow?.line ?? 0))
  const widthRows = headerRow ? [headerRow] : sampleRows
  return {
    separator,
    headerRow,
    sampleRows,
    columnCount: Math.max(0, ...widthRows.map(({ cells }) => cells.length)),
    score: dataRows.length + (headerRow ? countFields(headerRow) : 0) + Math.sign(rows.length),
  }
}

function countFields({ cells }) {
  return new Set(cells.map((cell) => matchHeader(cell)?.field).filter(Boolean)).size
}

function findKnownHeader(textRows) {
  const row = maxBy(textRows, countFields)
  return row && countFields(row) >= MIN_HEADER_FIELD_COUNT ? row : null
}

/** A header in other words is the last row above the data that is as wide and has no numbers. */
function findUnknownHeader(textRows, firstDataRow) {
  if (!firstDataRow) return null
  const row = textRows.filter(({ line }) => line < firstDataRow.line).pop()
  if (!row || row.cells.some((cell) => /^\d/.test(cell))) return null
  return row.cells.filter(Boolean).length >= firstDataRow.cells.filter(Boolean).length ? row : null
}
