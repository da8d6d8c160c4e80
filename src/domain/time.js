/**
 * A timestamp is ISO 8601 with seconds and a UTC offset: `2027-06-12T14:32:00+02:00`. Its local
 * date and time are read from the text, so they do not depend on the device's time zone.
 * A calendar date is `YYYY-MM-DD`.
 */

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS
export const MAX_UTC_OFFSET_MS = 14 * HOUR_MS

const CALENDAR_DATE_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/
const TIMESTAMP_PATTERN = /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d[+-]((0\d|1[0-3]):[0-5]\d|14:00)$/

export function padTwoDigits(value) {
  return String(value).padStart(2, '0')
}

/** Milliseconds since the epoch at 00:00 UTC on the calendar date. */
export function getUtcMidnightMs(date) {
  return Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)))
}

export function isCalendarDate(text) {
  // Date.UTC rolls 31 February over to March, which changes the day of the month.
  return (
    CALENDAR_DATE_PATTERN.test(text) &&
    new Date(getUtcMidnightMs(text)).getUTCDate() === Number(text.slice(8, 10))
  )
}

export function isTimestamp(text) {
  return TIMESTAMP_PATTERN.test(text) && isCalendarDate(getLocalDate(text))
}

/** The device's offset from UTC at the instant, positive east of Greenwich. */
function getDeviceOffsetMinutes(epochMs) {
  return -Math.round(new Date(epochMs).getTimezoneOffset())
}

export function toTimestamp(epochMs, offsetMinutes = getDeviceOffsetMinutes(epochMs)) {
  const localDateTime = new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, 19)
  const sign = offsetMinutes < 0 ? '-' : '+'
  const hours = padTwoDigits(Math.floor(Math.abs(offsetMinutes) / 60))
  const minutes = padTwoDigits(Math.abs(offsetMinutes) % 60)
  return `${localDateTime}${sign}${hours}:${minutes}`
}

export function getCurrentTimestamp() {
  return toTimestamp(Date.now())
}

/** The instant of a calendar date and an `HH:mm:ss` time in the device's time zone. */
export function toDeviceDate(date, time = '00:00:00') {
  const [year, month, day] = date.split('-').map(Number)
  const [hours, minutes, seconds] = time.split(':').map(Number)
  return new Date(year, month - 1, day, hours, minutes, seconds)
}

/** Keeps the `HH:mm:ss` clock time and adds the device's offset on that date. */
export function toDeviceTimestamp(date, time) {
  return `${date}T${time}${getUtcOffset(toTimestamp(toDeviceDate(date, time).getTime()))}`
}

export function getLocalDate(timestamp) {
  return timestamp.slice(0, 10)
}

export function getLocalTime(timestamp) {
  return timestamp.slice(11, 19)
}

function getUtcOffset(timestamp) {
  return timestamp.slice(19)
}

/**
 * Changes the local date or time of a timestamp. A timestamp from another time zone keeps its
 * offset. One from the device's time zone follows its daylight saving rules.
 */
export function changeTimestamp(
  timestamp,
  { date = getLocalDate(timestamp), time = getLocalTime(timestamp) },
) {
  const isDeviceTimeZone = toTimestamp(Date.parse(timestamp)) === timestamp
  return isDeviceTimeZone
    ? toDeviceTimestamp(date, time)
    : `${date}T${time}${getUtcOffset(timestamp)}`
}

export function getToday() {
  return getLocalDate(getCurrentTimestamp())
}

export function addDays(date, dayCount) {
  return new Date(getUtcMidnightMs(date) + dayCount * DAY_MS).toISOString().slice(0, 10)
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (getUtcMidnightMs(endDate) - getUtcMidnightMs(startDate)) / DAY_MS
}
