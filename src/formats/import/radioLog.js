import memoize from 'lodash/memoize'

import { getUtcMidnightMs, SECOND_MS } from '../../domain/time'

import { resolveDateOrder } from './dateOrder'
import { parseDate } from './dates'
import { matchHeader } from './headers'
import { MAX_IMPORT_ROW_COUNT, MAX_VALUE_LENGTH, ROWS_PER_STEP } from './limits'
import { findLineEnd, splitLine } from './rows'

/** A longer pause between two rows, or between two files, starts a new flight. */
const MAX_LOG_GAP_MS = 60 * SECOND_MS

// The longest logging interval that EdgeTX offers is 25.5 s.
const MAX_LOG_INTERVAL_MS = 26 * SECOND_MS
const FILE_NAME_PATTERN = /^(.+)-\d{4}-\d\d-\d\d(?:-\d{6}|-\d\d-\d\d-\d\d)?(?:\.[a-z]+)?$/i
const LOG_TIME_PATTERN = /^([01]?\d|2[0-3]):([0-5]\d):([0-5]\d)(?:[.,](\d+))?$/
const SENSOR_HEADER_PATTERN = /^(txbat|rxba?t|rssi|1rss|lsw$|thr$)/i

/**
 * @typedef {object} LogSegment Rows of one file without a gap. Times are the radio's clock, counted
 *   as if it were UTC.
 * @property {{ file: string, fileIndex: number }} source
 * @property {number} line
 * @property {?string} aircraftName
 * @property {number} startMs
 * @property {number} endMs
 * @property {boolean} hasOpenQuestion
 */

/** Tells a telemetry log from a pilot's sheet, which can also start with "Date,Time". */
export function isRadioLog({ headerRow, sampleRows }) {
  const headers = headerRow?.cells ?? []
  const fields = headers.map((header) => matchHeader(header)?.field)
  if (fields.includes('aircraft')) return false

  const times = sampleRows.map(({ cells }) => parseLogTime(cells[1]))
  const shortIntervals = times.slice(1).filter((timeMs, previousIndex) => {
    const intervalMs = timeMs - times[previousIndex]
    return intervalMs > 0 && intervalMs <= MAX_LOG_INTERVAL_MS
  })
  if (shortIntervals.length > times.length / 2) return true

  const hasMilliseconds = sampleRows.some(({ cells }) => LOG_TIME_PATTERN.exec(cells[1])?.[4])
  const hasSensors = headers.some((header) => SENSOR_HEADER_PATTERN.test(header))
  const hasDuration = fields.includes('duration') || fields.includes('landingTime')
  if (fields[0] !== 'date' || fields[1] !== 'time') return false
  return hasDuration ? hasMilliseconds && hasSensors : hasMilliseconds || hasSensors
}

/** Splits a log into LogSegments by fields 0 and 1. Yields the completed fraction of the file. */
export function* readRadioLog(text, layout, source, answers) {
  const { value: dateOrder, question } = resolveLogDateOrder(layout, answers.dateOrder)
  const aircraftName = answers.aircraftName?.trim() || getModelName(source.file)
  const hasOpenQuestion = Boolean(question)
  const getMidnightMs = memoize((dateText) => {
    const date = parseDate(dateText)?.[dateOrder]
    return date ? getUtcMidnightMs(date) : NaN
  })
  const segments = []
  const errors = []
  let segment = null

  for (let line = 1, startIndex = 0; startIndex < text.length; line += 1) {
    if (line % ROWS_PER_STEP === 0) yield startIndex / text.length
    if (segments.length + errors.length > MAX_IMPORT_ROW_COUNT) {
      return { kind: 'radioLog', cause: 'tooManyRows' }
    }
    const { endIndex, nextIndex } = findLineEnd(text, startIndex)
    const linePrefix = text.slice(startIndex, Math.min(endIndex, startIndex + MAX_VALUE_LENGTH))
    const [dateText, timeText = ''] = splitLine(linePrefix, layout.separator, 2)
    const midnightMs = getMidnightMs(dateText)
    const clockMs = midnightMs + parseLogTime(timeText)
    startIndex = nextIndex

    if (Number.isNaN(clockMs)) {
      const isHeader = line <= layout.headerRow?.line || /^(date$|#|$)/i.test(dateText)
      const isLastLine = nextIndex === text.length
      if (isHeader || isLastLine) continue
      const [cause, value] = Number.isNaN(midnightMs)
        ? ['invalidDate', dateText]
        : ['invalidTime', timeText]
      errors.push({ ...source, line, cause, value })
    } else if (segment && isWithinLogGap(segment.endMs, clockMs)) {
      segment.endMs = clockMs
    } else {
      segment = { source, line, aircraftName, startMs: clockMs, endMs: clockMs, hasOpenQuestion }
      segments.push(segment)
    }
  }
  // A segment of 0 s is dropped before files are joined, so that it cannot move a flight's start.
  const timedSegments = segments.filter(({ startMs, endMs }) => endMs - startMs >= SECOND_MS)
  return {
    kind: 'radioLog',
    questions: question ? [question] : [],
    segments: timedSegments,
    errors,
  }
}

/** False after a gap, and when the clock jumps back. */
export function isWithinLogGap(previousMs, nextMs) {
  return nextMs >= previousMs && nextMs - previousMs <= MAX_LOG_GAP_MS
}

function getModelName(fileName) {
  const baseName = fileName.slice(fileName.lastIndexOf('/') + 1)
  return FILE_NAME_PATTERN.exec(baseName)?.[1].trim() || null
}

/** Radios write ISO dates, but a spreadsheet that saves the log again writes its own. */
function resolveLogDateOrder({ sampleRows }, answer) {
  const records = sampleRows
    .map(({ line, cells }) => ({ line, dateText: cells[0], date: parseDate(cells[0]) }))
    .filter(({ date }) => date)
  return resolveDateOrder(records, answer)
}

/** Milliseconds since midnight, or NaN. */
function parseLogTime(text) {
  const match = LOG_TIME_PATTERN.exec(text)
  if (!match) return NaN
  const seconds = match[1] * 3600 + match[2] * 60 + Number(`${match[3]}.${match[4] ?? 0}`)
  return Math.round(seconds * SECOND_MS)
}
