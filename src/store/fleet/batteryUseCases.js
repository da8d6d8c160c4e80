import * as v from 'valibot'

import { createCopyLabels } from '../../domain/fleet'
import { batterySchema } from '../../domain/schemas'

import { runWithinFreeLimit } from './fleetUseCases'

/** The battery with its totals, or null. */
export async function getBattery({ repository }, id) {
  const [battery] = await repository.batteries.listWithTotals(id)
  return battery ?? null
}

/** Creates the battery with `values.id`, or changes the given fields of the existing one. */
export function saveBattery(context, values) {
  return context.repository.transaction(async (transaction) => {
    const existing = await transaction.batteries.findById(values.id)
    const battery = v.parse(batterySchema, { ...existing, ...values })
    await runWithinFreeLimit(context, transaction, 'batteries', () =>
      transaction.batteries.upsertRecord(battery),
    )
  })
}

/** Copies keep the specifications and purchase date, and start with no cycles and no notes. */
export function addBatteryCopies(context, { id, copyIds }) {
  return context.repository.transaction(async (transaction) => {
    const batteries = await transaction.batteries.listAll()
    const isRepeatedRequest = batteries.some((battery) => copyIds.includes(battery.id))
    if (isRepeatedRequest) return

    const original = batteries.find((battery) => battery.id === id)
    const existingLabels = batteries.map((battery) => battery.label)
    const labels = createCopyLabels(original.label, existingLabels, copyIds.length)
    const copies = labels.map((label, index) => ({
      ...original,
      id: copyIds[index],
      label,
      cycleOffset: 0,
      notes: '',
      archived: false,
    }))
    await runWithinFreeLimit(context, transaction, 'batteries', () =>
      transaction.batteries.insertRecords(copies),
    )
  })
}
