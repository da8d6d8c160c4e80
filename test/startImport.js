import { DEFAULT_IMPORT_CHOICES, planImport } from '../src/domain/importPlan'
import { createImportReview, importFlights } from '../src/store/import'

import { startDevice } from './startDevice'

/**
 * Starts the store with the options of `createDevice`. `texts` holds the text of each file, and
 * `choices` the entries of the maps in DEFAULT_IMPORT_CHOICES, as plain objects.
 */
export async function startImport(deviceOptions) {
  const device = await startDevice(deviceOptions)
  const { runUseCase } = device

  async function planTexts(texts, choices = {}) {
    const files = texts.map((text) => ({
      name: 'Cub-2027-05-01.csv',
      bytes: new TextEncoder().encode(text),
    }))
    const review = await runUseCase(createImportReview, { files })
    const maps = Object.entries(choices).map(([name, map]) => [name, new Map(Object.entries(map))])
    return planImport(review, { ...DEFAULT_IMPORT_CHOICES, ...Object.fromEntries(maps) })
  }

  return {
    ...device,
    planTexts,
    importTexts: async (...args) => runUseCase(importFlights, { plan: await planTexts(...args) }),
    listFlights: () => device.repository.flights.listPage({ sortOrder: 'oldest', limit: 10_000 }),
  }
}

/** Each row is `date, aircraft, duration, battery, notes`. */
export function buildSheet(...rows) {
  return ['Date,Aircraft,Duration (sec),Battery,Notes', ...rows].join('\n')
}
