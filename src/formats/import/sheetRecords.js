import { BATTERY_LABEL_SEPARATOR } from '../../domain/flights'
import { foldText } from '../../utils/text'
import { unescapeFormula } from '../csv'

import { IMPORT_FIELDS } from './columns'
import { parseDate, parseTimeCell } from './dates'
import { parseDuration } from './durations'
import { getHeaderUnits, matchHeader } from './headers'
import { isDataRow } from './layout'

const COMMENT_PATTERN = /^(#|\/\/)/
// "#12" is a flight or battery number.
const COMMENTED_DATA_PATTERN = /^(#|\/\/)\s+\D/
const TOTALS_PATTERN =
  /\b((sub|sous-)?tota(l|ls|le|ux)|sum|somme|cumul|average|moyenne|(ins)?gesamt\w*|\w*summen?|durchschnitt)\b/
const DATA_PREFIX_PATTERN = /^(\d+[-/.]\d+[-/.]|[\da-f]{8}-)|\d.*[,;\t|].*[,;\t|]/
const DATE_FORMAT_PATTERN = /yy|jj/i
const PLACEHOLDER_PATTERN = /^([-–—?/]+|n\/?a)$/i
const CELL_SEPARATOR_BY_FIELD = { battery: BATTERY_LABEL_SEPARATOR, conditions: ', ', notes: '\n' }
const MAX_TITLE_LENGTH = 500

/**
 * @typedef {object} SheetRecord A row whose date order and duration unit are not yet applied.
 * @property {number} line
 * @property {string[]} cells
 * @property {string} dateText
 * @property {import('./dates').ParsedDate} date
 * @property {?import('./times').ClockTime} startTime
 * @property {?import('./times').ClockTime} landingTime
 * @property {string} durationText
 * @property {?import('./durations').ParsedDuration} duration
 */

/** Returns `getText(cells, field)`, which is the empty string for a field without a column. */
export function createFieldReader(columns, isOwnExport) {
  const indexesByField = Object.fromEntries(IMPORT_FIELDS.map((field) => [field, []]))
  columns.forEach(({ field }, index) => indexesByField[field]?.push(index))
  const units = columns.map(({ header }) => getHeaderUnits(header)[0])
  const isDurationSplit = indexesByField.duration.every((index) => units[index])

  function joinCells(cells, field) {
    const indexes = indexesByField[field].filter((index) => cells[index])
    if (field === 'duration' && isDurationSplit) {
      return indexes.map((index) => `${cells[index]} ${units[index]}`).join(' ')
    }
    const texts = indexes.map((index) => cells[index])
    return field in CELL_SEPARATOR_BY_FIELD ? texts.join(CELL_SEPARATOR_BY_FIELD[field]) : texts[0]
  }

  return function getText(cells, field) {
    const indexes = indexesByField[field]
    if (indexes.length === 0) return ''
    const text = (indexes.length === 1 ? cells[indexes[0]] : joinCells(cells, field)) ?? ''
    if (isOwnExport) return unescapeFormula(text)
    // Fixed-width exports pad with NUL, at which SQLite's text functions stop.
    return text.includes('\0') ? text.replaceAll('\0', '').trim() : text
  }
}

/**
 * @returns {SheetRecord | { cause: string, value: string } | null} Null for a title, comment,
 *   repeated header or totals row.
 */
export function readRecord({ line, cells, isTooLong }, layout, getText) {
  const { headerRow, columnCount, separator } = layout
  if (isTooLong) return { cause: 'lineTooLong', value: cells.join(separator) }
  if (headerRow && line < headerRow.line && !isDataRow(cells)) return null
  if (COMMENTED_DATA_PATTERN.test(cells[0])) return null

  const dateText = getText(cells, 'date')
  const date = parseDate(dateText)
  if (!date) {
    if (isAnnotationRow(cells, dateText, headerRow)) return null
    if (dateText) return { cause: 'invalidDate', value: dateText }
    return { cause: 'missingDate', value: cells.join(separator) }
  }
  // An unquoted separator shifts the cells after it, so none of them can be trusted.
  if (headerRow && cells.length > columnCount && cells.slice(columnCount).some(Boolean)) {
    return { cause: 'extraCells', value: cells.join(separator) }
  }

  const startText = dropPlaceholder(getText(cells, 'startTime'))
  const startTime = startText ? parseTimeCell(startText) : date.time
  if (startText && !startTime) return { cause: 'invalidTime', value: startText }

  const durationText = dropPlaceholder(getText(cells, 'duration'))
  const duration = durationText ? parseDuration(durationText) : null
  if (durationText && !duration) return { cause: 'invalidDuration', value: durationText }

  const landingText = dropPlaceholder(getText(cells, 'landingTime'))
  const landingTime = landingText ? parseTimeCell(landingText) : null
  if (!duration && landingText && !landingTime) return { cause: 'invalidTime', value: landingText }
  if (!duration && !(startTime && landingTime)) {
    return { cause: 'missingDuration', value: cells.join(separator) }
  }
  return { line, cells, dateText, date, startTime, landingTime, durationText, duration }
}

function dropPlaceholder(text) {
  return text && PLACEHOLDER_PATTERN.test(text) ? '' : text
}

/** Tells rows that were never flights from flights with an unreadable date. */
function isAnnotationRow(cells, dateText, headerRow) {
  const texts = cells.filter(Boolean)
  const firstText = texts[0].slice(0, MAX_TITLE_LENGTH)
  const hasNumericDate = /^\d+[-/.]\d/.test(dateText)
  if (hasNumericDate && texts.length > 1) return false
  if (COMMENT_PATTERN.test(firstText) && !/^#\d+$/.test(firstText)) return true
  if (TOTALS_PATTERN.test(foldText(firstText))) return true
  if (texts.length === 1) {
    const isYear = firstText === cells[0] && /^\d{4}$/.test(firstText)
    return isYear || !(DATA_PREFIX_PATTERN.test(firstText) || parseDuration(firstText))
  }
  const isRepeatedHeader = cells.every((cell, index) => cell === headerRow?.cells[index])
  const isLabel = dateText === '' || matchHeader(dateText) || DATE_FORMAT_PATTERN.test(dateText)
  return isRepeatedHeader || (isLabel && !texts.some((text) => /\d/.test(text)))
}
