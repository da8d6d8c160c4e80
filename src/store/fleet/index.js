import { api, defineMutation, defineQuery } from '../api'

import { getAircraft, saveAircraft } from './aircraftUseCases'
import { addBatteryCopies, getBattery, saveBattery } from './batteryUseCases'
import { deleteFleetRecords, setFleetArchived } from './fleetUseCases'

export const fleetApi = api.injectEndpoints({
  endpoints: (build) => ({
    listFleet: defineQuery(build, ({ repository }, kind) => repository[kind].listAll()),
    listFleetWithTotals: defineQuery(build, ({ repository }, kind) =>
      repository[kind].listWithTotals(),
    ),
    listBatteriesFlownWith: defineQuery(build, ({ repository }, aircraftId) =>
      repository.batteries.listFlownWith(aircraftId),
    ),
    getAircraft: defineQuery(build, getAircraft),
    getBattery: defineQuery(build, getBattery),
    saveAircraft: defineMutation(build, saveAircraft),
    saveBattery: defineMutation(build, saveBattery),
    addBatteryCopies: defineMutation(build, addBatteryCopies),
    setFleetArchived: defineMutation(build, setFleetArchived),
    deleteFleetRecords: defineMutation(build, deleteFleetRecords),
  }),
})

export const {
  useAddBatteryCopiesMutation,
  useDeleteFleetRecordsMutation,
  useGetAircraftQuery,
  useGetBatteryQuery,
  useListBatteriesFlownWithQuery,
  useListFleetQuery,
  useListFleetWithTotalsQuery,
  useSaveAircraftMutation,
  useSaveBatteryMutation,
  useSetFleetArchivedMutation,
} = fleetApi

export { getAvailableSlotCount, previewFleetDeletion } from './fleetUseCases'
