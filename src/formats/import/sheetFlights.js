import { formatDuration, MAX_FLIGHT_DURATION_SEC } from '../../domain/duration'
import { addDays, SECOND_MS, toDeviceTimestamp } from '../../domain/time'

import { parseDate } from './dates'
import { parseAircraftType, parseId } from './textFields'

// A longer flight across midnight is a typing error in the start or the landing.
const MAX_OVERNIGHT_DURATION_SEC = 6 * 3600
const DEFAULT_START_TIME = { secondOfDay: 12 * 3600, utcOffset: null }
const THOUSANDS_PATTERN = /^[1-9]\d?[.,]\d{3}$/

/** True if some duration has a fraction that cannot be a group of thousands, as "1.234" can. */
export function hasDecimalDurations(records) {
  return records.some(
    ({ duration, durationText }) =>
      duration?.form === 'number' &&
      !Number.isInteger(duration.value) &&
      !THOUSANDS_PATTERN.test(durationText),
  )
}

/**
 * Applies the file's conventions to a record.
 *
 * @param {import('./sheetRecords').SheetRecord} record
 * @returns {object} The values for `createFlight`, or `{ cause, value }`.
 */
export function readFlightValues(record, conventions, getText) {
  const { line, cells } = record
  const date = record.date[conventions.dateOrder]
  if (!date) return { cause: 'invalidDate', value: record.dateText }

  const startedAt = formatTimestamp(date, record.startTime ?? DEFAULT_START_TIME, conventions)
  const duration = record.duration
    ? convertDuration(record, conventions)
    : subtractStart(record, date, getText(cells, 'landingTime'), conventions)
  if (duration.cause) return duration

  return {
    line,
    startedAt,
    hasUtcOffset: Boolean(record.startTime?.utcOffset ?? conventions.utcOffset),
    durationSec: duration.durationSec,
    id: parseId(getText(cells, 'id')),
    aircraftName: getText(cells, 'aircraft') || conventions.aircraftName,
    aircraftType: parseAircraftType(getText(cells, 'aircraftType')),
    batteryText: getText(cells, 'battery'),
    site: getText(cells, 'site'),
    conditions: getText(cells, 'conditions'),
    notes: getText(cells, 'notes'),
    uncheckedReason: conventions.hasOpenQuestion ? 'openQuestion' : null,
  }
}

/** A time without a zone takes the header's `utcOffset`, else the device's offset on `date`. */
function formatTimestamp(date, time, conventions) {
  const clockText = formatDuration(time.secondOfDay).padStart(8, '0')
  const utcOffset = time.utcOffset ?? conventions.utcOffset
  return utcOffset ? `${date}T${clockText}${utcOffset}` : toDeviceTimestamp(date, clockText)
}

function convertDuration({ duration, durationText }, { secondsByForm, hasDecimals }) {
  const secondsPerUnit = secondsByForm[duration.form]
  if (secondsPerUnit === 1 && !hasDecimals && THOUSANDS_PATTERN.test(durationText)) {
    return { cause: 'ambiguousNumber', value: durationText }
  }
  return checkRange(Math.round(duration.value * secondsPerUnit), durationText)
}

function subtractStart({ startTime, landingTime }, date, landingText, conventions) {
  const statedDate = parseDate(landingText)?.[conventions.dateOrder]
  const isOvernight = !statedDate && landingTime.secondOfDay < startTime.secondOfDay
  const landingDate = statedDate ?? (isOvernight ? addDays(date, 1) : date)
  const zone = { utcOffset: startTime.utcOffset ?? landingTime.utcOffset ?? conventions.utcOffset }
  const startMs = Date.parse(formatTimestamp(date, startTime, zone))
  const landingMs = Date.parse(formatTimestamp(landingDate, landingTime, zone))
  const durationSec = (landingMs - startMs) / SECOND_MS
  if (durationSec < 0 || (isOvernight && durationSec > MAX_OVERNIGHT_DURATION_SEC)) {
    return { cause: 'landingBeforeStart', value: landingText }
  }
  return checkRange(durationSec, landingText)
}

function checkRange(durationSec, value) {
  const isInRange = durationSec >= 1 && durationSec <= MAX_FLIGHT_DURATION_SEC
  return isInRange ? { durationSec } : { cause: 'durationOutOfRange', value }
}
