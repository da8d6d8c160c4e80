import { getRecurrenceInterval, REMINDER_TIME } from '../../../domain/maintenance'

/** In each function, `t` is bound to the `maintenance` namespace. */

/** The due date in `dateStyle`, or "At 150 flights". */
export function describeDue(t, { formatDate }, task, dateStyle) {
  return task.trigger === 'date'
    ? formatDate(task.dueDate, dateStyle)
    : t('atFlightCount', { count: task.dueFlightCount })
}

/** "in 6 days", "due now" or "2 flights overdue". */
export function describeRemaining(t, { trigger, remainingCount, group }) {
  if (group === 'archived') return t('remaining.archived')
  if (remainingCount === 0) return t(`remaining.${trigger}.now`)
  const key = `remaining.${trigger}.${remainingCount > 0 ? 'ahead' : 'overdue'}`
  return t(key, { count: Math.abs(remainingCount) })
}

/** "Every 25 flights", or null if the task does not recur. */
export function describeRecurrence(t, task) {
  const count = getRecurrenceInterval(task)
  return count && t(`interval.${task.trigger}`, { count })
}

export function describeReminder(t, { formatTime }, trigger) {
  return t(`task.remindDescription.${trigger}`, { time: formatTime(REMINDER_TIME) })
}

export function describeRepairKind(t, repair) {
  return t(repair.taskId ? 'repair.fromTask' : 'repair.title')
}

/** The title is optional in a backup. */
export function getRepairTitle(t, repair) {
  return repair.title || t('repair.title')
}
