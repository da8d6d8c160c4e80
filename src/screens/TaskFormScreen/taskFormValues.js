import { getRecurrenceInterval } from '../../domain/maintenance'

/** `task` is a result of `getTask`, or only the `aircraftId` of a new task. */
export function toFormValues(task) {
  const hasRemainingFlights = task.trigger === 'flights' && task.remainingCount >= 0
  return {
    aircraftId: task.aircraftId,
    title: task.title ?? '',
    trigger: task.trigger ?? 'date',
    dueDate: task.dueDate ?? null,
    remainingFlightCount: hasRemainingFlights ? String(task.remainingCount) : '',
    isRecurring: Boolean(getRecurrenceInterval(task)),
    recurEveryDays: String(task.recurEveryDays ?? ''),
    recurEveryFlights: String(task.recurEveryFlights ?? ''),
    remind: task.remind ?? false,
  }
}
