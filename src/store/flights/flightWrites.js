import { createAction } from '@reduxjs/toolkit'
import * as v from 'valibot'

import { flightSchema } from '../../domain/schemas'
import { getCurrentTimestamp } from '../../domain/time'
import { IDLE_TIMER } from '../../domain/timer'
import { runWithPhotoCleanup, saveWithPhotos } from '../photos'

import { readRecentDefaults } from './flightReads'

export const tasksBecameDue = createAction('flights/tasksBecameDue')

/**
 * Creates the flight with `values.id`, or changes the given fields of the existing one.
 * `resetsTimer` clears the timer in the same transaction, so that its value is saved exactly once.
 *
 * @returns {Promise<{ dueTasks: object[] }>} The flight-count tasks that this flight made due.
 */
export async function saveFlight(context, { photos, resetsTimer = false, ...values }) {
  const now = getCurrentTimestamp()
  const owner = { flightId: values.id }

  const dueTasks = await saveWithPhotos(context, owner, photos, async (transaction) => {
    const existing = await transaction.flights.findById(values.id)
    const flight = v.parse(flightSchema, { createdAt: now, ...existing, ...values, updatedAt: now })
    await transaction.flights.upsertRecord(flight)
    if (resetsTimer) await transaction.timer.setTimer(IDLE_TIMER)

    const incrementsCount = existing?.aircraftId !== flight.aircraftId
    return incrementsCount ? transaction.tasks.listDueAtCurrentCount(flight.aircraftId) : []
  })

  if (dueTasks.length > 0) context.dispatch(tasksBecameDue(dueTasks))
  return { dueTasks }
}

/** Saves a flight that starts now, with the recent site and conditions. */
export async function repeatFlight(context, values) {
  const defaults = await readRecentDefaults(context)
  return saveFlight(context, { ...defaults, ...values, startedAt: getCurrentTimestamp() })
}

/** @param {import('../../repository/flightFilter').FlightFilter} filter */
export async function deleteFlights(context, filter) {
  const { repository } = context
  const photoPaths = await repository.photos.listPathsForFlights(filter)
  await runWithPhotoCleanup(context, photoPaths, () =>
    repository.transaction((transaction) => transaction.flights.deleteMatching(filter)),
  )
}
