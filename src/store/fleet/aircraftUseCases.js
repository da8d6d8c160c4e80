import * as v from 'valibot'

import { aircraftSchema } from '../../domain/schemas'
import { getCurrentTimestamp } from '../../domain/time'
import { saveWithPhotos } from '../photos'

import { runWithinFreeLimit } from './fleetUseCases'

/** The aircraft with its totals and `photos`, or null. */
export async function getAircraft({ repository }, id) {
  const [aircraft] = await repository.aircraft.listWithTotals(id)
  if (!aircraft) return null
  return { ...aircraft, photos: await repository.photos.listForOwner({ aircraftId: id }) }
}

/** Creates the aircraft with `values.id`, or changes the given fields of the existing one. */
export function saveAircraft(context, { photos, ...values }) {
  return saveWithPhotos(context, { aircraftId: values.id }, photos, async (transaction) => {
    const existing = await transaction.aircraft.findById(values.id)
    const aircraft = v.parse(aircraftSchema, {
      createdAt: getCurrentTimestamp(),
      ...existing,
      ...values,
    })
    await runWithinFreeLimit(context, transaction, 'aircraft', () =>
      transaction.aircraft.upsertRecord(aircraft),
    )
  })
}
