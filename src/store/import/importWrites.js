import pick from 'lodash/pick'
import * as v from 'valibot'

import { archiveBeyondLimit, getEntryRecords } from '../../domain/importPlan'
import { aircraftSchema, batterySchema, flightSchema } from '../../domain/schemas'
import { getCurrentTimestamp } from '../../domain/time'
import { assertWithinLimit } from '../../formats/backup'
import { createId } from '../../utils/createId'
import { createProgressReporter, processInChunks } from '../../utils/progress'
import { invalidateRecords } from '../api'
import { getAvailableSlotCount } from '../fleet'

const SCHEMA_BY_KIND = { aircraft: aircraftSchema, batteries: batterySchema }

/**
 * What an import wrote.
 *
 * @typedef {object} ImportResult
 * @property {string[]} flightIds
 * @property {number} totalDurationSec
 * @property {object[]} newAircraft
 * @property {object[]} newBatteries
 * @property {{ aircraft: object, totals: object }[]} previousTotals Starting totals to restore.
 */

/**
 * Writes the result of `planImport` in one transaction. It only inserts flights, so a plan that is
 * out of date fails on the unique id and changes nothing.
 *
 * @returns {Promise<ImportResult>}
 */
export async function importFlights(context, { plan, onProgress }) {
  const now = getCurrentTimestamp()
  const result = await context.repository.transaction(async (transaction) => {
    const { flightCount } = await transaction.flights.getTotals({})
    // A larger logbook could not be backed up.
    assertWithinLimit('flightCount', flightCount + plan.checkedEntries.length)

    const transactionContext = { ...context, repository: transaction }
    const newAircraft = await insertDrafts(transactionContext, 'aircraft', plan.newAircraft, now)
    const newBatteries = await insertDrafts(transactionContext, 'batteries', plan.newBatteries, now)

    function createFlight(entry) {
      const { startedAt, durationSec, site, conditions, notes } = entry.flight
      const { aircraft, batteries } = getEntryRecords(plan.mapping, entry)
      const [batteryId, secondBatteryId] = batteries.map(({ id }) => newBatteries.get(id)?.id ?? id)
      return v.parse(flightSchema, {
        id: entry.id,
        aircraftId: newAircraft.get(aircraft.id)?.id ?? aircraft.id,
        batteryId,
        secondBatteryId,
        startedAt,
        durationSec,
        site,
        conditions,
        notes,
        createdAt: now,
        updatedAt: now,
      })
    }
    function insertFlights(onInsertProgress) {
      const reportProgress = createProgressReporter(onInsertProgress)
      return processInChunks(plan.checkedEntries, reportProgress, (entries) =>
        transaction.flights.insertRecords(entries.map(createFlight)),
      )
    }
    const isMostOfLogbook = plan.checkedEntries.length > flightCount
    if (isMostOfLogbook) await transaction.flights.runWithoutIndexes(insertFlights, onProgress)
    else await insertFlights(onProgress)

    const reductions = plan.reductions.filter(({ isEnabled }) => isEnabled)
    return {
      flightIds: plan.checkedEntries.map(({ id }) => id),
      totalDurationSec: plan.totalDurationSec,
      newAircraft: [...newAircraft.values()],
      newBatteries: [...newBatteries.values()],
      previousTotals: await replaceStartingTotals(transaction, reductions),
    }
  })
  context.dispatch(invalidateRecords())
  return result
}

/** Reverts `result`, an `ImportResult`, in one transaction. */
export async function undoImport({ repository, dispatch }, { result, onProgress }) {
  await repository.transaction(async (transaction) => {
    await processInChunks(result.flightIds, createProgressReporter(onProgress), (ids) =>
      transaction.flights.deleteMatching({ ids }),
    )
    await transaction.aircraft.deleteByIds(result.newAircraft.map(({ id }) => id))
    await transaction.batteries.deleteByIds(result.newBatteries.map(({ id }) => id))
    await replaceStartingTotals(transaction, result.previousTotals)
  })
  dispatch(invalidateRecords())
}

/** Returns the new records by draft id. The tier can have changed since the review. */
async function insertDrafts(context, kind, drafts, createdAt) {
  const slotCount = await getAvailableSlotCount(context, kind)
  const records = archiveBeyondLimit(drafts, slotCount).map((draft) =>
    v.parse(SCHEMA_BY_KIND[kind], { ...draft, id: createId(), createdAt }),
  )
  await context.repository[kind].insertRecords(records)
  return new Map(drafts.map((draft, index) => [draft.id, records[index]]))
}

/** Returns the changes that restore the replaced totals. */
async function replaceStartingTotals(transaction, changes) {
  const inverseChanges = []
  for (const { aircraft, totals } of changes) {
    const stored = await transaction.aircraft.findById(aircraft.id)
    await transaction.aircraft.upsertRecord(v.parse(aircraftSchema, { ...stored, ...totals }))
    inverseChanges.push({ aircraft, totals: pick(stored, Object.keys(totals)) })
  }
  return inverseChanges
}
