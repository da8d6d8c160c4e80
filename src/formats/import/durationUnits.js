import { SECONDS_PER_UNIT } from './durations'
import { getHeaderUnits } from './headers'
import { countSecondsBetween, DAY_SEC } from './times'

/** Bounds for the median flight of a logbook. Single flights can be outside them. */
export const MAX_TYPICAL_DURATION_SEC = 3 * 3600
const MIN_TYPICAL_DURATION_SEC = 60
// Start and landing are often written to the minute.
const LANDING_TOLERANCE_SEC = 60
const MAX_SAMPLE_COUNT = 2000
// Above this, "2:30:00" is as likely a spreadsheet's rewrite of 2:30 as a flight of hours.
const MAX_UNQUESTIONED_PADDED_MINUTES = 90
const MAX_TYPICAL_DAY_FRACTION = 0.03

/**
 * Finds the factor that converts each form of ParsedDuration to seconds: from the pilot's answers,
 * else the header, else the landing times, else the values. What stays open becomes a question.
 *
 * @param {import('./sheetRecords').SheetRecord[]} records
 * @param {string} header The header of the duration column.
 * @param {import('./index').FileOptions} answers
 */
export function resolveDurationUnits(records, header, answers) {
  const headerUnits = getHeaderUnits(header)
  const getSample = (form) =>
    records.filter(({ duration }) => duration?.form === form).slice(0, MAX_SAMPLE_COUNT)

  const shortClocks = getSample('clock')
  const paddedClocks = getSample('paddedClock')
  const isPaddingAmbiguous =
    paddedClocks.length > shortClocks.length + getSample('exact').length &&
    headerUnits[0] !== 'hours' &&
    getMedianValue(paddedClocks) > MAX_UNQUESTIONED_PADDED_MINUTES
  const clocks = shortClocks.concat(isPaddingAmbiguous ? paddedClocks : [])

  const unit = resolveNumberUnit(getSample('number'), headerUnits, answers.durationUnit)
  const format = resolveClockFormat(clocks, headerUnits, answers.durationFormat)
  return {
    secondsByForm: {
      exact: 1,
      number: SECONDS_PER_UNIT[unit.value],
      clock: SECONDS_PER_UNIT[format.value],
      paddedClock: SECONDS_PER_UNIT[isPaddingAmbiguous ? format.value : 'hoursMinutes'],
    },
    questions: [unit.question, format.question].filter(Boolean),
  }
}

function resolveNumberUnit(records, headerUnits, answer) {
  if (answer || records.length === 0) return { value: answer ?? 'seconds' }
  if (headerUnits.length === 1) return { value: headerUnits[0] }

  const median = getMedianValue(records)
  const choices = ['seconds', 'minutes', 'hours', ...(median < 1 ? ['days'] : [])]
  const landingUnit = findUnitByLanding(records, choices)
  if (landingUnit) return { value: landingUnit }
  if (excludesLargerUnit(records)) return { value: 'seconds' }
  return createUnitQuestion('durationUnit', records[0], choices, suggestNumberUnit(median))
}

function suggestNumberUnit(median) {
  if (median < MAX_TYPICAL_DAY_FRACTION) return 'days'
  if (median < 1) return 'hours'
  return median < MIN_TYPICAL_DURATION_SEC ? 'minutes' : 'seconds'
}

function resolveClockFormat(records, headerUnits, answer) {
  if (answer || records.length === 0) return { value: answer ?? 'minutesSeconds' }
  if (headerUnits[0] === 'minutes') return { value: 'minutesSeconds' }
  if (headerUnits[0] === 'hours' && !headerUnits.includes('seconds')) {
    return { value: 'hoursMinutes' }
  }

  const choices = ['minutesSeconds', 'hoursMinutes']
  const landingUnit = findUnitByLanding(records, choices)
  if (landingUnit) return { value: landingUnit }
  const median = getMedianValue(records)
  const isPadded = records.some(({ duration }) => duration.form === 'paddedClock')
  const isTooLongAsHours = median * 60 > MAX_TYPICAL_DURATION_SEC
  if (!isPadded && (isTooLongAsHours || excludesLargerUnit(records))) {
    return { value: 'minutesSeconds' }
  }
  const suggestsHours = isPadded ? !isTooLongAsHours : median < MIN_TYPICAL_DURATION_SEC / 2
  return createUnitQuestion('durationFormat', records[0], choices, choices[suggestsHours ? 1 : 0])
}

function createUnitQuestion(option, { line, durationText }, choices, suggestion) {
  return { value: suggestion, question: { option, line, value: durationText, choices, suggestion } }
}

function getMedianValue(records) {
  const values = records.map(({ duration }) => duration.value).sort((a, b) => a - b)
  return values[Math.floor((values.length - 1) / 2)]
}

/** The only unit in which most durations equal landing minus start. */
function findUnitByLanding(records, units) {
  const timedRecords = records.filter(({ startTime, landingTime }) => startTime && landingTime)
  const matchingUnits = units.filter((unit) => {
    const matches = timedRecords.filter(({ startTime, landingTime, duration }) => {
      const elapsedSec = countSecondsBetween(startTime, landingTime)
      return Math.abs(duration.value * SECONDS_PER_UNIT[unit] - elapsedSec) <= LANDING_TOLERANCE_SEC
    })
    return matches.length > timedRecords.length / 2
  })
  return matchingUnits.length === 1 ? matchingUnits[0] : null
}

/** True if, at 60 seconds per unit, most flights would exceed a day or overlap the next one. */
function excludesLargerUnit(records) {
  const median = getMedianValue(records)
  if (median < MIN_TYPICAL_DURATION_SEC) return false
  if (median * 60 > DAY_SEC) return true

  const overlaps = records.slice(1).flatMap((record, previousIndex) => {
    const previous = records[previousIndex]
    const isSameDay = ['dayFirst', 'monthFirst'].every(
      (order) => record.date[order] === previous.date[order],
    )
    if (!isSameDay || !record.startTime || !previous.startTime) return []
    const intervalSec = record.startTime.secondOfDay - previous.startTime.secondOfDay
    const earlier = intervalSec > 0 ? previous : record
    return intervalSec === 0 ? [] : [earlier.duration.value * 60 > Math.abs(intervalSec)]
  })
  return overlaps.filter(Boolean).length > overlaps.length / 2
}
