import { padTwoDigits } from './time'

export const MAX_FLIGHT_DURATION_SEC = 86400

export function splitDuration(durationSec) {
  return {
    hours: Math.floor(durationSec / 3600),
    minutes: Math.floor(durationSec / 60) % 60,
    seconds: durationSec % 60,
  }
}

/** Formats whole seconds as `h:mm:ss`. Hours do not wrap at 24. */
export function formatDuration(durationSec) {
  const { hours, minutes, seconds } = splitDuration(durationSec)
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
}

/**
 * Formats number-pad input as `mm:ss`, filling from the right: `612` is `06:12`. Input without a
 * non-zero digit is the empty string.
 */
export function maskDurationEntry(text) {
  const digits = text.replace(/\D/g, '').replace(/^0+/, '')
  if (digits === '') return ''
  const paddedDigits = digits.padStart(4, '0')
  return `${paddedDigits.slice(0, -2)}:${paddedDigits.slice(-2)}`
}

/** Converts `mm:ss` to seconds: null when empty, NaN when the seconds exceed 59. */
export function parseDurationEntry(entry) {
  if (entry === '') return null
  const [minutes, seconds] = entry.split(':').map(Number)
  return seconds < 60 ? minutes * 60 + seconds : NaN
}

/** The inverse of `parseDurationEntry`. Minutes can exceed 59. */
export function formatDurationEntry(durationSec) {
  if (!durationSec) return ''
  return `${padTwoDigits(Math.floor(durationSec / 60))}:${padTwoDigits(durationSec % 60)}`
}
