import { getYear, getYearRange } from '../../domain/dateRanges'
import { getRecentDefaults } from '../../domain/flights'

const RECENT_FLIGHT_COUNT = 20
const RECENT_VALUE_COUNT = 5

export async function getLogOverview({ repository }, today) {
  const [recentFlights, todayTotals, yearTotals, aircraftCounts] = await Promise.all([
    repository.flights.listPage({ limit: RECENT_FLIGHT_COUNT }),
    repository.flights.getTotals({ fromDate: today, toDate: today }),
    repository.flights.getTotals(getYearRange(getYear(today))),
    repository.fleet.countRecords('aircraft'),
  ])
  const aircraftCount = aircraftCounts.activeCount + aircraftCounts.archivedCount
  return { recentFlights, todayTotals, yearTotals, aircraftCount }
}

/** The aircraft with `preferredId` if it is active, or else the active one that was flown last. */
async function findDefaultAircraft(repository, preferredId) {
  const preferred = preferredId ? await repository.aircraft.findById(preferredId) : null
  return preferred && !preferred.archived ? preferred : repository.aircraft.findLastActive()
}

/** The default aircraft with its `lastFlight` and suggested `batteries`. Null if none is active. */
export async function getNextFlight({ repository }, preferredAircraftId) {
  const aircraft = await findDefaultAircraft(repository, preferredAircraftId)
  if (!aircraft) return null
  const [lastFlight, batteries, activeBatteryIds] = await Promise.all([
    repository.flights.findLatest({ aircraftId: aircraft.id }, Date.now()),
    repository.batteries.listSuggested(aircraft.id),
    repository.batteries.listActiveIds(),
  ])
  return { aircraft, lastFlight, batteries, activeBatteryIds }
}

export async function readRecentDefaults({ repository }) {
  const nowMs = Date.now()
  return getRecentDefaults(await repository.flights.findLatest({}, nowMs), nowMs)
}

/** The `aircraftId`, `site` and `conditions` that a new flight starts with. */
export async function getFlightDefaults(context, preferredAircraftId) {
  const aircraft = await findDefaultAircraft(context.repository, preferredAircraftId)
  return { aircraftId: aircraft?.id ?? null, ...(await readRecentDefaults(context)) }
}

/** @param {'site' | 'conditions'} field */
export function listRecentValues({ repository }, field) {
  return repository.flights.listRecentValues(field, RECENT_VALUE_COUNT)
}

/** The flight with its labels and `photos`, or null. */
export async function getFlight({ repository }, id) {
  const flight = await repository.flights.findById(id)
  return flight && { ...flight, photos: await repository.photos.listForOwner({ flightId: id }) }
}

export function getFlightTotals({ repository }, filter) {
  return repository.flights.getTotals(filter)
}
