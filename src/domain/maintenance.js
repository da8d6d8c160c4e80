import sortBy from 'lodash/sortBy'

import { addDays, countDaysBetween } from './time'

/**
 * What a task is measured against.
 *
 * @typedef {{ today: string, flightCount: number }} TaskReference
 */

export const REMINDER_TIME = '09:00:00'
export const OPEN_TASK_GROUPS = ['due', 'upcoming', 'later', 'archived']

const UPCOMING_WINDOW = { date: 7, flights: 3 }

/** Days or flights until the task is due, by its trigger. Negative when overdue. */
function getRemainingCount(task, { today, flightCount }) {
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

/** The due fields of a postponed task. An overdue task is postponed from the reference. */
export function getPostponedDue(task, reference, { dayCount, flightCount }) {
  const remainingCount = Math.max(0, getRemainingCount(task, reference))
  return task.trigger === 'date'
    ? { dueDate: addDays(reference.today, remainingCount + dayCount) }
    : { dueFlightCount: reference.flightCount + remainingCount + flightCount }
}

/** Days or flights from the task's start to its due value. A restored task can lack a start. */
function getScheduledCount(task) {
  const start = { today: task.startDate, flightCount: task.startFlightCount }
  const hasStart = (task.trigger === 'date' ? start.today : start.flightCount) !== null
  return hasStart ? getRemainingCount(task, start) : (getRecurrenceInterval(task) ?? 0)
}

function getElapsedFraction(task, remainingCount) {
  if (remainingCount <= 0) return 1
  return 1 - remainingCount / Math.max(remainingCount, getScheduledCount(task))
}

/**
 * Adds `group`, `remainingCount` and `elapsedFraction` to a task that has its aircraft's
 * `flightCount` and `isAircraftArchived`.
 */
export function addTaskProgress(task, today) {
  const reference = { today, flightCount: task.flightCount }
  const remainingCount = getRemainingCount(task, reference)
  return {
    ...task,
    group: task.isAircraftArchived ? 'archived' : getTaskGroup(task, reference),
    remainingCount,
    elapsedFraction: getElapsedFraction(task, remainingCount),
  }
}

/** Sorts results of `addTaskProgress`. The Upcoming window makes days and flights comparable. */
export function sortTasksByUrgency(tasks) {
  return sortBy(tasks, [(task) => task.remainingCount / UPCOMING_WINDOW[task.trigger], 'title'])
}
