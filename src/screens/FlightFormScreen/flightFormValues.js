import pickBy from 'lodash/pickBy'

import { formatDurationEntry, MAX_FLIGHT_DURATION_SEC } from '../../domain/duration'
import { getCurrentTimestamp } from '../../domain/time'

/** `flight` is a stored flight or the defaults of a new one. */
export function toFormValues(flight) {
  return {
    aircraftId: flight.aircraftId,
    durationSec: formatDurationEntry(flight.durationSec),
    batteryId: flight.batteryId ?? null,
    secondBatteryId: flight.secondBatteryId ?? null,
    startedAt: flight.startedAt ?? getCurrentTimestamp(),
    site: flight.site,
    conditions: flight.conditions,
    notes: flight.notes ?? '',
    photos: flight.photos ?? [],
  }
}

export function exceedsMaxDuration(stoppedTimer) {
  return stoppedTimer.accumulatedSec > MAX_FLIGHT_DURATION_SEC
}

/** The form values that a stopped timer sets. It leaves a reference that it lacks unchanged. */
export function getTimerValues(stoppedTimer) {
  const { accumulatedSec, aircraftId, batteryId, firstStartedAt, secondBatteryId } = stoppedTimer
  return {
    ...pickBy({ aircraftId, batteryId }),
    ...(batteryId && { secondBatteryId }),
    startedAt: firstStartedAt,
    durationSec: exceedsMaxDuration(stoppedTimer) ? '' : formatDurationEntry(accumulatedSec),
  }
}
