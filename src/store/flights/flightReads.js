import { getRecentDefaults } from '../../domain/flights'

const RECENT_FLIGHT_COUNT = 20
const RECENT_VALUE_COUNT = 5

export async function getLogOverview({ repository }, today) {
  const year = today.slice(0, 4)
  const [recentFlights, todayTotals, yearTotals, aircraftCounts] = await Promise.all([
    repository.flights.listPage({ limit: RECENT_FLIGHT_COUNT }),
    repository.flights.getTotals({ fromDate: today, toDate: today }),
    repository.flights.getTotals({ fromDate: `${year}-01-01`, toDate: `${year}-12-31` }),
    repository.fleet.countRecords('aircraft'),
  ])
  return { recentFlights, todayTotals, yearTotals, aircraftCounts }
}

/** The aircraft with `preferredId` if it is active, or else the active one that was flown last. */
async function findDefaultAircraft(repository, preferredId) {
  const preferred = preferredId ? await repository.aircraft.findById(preferredId) : null
  return preferred && !preferred.archived ? preferred : repository.aircraft.findLastActive()
}

/** The default aircraft with its `lastFlight` and recent `batteries`. Null if none is active. */
export async function getNextFlight({ repository }, preferredAircraftId) {
  const aircraft = await findDefaultAircraft(repository, preferredAircraftId)
  if (!aircraft) return null
  const [lastFlight, batteries] = await Promise.all([
    repository.flights.findLatest({ aircraftId: aircraft.id }, Date.now()),
    repository.batteries.listFlownWith(aircraft.id),
  ])
  return { aircraft, lastFlight, batteries }
}

export async function readRecentDefaults(repository) {
  const nowMs = Date.now()
  return getRecentDefaults(await repository.flights.findLatest({}, nowMs), nowMs)
}

/** The `aircraftId`, `site` and `conditions` that a new flight starts with. */
export async function getFlightDefaults({ repository }, preferredAircraftId) {
  const aircraft = await findDefaultAircraft(repository, preferredAircraftId)
  return { aircraftId: aircraft?.id ?? null, ...(await readRecentDefaults(repository)) }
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
