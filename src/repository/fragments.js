/** SQL expressions that several queries share. The aircraft ones need `aircraft` in scope. */

export const BATTERY_ID_COLUMNS = ['battery_id', 'second_battery_id']

export const AIRCRAFT_PHOTO_PATH = `(
  SELECT path FROM photos WHERE photos.aircraft_id = aircraft.id ORDER BY sort_index LIMIT 1)`

/** What a list row needs to show its aircraft. */
export const AIRCRAFT_LABEL_COLUMNS = `
  aircraft.name AS aircraftName,
  aircraft.type AS aircraftType,
  ${AIRCRAFT_PHOTO_PATH} AS aircraftPhotoPath`

export const AIRCRAFT_FLIGHT_COUNT = `(
  aircraft.starting_flight_count +
  (SELECT COUNT(*) FROM flights WHERE flights.aircraft_id = aircraft.id))`

/** The labels of both batteries of a row of `flights` or `timer`. */
export const BATTERY_LABEL_COLUMNS = `
  (SELECT label FROM batteries WHERE batteries.id = battery_id) AS batteryLabel,
  (SELECT label FROM batteries WHERE batteries.id = second_battery_id) AS secondBatteryLabel`

export const FLIGHT_TOTAL_COLUMNS = `
  COUNT(*) AS flightCount,
  IFNULL(SUM(duration_sec), 0) AS totalDurationSec`

/**
 * One row per value of `column` among the flights that match `condition`, with `id`, the totals
 * and `lastFlownDate`.
 */
export function buildGroupTotalsSql(column, condition) {
  return `
    SELECT ${column} AS id, ${FLIGHT_TOTAL_COLUMNS}, MAX(local_date) AS lastFlownDate
    FROM flights WHERE ${column} IS NOT NULL AND ${condition} GROUP BY ${column}`
}
