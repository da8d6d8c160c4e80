import { HOUR_MS } from './time'

export const FLIGHT_SORT_ORDERS = ['newest', 'oldest', 'longest', 'shortest']
export const BATTERY_LABEL_SEPARATOR = ' + '

const RECENT_FLIGHT_WINDOW_MS = 12 * HOUR_MS

/** The last flight's site and conditions if it started less than 12 hours ago. */
export function getRecentDefaults(lastFlight, nowMs) {
  const ageMs = lastFlight ? nowMs - Date.parse(lastFlight.startedAt) : Infinity
  return ageMs >= 0 && ageMs < RECENT_FLIGHT_WINDOW_MS
    ? { site: lastFlight.site, conditions: lastFlight.conditions }
    : { site: '', conditions: '' }
}

export function joinBatteryLabels({ batteryLabel, secondBatteryLabel }) {
  return [batteryLabel, secondBatteryLabel].filter(Boolean).join(BATTERY_LABEL_SEPARATOR)
}

export function getAverageDurationSec({ flightCount, totalDurationSec }) {
  return flightCount === 0 ? 0 : Math.round(totalDurationSec / flightCount)
}
