import { screen } from '@testing-library/react-native'

// A row's label starts with its title and its spoken duration.
const ROW_LABEL_PATTERN = /^[^,]+, \d+ (hour|minute|second)/
const MAX_FLIGHT_COUNT = 1000

export function getFlightRows() {
  return screen.queryAllByRole('button', { name: ROW_LABEL_PATTERN })
}

/** The accessibility labels of the rendered flight rows: aircraft, duration, time and subtitle. */
export function getFlightLabels() {
  return getFlightRows().map((row) => row.props.accessibilityLabel)
}

/** The stored flights, newest first. */
export function listSavedFlights(repository) {
  return repository.flights.listPage({ limit: MAX_FLIGHT_COUNT })
}
