import difference from 'lodash/difference'

import { AppError } from '../../domain/AppError'
import { countAvailableSlots, FREE_ACTIVE_LIMIT } from '../../domain/fleet'
import { runWithPhotoCleanup } from '../photos'
import { selectIsPremium } from '../premium'

/** How many more aircraft or batteries can become active. `Infinity` with Premium. */
export async function getAvailableSlotCount({ repository, getState }, kind) {
  const { activeCount } = await repository.fleet.countRecords(kind)
  return countAvailableSlots({ kind, activeCount, isPremium: selectIsPremium(getState()) })
}

/**
 * Runs `write` in `transaction`, and throws if it made more records active than the tier allows.
 * Records that are already over the limit, as after a refund, stay editable.
 */
export async function runWithinFreeLimit({ getState }, transaction, kind, write) {
  const before = await transaction.fleet.countRecords(kind)
  await write()
  const { activeCount } = await transaction.fleet.countRecords(kind)

  const isPremium = selectIsPremium(getState())
  const slotCount = countAvailableSlots({ kind, activeCount: before.activeCount, isPremium })
  if (activeCount - before.activeCount > slotCount) {
    const message = `${kind} activeCount ${activeCount} exceeds limit ${FREE_ACTIVE_LIMIT[kind]}`
    throw new AppError('premiumRequired', message, { feature: kind })
  }
}

export function setFleetArchived(context, { kind, ids, archived }) {
  return context.repository.transaction((transaction) =>
    runWithinFreeLimit(context, transaction, kind, () =>
      transaction.fleet.setArchived(kind, ids, archived),
    ),
  )
}

/** The members of `ids` that have no flights, and the tasks and repairs that are deleted with them. */
export async function previewFleetDeletion({ repository }, { kind, ids }) {
  const idsWithFlights = await repository.fleet.listIdsWithFlights(kind, ids)
  const deletableIds = difference(ids, idsWithFlights)
  const isAffected = (record) => deletableIds.includes(record.aircraftId)
  const tasks = await repository.tasks.listOpen()
  const repairs = await repository.repairs.listAll()
  return {
    deletableIds,
    tasks: tasks.filter(isAffected),
    repairs: repairs.filter(isAffected),
  }
}

/** The foreign keys of `flights` make this fail for a record that has flights. */
export async function deleteFleetRecords(context, { kind, ids }) {
  const { repository } = context
  const photoPaths = await repository.photos.listPathsForAircraft(ids)
  await runWithPhotoCleanup(context, photoPaths, () => repository[kind].deleteByIds(ids))
}
