import sumBy from 'lodash/sumBy'

import { decodeFile } from './decodeFile'
import { detectLayout } from './layout'
import { createRadioFlights } from './radioFlights'
import { isRadioLog, readRadioLog } from './radioLog'
import { readSheet } from './sheet'
import { createTotalLimiter } from './totalLimiter'

export { assignField, IMPORT_FIELDS } from './columns'
export { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT, MAX_IMPORT_TOTAL_BYTES } from './limits'

const CAUSE_BY_OPTION = {
  fields: 'unconfirmedColumns',
  dateOrder: 'ambiguousDateOrder',
  durationUnit: 'ambiguousDurationUnit',
  durationFormat: 'ambiguousDurationFormat',
  aircraftName: 'missingAircraft',
}

/** The error causes that stand for an open question. */
export const QUESTION_CAUSES = Object.values(CAUSE_BY_OPTION)

/**
 * @typedef {object} FileOptions The pilot's corrections for one file.
 * @property {(?string)[]} [fields] One of IMPORT_FIELDS, or null, per column. Several columns can
 *   be `battery`, `conditions` or `notes`; so can `duration`, if each header names a unit. Of
 *   the other fields the first filled cell counts.
 * @property {'dayFirst' | 'monthFirst' | 'yearFirst'} [dateOrder]
 * @property {'seconds' | 'minutes' | 'hours' | 'days'} [durationUnit] For plain numbers.
 * @property {'minutesSeconds' | 'hoursMinutes'} [durationFormat] For values such as `1:05`.
 * @property {string} [aircraftName] For a radio log, and for the rows of a sheet that name none.
 */

/**
 * @typedef {object} ImportedFlight
 * @property {?string} id Null unless the file has a valid record id. Ids can repeat.
 * @property {?string} aircraftName Null while the file's `aircraftName` question is open.
 * @property {?string} aircraftType
 * @property {string} startedAt A timestamp. A date without a time starts at 12:00.
 * @property {boolean} hasUtcOffset False if the offset of `startedAt` is the device's.
 * @property {number} durationSec
 * @property {string[]} batteryLabels Zero, one or two labels.
 * @property {string} batteryText The unsplit text. Look it up first: a label can contain " + ".
 * @property {string} site
 * @property {string} conditions
 * @property {string} notes
 * @property {?('shortLog' | 'unsetClock' | 'openQuestion')} uncheckedReason `openQuestion` marks a
 *   preview that follows a question's suggestion. It must not be saved.
 * @property {string} file
 * @property {number} fileIndex
 * @property {number} line The first line of the row, from 1.
 */

/**
 * @typedef {object} ImportError
 * @property {string} file
 * @property {number} fileIndex
 * @property {?number} line Null if the error concerns the whole file.
 * @property {string} cause One of the codes in docs/csv.md.
 * @property {?string} value The offending text.
 * @property {string} [field] For `textTooLong`, whose `value` is the whole text.
 * @property {number} [maxLength] For `textTooLong`.
 */

/**
 * @typedef {object} Question What a file cannot settle. It is in `errors` too, until answered.
 * @property {keyof FileOptions} option The option that answers it.
 * @property {number} line The line of the example.
 * @property {string} value An example from the file. For `aircraftName`, the file's name.
 * @property {string[]} choices Empty for `fields` and `aircraftName`.
 * @property {*} suggestion The answer that the previewed flights assume. Null for `aircraftName`.
 */

/** @typedef {{ header: string, sampleValues: string[], field: ?string }} Column */

/**
 * @typedef {object} FileSummary
 * @property {string} name
 * @property {'wingtally' | 'sheet' | 'radioLog' | 'unsupported'} kind
 * @property {Column[]} columns Empty for a radio log. Headers are empty if the file has none.
 * @property {Question[]} questions
 * @property {number[]} skippedLines Title, comment and totals rows of a sheet.
 */

/**
 * Reads spreadsheets and radio logs. No content makes it throw.
 *
 * @param {{ name: string, bytes: Uint8Array, refusalCause?: string }[]} files `refusalCause` is the
 *   error cause of a file that the caller did not read.
 * @param {{ files?: Object<number, FileOptions> }} [options] Keyed by the index in `files`, because
 *   names can repeat.
 * @returns {{ flights: ImportedFlight[], errors: ImportError[], files: FileSummary[] }} The flights
 *   of sheets in row order, then those of radio logs by time. Errors by file and line.
 */
export function parseFlightFiles(files, options) {
  const steps = parseFlightFilesInSteps(files, options)
  let step = steps.next()
  while (!step.done) step = steps.next()
  return step.value
}

/**
 * `parseFlightFiles` as a generator: yields the progress from 0 to 1 after each file and every
 * few hundred rows, and returns the result. A caller cancels by no longer calling `next`.
 */
export function* parseFlightFilesInSteps(files, options) {
  const totalByteCount = Math.max(1, sumBy(files, 'bytes.length'))
  const applyTotalLimits = createTotalLimiter()
  const results = []
  let completedByteCount = 0
  for (const [fileIndex, file] of files.entries()) {
    const source = { file: file.name, fileIndex }
    const steps = readFile(file, source, options?.files?.[fileIndex] ?? {})
    let step = steps.next()
    while (!step.done) {
      yield (completedByteCount + step.value * file.bytes.length) / totalByteCount
      step = steps.next()
    }
    results.push(completeResult(applyTotalLimits(step.value, file), source))
    completedByteCount += file.bytes.length
    yield completedByteCount / totalByteCount
  }

  const errors = results.flatMap((result) => result.errors)
  const segments = results.flatMap((result) => result.segments)
  const radioFlights = createRadioFlights(segments, errors)
  return {
    flights: results.flatMap((result) => result.flights).concat(radioFlights),
    errors: errors.sort((a, b) => a.fileIndex - b.fileIndex || a.line - b.line),
    files: results.map((result) => result.summary),
  }
}

function* readFile(file, source, answers) {
  const { text, cause } = decodeFile(file)
  if (cause) return { kind: 'unsupported', cause }
  yield 0
  const layout = detectLayout(text)
  const readText = isRadioLog(layout) ? readRadioLog : readSheet
  return yield* readText(text, layout, source, answers)
}

/** Adds what all kinds of file share: the aircraft question, and an error for each question. */
function completeResult(result, source) {
  const { kind, columns = [], skippedLines = [], flights = [], segments = [] } = result
  const { questions = [], errors = [] } = result
  const unnamedFlight = flights.concat(segments).find(({ aircraftName }) => !aircraftName)
  if (unnamedFlight) {
    const { line } = unnamedFlight
    questions.push({
      option: 'aircraftName',
      line,
      value: source.file,
      choices: [],
      suggestion: null,
    })
  }
  for (const { option, line, value } of questions) {
    errors.push({ ...source, line, cause: CAUSE_BY_OPTION[option], value })
  }
  if (flights.length + segments.length + errors.length === 0) {
    errors.push({ ...source, line: null, cause: result.cause ?? 'noFlights', value: null })
  }
  const summary = { name: source.file, kind, columns, questions, skippedLines }
  return { summary, flights, segments, errors }
}
