import { api, defineMutation, defineQuery, defineSnapshotQuery } from '../api'

import { countDueTasks, getMaintenanceDefaults, getTask, listMaintenance } from './maintenanceReads'
import { deleteMaintenanceRecords, saveRepair } from './repairUseCases'
import { completeTask, rescheduleTasks, saveTask } from './taskUseCases'

export const maintenanceApi = api.injectEndpoints({
  endpoints: (build) => ({
    countDueTasks: defineQuery(build, countDueTasks),
    countAircraftFlights: defineQuery(build, ({ repository }, aircraftId) =>
      repository.aircraft.countFlights(aircraftId),
    ),
    listMaintenance: defineQuery(build, listMaintenance),
    getTask: defineQuery(build, getTask),
    // A form reads its initial values once, so it must not start from a stale cached flight count.
    getTaskSnapshot: defineSnapshotQuery(build, getTask),
    getRepair: defineQuery(build, ({ repository }, id) => repository.repairs.findById(id)),
    getMaintenanceDefaults: defineSnapshotQuery(build, getMaintenanceDefaults),
    saveTask: defineMutation(build, saveTask),
    completeTask: defineMutation(build, completeTask),
    rescheduleTasks: defineMutation(build, rescheduleTasks),
    saveRepair: defineMutation(build, saveRepair),
    deleteMaintenanceRecords: defineMutation(build, deleteMaintenanceRecords),
  }),
})

export const {
  useCompleteTaskMutation,
  useCountAircraftFlightsQuery,
  useCountDueTasksQuery,
  useDeleteMaintenanceRecordsMutation,
  useGetMaintenanceDefaultsQuery,
  useGetRepairQuery,
  useGetTaskQuery,
  useGetTaskSnapshotQuery,
  useListMaintenanceQuery,
  useRescheduleTasksMutation,
  useSaveRepairMutation,
  useSaveTaskMutation,
} = maintenanceApi
