import { MAX_VALUE_LENGTH } from './limits'
import { DAY_SEC, parseDecimal } from './times'

/** Seconds per unit of a ParsedDuration's `value`, for each duration unit and duration format. */
export const SECONDS_PER_UNIT = {
  seconds: 1,
  minutes: 60,
  hours: 3600,
  days: DAY_SEC,
  minutesSeconds: 1,
  hoursMinutes: 60,
}
export const HOUR_WORDS = 'h|hrs?|hours?|heures?|std|stunden?'
export const MINUTE_WORDS = 'm|mn|mins?|minute[sn]?'
export const SECOND_WORDS = 's|secs?|seconde?s?|sek|sekunden?'

const DECIMAL = '\\d+(?:[.,]\\d+)?'
const NUMBER_PATTERN = /^(\d+|\d*[.,]\d+|\d\d?\s\d{3})$/
// A spreadsheet that takes a duration for a time of day appends AM or PM.
const LONG_CLOCK_PATTERN = /^(\d+):([0-5]?\d):([0-5]?\d(?:[.,]\d+)?)\s*(h|am|pm)?$/
// Tools that round the seconds write "0:60".
const SHORT_CLOCK_PATTERN = new RegExp(
  `^(\\d+):([0-5]\\d|60)([.,]\\d+)?\\s*(?:(${HOUR_WORDS})|(${MINUTE_WORDS}))?\\.?$`,
)
const UNITS_PATTERN = new RegExp(
  `^(?:pt)?(?:(${DECIMAL})\\s*(?:${HOUR_WORDS})[.,\\s]*)?` +
    `(?:(${DECIMAL})\\s*(?:${MINUTE_WORDS}|['’′])[.,\\s]*)?` +
    `(?:(${DECIMAL})\\s*(?:${SECOND_WORDS}|["”″]|''|’’)\\.?|([0-5]?\\d))?$`,
)

/**
 * @typedef {object} ParsedDuration
 * @property {'exact' | 'number' | 'clock' | 'paddedClock'} form `exact` states its own unit.
 *   `number` has none. `clock` is `5:12`, either m:ss or h:mm. `paddedClock` is `5:12:00`, which is
 *   also what a spreadsheet makes of a typed m:ss.
 * @property {number} value Seconds if exact; for a clock, 60 times its first part plus its second.
 */

/** @returns {?ParsedDuration} */
export function parseDuration(text) {
  if (text.length > MAX_VALUE_LENGTH) return null
  if (NUMBER_PATTERN.test(text)) {
    return { form: 'number', value: parseDecimal(text.replace(/\s/, '')) }
  }
  const lowerCaseText = text.toLowerCase()
  return (
    parseLongClock(lowerCaseText) ?? parseShortClock(lowerCaseText) ?? parseUnits(lowerCaseText)
  )
}

function parseLongClock(text) {
  const match = LONG_CLOCK_PATTERN.exec(text)
  if (!match) return null
  const [, hourText, minutes, secondText, suffix] = match
  const isTwelveHour = suffix === 'am' || suffix === 'pm'
  const hours = isTwelveHour ? (hourText % 12) + (suffix === 'pm' ? 12 : 0) : Number(hourText)
  const totalMinutes = hours * 60 + Number(minutes)
  const seconds = parseDecimal(secondText)
  if (seconds === 0) return { form: 'paddedClock', value: totalMinutes }
  return { form: 'exact', value: totalMinutes * 60 + seconds }
}

function parseShortClock(text) {
  const match = SHORT_CLOCK_PATTERN.exec(text)
  if (!match) return null
  const [, firstPart, secondPart, fraction = '', hourUnit, minuteUnit] = match
  const value = firstPart * 60 + parseDecimal(secondPart + fraction)
  if (hourUnit) return { form: 'exact', value: value * 60 }
  return { form: minuteUnit || fraction ? 'exact' : 'clock', value }
}

function parseUnits(text) {
  const match = UNITS_PATTERN.exec(text)
  if (!match) return null
  const [, hours, minutes, seconds, remainder = '0'] = match
  if (!hours && !minutes && !seconds) return null
  // A trailing number takes the next smaller unit: "1h05" and "5 min 12".
  const remainderSec = Number(remainder) * (minutes ? 1 : 60)
  const totalMinutes = parseDecimal(hours ?? '0') * 60 + parseDecimal(minutes ?? '0')
  return { form: 'exact', value: totalMinutes * 60 + parseDecimal(seconds ?? '0') + remainderSec }
}
