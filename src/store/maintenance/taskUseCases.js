import * as v from 'valibot'

import { getNextDue, getRecurrenceInterval } from '../../domain/maintenance'
import { repairSchema, taskSchema } from '../../domain/schemas'
import { getToday } from '../../domain/time'
import { createId } from '../../utils/createId'
import { assertPremium, selectIsPremium } from '../premium'

const PREMIUM_FIELDS = ['recurEveryDays', 'recurEveryFlights', 'remind']

/** Keeping or clearing a Premium field is free, so a task stays editable after a refund. */
function setsPremiumField(task, existing) {
  return PREMIUM_FIELDS.some((field) => task[field] && task[field] !== existing?.[field])
}

async function getExistingTask(transaction, id) {
  const task = await transaction.tasks.findById(id)
  if (!task) throw new RangeError(`task id ${id} does not exist`)
  return task
}

/**
 * Creates the task with `values.id`, or changes the given fields of the existing one.
 * `remainingFlightCount` sets `dueFlightCount` relative to the aircraft's current flight count.
 */
export function saveTask(context, { remainingFlightCount = null, ...values }) {
  return context.repository.transaction(async (transaction) => {
    const existing = await transaction.tasks.findById(values.id)
    const fields = { status: 'open', ...existing, ...values }
    const flightCount = await transaction.aircraft.countFlights(fields.aircraftId)

    if (fields.trigger === 'date') fields.dueFlightCount = null
    else if (remainingFlightCount !== null)
      fields.dueFlightCount = flightCount + remainingFlightCount

    const keepsStart =
      existing?.aircraftId === fields.aircraftId && existing?.trigger === fields.trigger
    const start = keepsStart ? {} : { startDate: getToday(), startFlightCount: flightCount }
    const task = v.parse(taskSchema, { ...fields, ...start })
    if (setsPremiumField(task, existing)) assertPremium(context, 'reminders')
    await transaction.tasks.upsertRecord(task)
  })
}

/**
 * Marks a task done, records its repair and, with Premium, creates the next occurrence of a
 * recurring task. A task that is already done is left unchanged.
 *
 * @param {object} argument
 * @param {string} argument.taskId
 * @param {{ id: string, date: string, notes: string, costCents: number | null }} argument.repair
 * @param {{ dueDate: string } | { dueFlightCount: number }} [argument.nextDue] Replaces the result
 *   of `getNextDue`.
 * @returns {Promise<{ nextTask: object | null }>}
 */
export function completeTask({ repository, getState }, { taskId, repair, nextDue }) {
  return repository.transaction(async (transaction) => {
    const task = await getExistingTask(transaction, taskId)
    if (task.status === 'done') return { nextTask: null }

    const { aircraftId, title, flightCount } = task
    await transaction.tasks.upsertRecord({ ...task, status: 'done' })
    await transaction.repairs.upsertRecord(
      v.parse(repairSchema, { ...repair, aircraftId, taskId, title }),
    )
    if (getRecurrenceInterval(task) === null || !selectIsPremium(getState())) {
      return { nextTask: null }
    }

    const nextTask = v.parse(taskSchema, {
      ...task,
      ...(nextDue ?? getNextDue(task, flightCount)),
      id: createId(),
      startDate: repair.date,
      startFlightCount: flightCount,
    })
    await transaction.tasks.upsertRecord(nextTask)
    return { nextTask }
  })
}

/** Each of `changes` is a task's `id` with its absolute due value, so a repeated call is harmless. */
export function rescheduleTasks({ repository }, changes) {
  return repository.transaction(async (transaction) => {
    for (const change of changes) {
      const task = await getExistingTask(transaction, change.id)
      const { dueDate, dueFlightCount } = { ...task, ...change }
      await transaction.tasks.upsertRecord(
        v.parse(taskSchema, { ...task, dueDate, dueFlightCount }),
      )
    }
  })
}
