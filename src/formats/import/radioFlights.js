import { formatDuration, MAX_FLIGHT_DURATION_SEC } from '../../domain/duration'
import {
  getLocalDate,
  getLocalTime,
  SECOND_MS,
  toDeviceTimestamp,
  toTimestamp,
} from '../../domain/time'

import { isWithinLogGap } from './radioLog'
import { createFlight } from './textFields'

const MIN_LOG_FLIGHT_SEC = 30
const UNSET_CLOCK_PATTERN = /^(1970|2000)-/

/**
 * Turns the segments of all logs into flights, oldest first. Appends to `errors`.
 *
 * @param {import('./radioLog').LogSegment[]} segments
 */
export function createRadioFlights(segments, errors) {
  return joinSegments(segments).flatMap((log) => {
    if (log.durationSec > MAX_FLIGHT_DURATION_SEC) {
      const value = formatDuration(log.durationSec)
      errors.push({ ...log.source, line: log.line, cause: 'durationOutOfRange', value })
      return []
    }
    const clock = toTimestamp(log.startMs, 0)
    const startedAt = toDeviceTimestamp(getLocalDate(clock), getLocalTime(clock))
    const uncheckedReason = getUncheckedReason(log, startedAt)
    return createFlight({ ...log, startedAt, uncheckedReason }, log.source, errors)
  })
}

/** A radio starts a new file when logging resumes, so one flight can span several files. */
function joinSegments(segments) {
  const logs = []
  const lastLogByAircraft = new Map()
  for (const segment of [...segments].sort((a, b) => a.startMs - b.startMs)) {
    const durationSec = Math.floor((segment.endMs - segment.startMs) / SECOND_MS)
    const log = lastLogByAircraft.get(segment.aircraftName)
    const previous = log?.lastSegment.source === segment.source ? null : log?.lastSegment
    const isCopy = previous?.startMs === segment.startMs && previous.endMs === segment.endMs
    if (isCopy) continue

    if (previous && isWithinLogGap(previous.endMs, segment.startMs)) {
      log.durationSec += durationSec
      log.lastSegment = segment
    } else {
      const newLog = { ...segment, durationSec, lastSegment: segment }
      logs.push(newLog)
      if (segment.aircraftName) lastLogByAircraft.set(segment.aircraftName, newLog)
    }
  }
  return logs
}

function getUncheckedReason({ durationSec, hasOpenQuestion }, startedAt) {
  if (UNSET_CLOCK_PATTERN.test(startedAt)) return 'unsetClock'
  if (durationSec < MIN_LOG_FLIGHT_SEC) return 'shortLog'
  return hasOpenQuestion ? 'openQuestion' : null
}
