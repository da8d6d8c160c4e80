import { api, defineMutation, defineQuery, defineSnapshotQuery } from '../api'

import { defineFlightPages } from './flightPages'
import {
  getFlight,
  getFlightDefaults,
  getFlightTotals,
  getLogOverview,
  getNextFlight,
  listRecentValues,
  readRecentDefaults,
} from './flightReads'
import { deleteFlights, repeatFlight, saveFlight } from './flightWrites'

export const flightsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLogOverview: defineQuery(build, getLogOverview),
    getNextFlight: defineQuery(build, getNextFlight),
    getFlight: defineQuery(build, getFlight),
    getFlightTotals: defineQuery(build, getFlightTotals),
    listRecentValues: defineSnapshotQuery(build, listRecentValues),
    getFlightDefaults: defineSnapshotQuery(build, getFlightDefaults),
    getRecentDefaults: defineSnapshotQuery(build, readRecentDefaults),
    listFlightPages: defineFlightPages(build),
    saveFlight: defineMutation(build, saveFlight),
    repeatFlight: defineMutation(build, repeatFlight),
    deleteFlights: defineMutation(build, deleteFlights),
  }),
})

export const {
  useDeleteFlightsMutation,
  useGetFlightDefaultsQuery,
  useGetFlightQuery,
  useGetFlightTotalsQuery,
  useGetLogOverviewQuery,
  useGetNextFlightQuery,
  useGetRecentDefaultsQuery,
  useListFlightPagesInfiniteQuery,
  useListRecentValuesQuery,
  useRepeatFlightMutation,
  useSaveFlightMutation,
} = flightsApi

/** Callers of `useSaveFlightMutation` with these options share one result. */
export const NEW_FLIGHT_MUTATION_OPTIONS = { fixedCacheKey: 'newFlight' }

export { evictFlightPage } from './flightPages'
export { tasksBecameDue } from './flightWrites'
