import { DAY_MS, MAX_UTC_OFFSET_MS, MINUTE_MS, padTwoDigits, SECOND_MS } from '../../domain/time'

import { MAX_VALUE_LENGTH } from './limits'

export const DAY_SEC = DAY_MS / SECOND_MS
export const UTC_OFFSET = '+00:00'

const CLOCK_PATTERN = /^t?(\d\d?)(?: ?[:.,h] ?(\d\d)(?:[:.m] ?(\d\d)(?:[.,]\d+)?s?)?|(\d\d))?/
const COMPACT_CLOCK_PATTERN = /^(\d)(\d\d)$/
const SUFFIX_PATTERN =
  /^\s*(?:(uhr|h|min)|([ap])\.?\s?m?\.?)?\s*(z|utc|gmt)?(?:([+-])(\d\d?):?([0-5]\d)?)?$/
const DAY_FRACTION_PATTERN = /^0[.,]\d+$/

/**
 * @typedef {object} ClockTime
 * @property {number} secondOfDay
 * @property {?string} utcOffset `+02:00`, or null if the text has no zone.
 */

/** Reads a number with a decimal point or a decimal comma. */
export function parseDecimal(text) {
  return Number(text.replace(',', '.'))
}

/** Converts a spreadsheet's time value, a fraction of a day, to a ClockTime. */
export function fromDayFraction(fraction) {
  return { secondOfDay: Math.min(Math.round(fraction * DAY_SEC), DAY_SEC - 1), utcOffset: null }
}

/**
 * Reads `14:30`, `14:30:05+02:00`, `2:30 PM`, `14h30`, `14.30 Uhr`, `1430` or `0.604167`.
 *
 * @returns {?ClockTime}
 */
export function parseTime(text) {
  if (text.length > MAX_VALUE_LENGTH) return null
  if (DAY_FRACTION_PATTERN.test(text)) return fromDayFraction(parseDecimal(text))

  const lowerCaseText = text.toLowerCase()
  const clock = COMPACT_CLOCK_PATTERN.exec(text) ?? CLOCK_PATTERN.exec(lowerCaseText)
  const suffix = clock && SUFFIX_PATTERN.exec(lowerCaseText.slice(clock[0].length))
  if (!suffix) return null

  const [, hourText, separatedMinutes, seconds, compactMinutes] = clock
  const [, unit, meridiem, zoneName, sign, offsetHours, offsetMinutes = '00'] = suffix
  const minutes = separatedMinutes ?? compactMinutes
  if (!minutes && !unit && !meridiem) return null
  // "10:25-10:46" is a range, not a time with a UTC offset.
  if (sign === '-' && !seconds && !zoneName && lowerCaseText[0] !== 't') return null
  if (sign && (offsetHours * 60 + Number(offsetMinutes)) * MINUTE_MS > MAX_UTC_OFFSET_MS)
    return null

  const hours = toHourOfDay(Number(hourText), meridiem)
  if (hours === null || minutes > 59 || seconds > 59) return null
  const namedOffset = zoneName ? UTC_OFFSET : null
  return {
    secondOfDay: hours * 3600 + Number(minutes ?? 0) * 60 + Number(seconds ?? 0),
    utcOffset: sign ? `${sign}${padTwoDigits(offsetHours)}:${offsetMinutes}` : namedOffset,
  }
}

/** Seconds from one ClockTime to the next occurrence of another, which can be after midnight. */
export function countSecondsBetween(startTime, endTime) {
  return (endTime.secondOfDay - startTime.secondOfDay + DAY_SEC) % DAY_SEC
}

function toHourOfDay(hours, meridiem) {
  if (hours > (meridiem === 'a' ? 12 : 23)) return null
  if (!meridiem) return hours
  return (hours % 12) + (meridiem === 'p' ? 12 : 0)
}
