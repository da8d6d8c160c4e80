import * as v from 'valibot'

import { repairSchema } from '../../domain/schemas'

/** Creates the repair with `values.id`, or changes the given fields of the existing one. */
export function saveRepair({ repository }, values) {
  return repository.transaction(async (transaction) => {
    const existing = await transaction.repairs.findById(values.id)
    await transaction.repairs.upsertRecord(v.parse(repairSchema, { ...existing, ...values }))
  })
}

/** A done task is listed only through its repair, so it is deleted with that repair. */
export function deleteMaintenanceRecords({ repository }, { taskIds = [], repairIds = [] }) {
  return repository.transaction(async (transaction) => {
    await transaction.tasks.deleteByIds(taskIds)
    await transaction.tasks.deleteCompletedBy(repairIds)
    await transaction.repairs.deleteByIds(repairIds)
  })
}
