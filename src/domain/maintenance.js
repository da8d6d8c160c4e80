import { addDays, countDaysBetween } from './time'

/**
 * What a task is measured against.
 *
 * @typedef {{ today: string, flightCount: number }} TaskReference
 */

const UPCOMING_WINDOW = { date: 7, flights: 3 }

/** Days or flights until the task is due, by its trigger. Negative when overdue. */
export function getRemainingCount(task, { today, flightCount }) {
  return task.trigger === 'date'
    ? countDaysBetween(today, task.dueDate)
    : task.dueFlightCount - flightCount
}

/** @returns {'due' | 'upcoming' | 'later' | 'done'} */
export function getTaskGroup(task, reference) {
  if (task.status === 'done') return 'done'
  const remainingCount = getRemainingCount(task, reference)
  if (remainingCount <= 0) return 'due'
  return remainingCount <= UPCOMING_WINDOW[task.trigger] ? 'upcoming' : 'later'
}

/** Days or flights between occurrences, by the task's trigger. Null if it does not recur. */
export function getRecurrenceInterval(task) {
  return task.trigger === 'date' ? task.recurEveryDays : task.recurEveryFlights
}

/** The due fields of the occurrence that follows a recurring task. */
export function getNextDue(task, flightCount) {
  return task.trigger === 'date'
    ? { dueDate: addDays(task.dueDate, task.recurEveryDays) }
    : { dueFlightCount: flightCount + task.recurEveryFlights }
}
