import { getLocalDate } from '../../../domain/time'

/**
 * Inserts a header before each run of flights with the same local date. A date can recur when
 * flights cross time zones, so a header's id comes from its first flight.
 *
 * @returns {object[]} Flights, and headers as `{ id, day: { date, flights } }`.
 */
export function insertDayHeaders(flights) {
  const items = []
  let day = null
  for (const flight of flights) {
    const date = getLocalDate(flight.startedAt)
    if (date !== day?.date) {
      day = { date, flights: [] }
      items.push({ id: `day-${flight.id}`, day })
    }
    day.flights.push(flight)
    items.push(flight)
  }
  return items
}
