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

/** Omits a reference that the timer lacks, so that the form keeps its own. */
export function getTimerReferences(timer) {
  const { aircraftId } = timer
  const [batteryId, secondBatteryId = null] = [timer.batteryId, timer.secondBatteryId].filter(
    Boolean,
  )
  return { ...(aircraftId && { aircraftId }), ...(batteryId && { batteryId, secondBatteryId }) }
}

export function getTimedValues(stoppedTimer) {
  const { accumulatedSec, firstStartedAt } = stoppedTimer
  return {
    startedAt: firstStartedAt,
    durationSec: exceedsMaxDuration(stoppedTimer) ? '' : formatDurationEntry(accumulatedSec),
  }
}
