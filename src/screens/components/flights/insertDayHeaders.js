import { getLocalDate } from '../../../domain/time'

// The list holds its first visible item in position. With a constant id on the top header, a list
// that is scrolled to its start stays there and shows the flights of a new day.
const TOP_HEADER_ID = 'day-top'

/**
 * Inserts a header before each run of flights with the same local date. A date can recur when
 * flights cross time zones, so a header's id comes from its first flight. With `hasPreviousPage`,
 * the first run can have started on that page and gets no header.
 *
 * @returns {object[]} Flights, and headers as `{ id, day: { date, flights } }`.
 */
export function insertDayHeaders(flights, hasPreviousPage) {
  const items = []
  let day = null
  for (const flight of flights) {
    const date = getLocalDate(flight.startedAt)
    if (date !== day?.date) {
      day = { date, flights: [] }
      items.push({ id: items.length === 0 ? TOP_HEADER_ID : `day-${flight.id}`, day })
    }
    day.flights.push(flight)
    items.push(flight)
  }
  return hasPreviousPage ? items.slice(1) : items
}
