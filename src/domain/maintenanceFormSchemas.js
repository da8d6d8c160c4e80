import * as v from 'valibot'

import { parseCostEntry } from './cost'
import { getRecurrenceInterval } from './maintenance'
import { MAX_RECURRENCE_INTERVAL, repairSchema, taskSchema } from './schemas'
import {
  calendarDateSchema,
  createInputSchema,
  createIntegerSchema,
  parseIntegerEntry,
} from './validation'

const remainingCountSchema = createIntegerSchema(0, MAX_RECURRENCE_INTERVAL)
const intervalInputSchema = createInputSchema(
  parseIntegerEntry,
  createIntegerSchema(1, MAX_RECURRENCE_INTERVAL),
)
const hiddenFieldSchema = v.pipe(
  v.unknown(),
  v.transform(() => null),
)

/** A hidden field keeps its text in the form, is not validated, and submits null. */
function validateIfVisible(isVisible, schema) {
  return isVisible ? schema : hiddenFieldSchema
}

/**
 * "In N flights" cannot express an overdue task. Its field can stay empty, which keeps the due
 * value, unless the task moves to an aircraft with another flight count.
 */
export function canKeepDueFlightCount(task, aircraftId) {
  return task.trigger === 'flights' && task.remainingCount < 0 && task.aircraftId === aircraftId
}

export function createTaskFormSchema(task) {
  return v.lazy(({ aircraftId, trigger, isRecurring }) => {
    const isByDate = trigger === 'date'
    const remainingInputSchema = createInputSchema(
      parseIntegerEntry,
      canKeepDueFlightCount(task, aircraftId)
        ? v.nullable(remainingCountSchema)
        : remainingCountSchema,
    )
    return v.object({
      aircraftId: taskSchema.entries.aircraftId,
      title: taskSchema.entries.title,
      trigger: taskSchema.entries.trigger,
      dueDate: validateIfVisible(isByDate, calendarDateSchema),
      remainingFlightCount: validateIfVisible(!isByDate, remainingInputSchema),
      recurEveryDays: validateIfVisible(isRecurring && isByDate, intervalInputSchema),
      recurEveryFlights: validateIfVisible(isRecurring && !isByDate, intervalInputSchema),
      remind: taskSchema.entries.remind,
    })
  })
}

const repairEntries = {
  date: repairSchema.entries.date,
  costCents: createInputSchema(parseCostEntry, repairSchema.entries.costCents),
  notes: repairSchema.entries.notes,
}

export const repairFormSchema = v.object({
  ...repairEntries,
  aircraftId: repairSchema.entries.aircraftId,
  title: taskSchema.entries.title,
})

/** The output holds the `repair` fields and, for a recurring task, `nextDue`. */
export function createCompletionFormSchema(task) {
  const isRecurring = getRecurrenceInterval(task) !== null
  const isByDate = task.trigger === 'date'
  return v.pipe(
    v.object({
      ...repairEntries,
      dueDate: validateIfVisible(isRecurring && isByDate, calendarDateSchema),
      remainingFlightCount: validateIfVisible(isRecurring && !isByDate, intervalInputSchema),
    }),
    v.transform(({ dueDate, remainingFlightCount, ...repair }) => {
      if (!isRecurring) return { repair }
      const nextDue = isByDate
        ? { dueDate }
        : { dueFlightCount: task.flightCount + remainingFlightCount }
      return { repair, nextDue }
    }),
  )
}

export const postponeFormSchema = v.object({
  dayCount: intervalInputSchema,
  flightCount: intervalInputSchema,
})
