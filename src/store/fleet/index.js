import { api, defineMutation, defineQuery, defineSnapshotQuery } from '../api'

import { getAircraft, saveAircraft } from './aircraftUseCases'
import { addBatteryCopies, getBattery, saveBattery } from './batteryUseCases'
import { deleteFleetRecords, previewFleetDeletion, setFleetArchived } from './fleetUseCases'

export const fleetApi = api.injectEndpoints({
  endpoints: (build) => ({
    listFleet: defineQuery(build, ({ repository }, kind) => repository[kind].listAll()),
    listFleetWithTotals: defineQuery(build, ({ repository }, kind) =>
      repository[kind].listWithTotals(),
    ),
    listSuggestedBatteries: defineQuery(build, ({ repository }, aircraftId) =>
      repository.batteries.listSuggested(aircraftId),
    ),
    getAircraft: defineQuery(build, getAircraft),
    getBattery: defineQuery(build, getBattery),
    previewFleetDeletion: defineSnapshotQuery(build, previewFleetDeletion),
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
  useLazyPreviewFleetDeletionQuery,
  useListSuggestedBatteriesQuery,
  useListFleetQuery,
  useListFleetWithTotalsQuery,
  useSaveAircraftMutation,
  useSaveBatteryMutation,
  useSetFleetArchivedMutation,
} = fleetApi

export { getAvailableSlotCount } from './fleetUseCases'
