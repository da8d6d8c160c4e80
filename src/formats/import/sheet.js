import sumBy from 'lodash/sumBy'

import { CSV_COLUMNS } from '../csv'

import { resolveColumns } from './columns'
import { resolveDateOrder } from './dateOrder'
import { parseDate } from './dates'
import { parseDuration } from './durations'
import { resolveDurationUnits } from './durationUnits'
import { isUtcHeader, splitWords } from './headers'
import { isDataRow } from './layout'
import { MAX_IMPORT_ROW_COUNT, ROWS_PER_STEP } from './limits'
import { readRows } from './rows'
import { hasDecimalDurations, readFlightValues } from './sheetFlights'
import { createFieldReader, readRecord } from './sheetRecords'
import { createFlight } from './textFields'
import { UTC_OFFSET } from './times'

// The export's other column names are common in pilots' own sheets.
const DISTINCT_EXPORT_COLUMNS = CSV_COLUMNS.filter((name) => name.includes('_'))
const MIN_DISTINCT_EXPORT_COLUMN_COUNT = 3

/**
 * Reads a spreadsheet in two passes, because the date order and the duration unit depend on all
 * rows. Yields the completed fraction of the file.
 *
 * @param {import('./layout').Layout} layout
 * @param {{ file: string, fileIndex: number }} source
 * @param {import('./index').FileOptions} answers
 */
export function* readSheet(text, layout, source, answers) {
  const { columns, question: fieldsQuestion } = resolveColumns(layout, answers.fields)
  const isOwnExport = hasExportHeader(columns)
  const kind = isOwnExport ? 'wingtally' : 'sheet'
  const missingColumnCause = findMissingColumn(columns)
  if (missingColumnCause) return { kind, columns, cause: missingColumnCause }

  const getText = createFieldReader(columns, isOwnExport)
  const rows = yield* readRecords(text, layout, getText, isOwnExport)
  if (!rows) return { kind, columns, cause: 'tooManyRows' }
  const { records, rejectedRows, skippedLines } = rows

  const { conventions, questions } = resolveConventions(records, columns, answers, fieldsQuestion)
  const flights = []
  const errors = []
  const recordCount = records.length
  // Taking each record off the array frees its cells while the flights accumulate.
  records.reverse()
  while (records.length > 0) {
    if (records.length % ROWS_PER_STEP === 0) yield 1 - records.length / recordCount / 2
    const record = records.pop()
    const values = readFlightValues(record, conventions, getText)
    if (values.cause) errors.push({ ...source, line: record.line, ...values })
    else flights.push(createFlight(values, source, errors))
  }

  const isTotal = createTotalMatcher(flights, conventions)
  for (const { line, cause, value, durationText } of rejectedRows) {
    if (cause === 'missingDate' && isTotal(durationText)) skippedLines.push(line)
    else errors.push({ ...source, line, cause, value })
  }
  return { kind, columns, questions, skippedLines, flights, errors }
}

function hasExportHeader(columns) {
  const matches = columns.filter(({ header }) =>
    DISTINCT_EXPORT_COLUMNS.includes(splitWords(header).join('_')),
  )
  return matches.length >= MIN_DISTINCT_EXPORT_COLUMN_COUNT
}

function findMissingColumn(columns) {
  const fields = columns.map(({ field }) => field)
  if (fields.length === 0) return 'noTable'
  if (!fields.includes('date')) return 'missingDateColumn'
  const hasDuration = fields.includes('duration') || fields.includes('landingTime')
  return hasDuration ? null : 'missingDurationColumn'
}

/** Returns null if the text has more than MAX_IMPORT_ROW_COUNT rows. */
function* readRecords(text, layout, getText, isOwnExport) {
  // The export's quotes are always balanced, and its notes can hold any text, even a row.
  const isCompleteRow = (cells) =>
    !isOwnExport &&
    cells.length >= layout.columnCount &&
    parseDate(getText(cells, 'date')) !== null &&
    isDataRow(cells)
  const records = []
  const rejectedRows = []
  const skippedLines = []
  let rowCount = 0

  for (const row of readRows(text, layout.separator, isCompleteRow)) {
    const { line, cells } = row
    if (line === layout.headerRow?.line) continue
    rowCount += 1
    if (rowCount > MAX_IMPORT_ROW_COUNT) return null
    if (rowCount % ROWS_PER_STEP === 0) yield row.startIndex / text.length / 2

    const record = readRecord(row, layout, getText)
    if (!record) skippedLines.push(line)
    else if (!record.cause) records.push(record)
    else rejectedRows.push({ line, durationText: getText(cells, 'duration'), ...record })
  }
  return { records, rejectedRows, skippedLines }
}

function resolveConventions(records, columns, answers, fieldsQuestion) {
  const getHeader = (field) => columns.find((column) => column.field === field)?.header ?? ''
  const dateOrder = resolveDateOrder(records, answers.dateOrder)
  const units = resolveDurationUnits(records, getHeader('duration'), answers)
  const questions = [fieldsQuestion, dateOrder.question, ...units.questions].filter(Boolean)
  const conventions = {
    dateOrder: dateOrder.value,
    secondsByForm: units.secondsByForm,
    hasDecimals: hasDecimalDurations(records),
    utcOffset: isUtcHeader(getHeader('startTime') || getHeader('date')) ? UTC_OFFSET : null,
    aircraftName: answers.aircraftName?.trim(),
    hasOpenQuestion: questions.length > 0,
  }
  return { conventions, questions }
}

/** A totals row without a label is recognized by its duration: the sum of all flights. */
function createTotalMatcher(flights, { secondsByForm }) {
  const totalSec = sumBy(flights, 'durationSec')
  const maxRoundingErrorSec = flights.length / 2
  return function isTotal(durationText) {
    const duration = parseDuration(durationText)
    if (!duration || flights.length < 2) return false
    return Math.abs(duration.value * secondsByForm[duration.form] - totalSec) <= maxRoundingErrorSec
  }
}
