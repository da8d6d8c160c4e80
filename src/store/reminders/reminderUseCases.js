import partition from 'lodash/partition'

import { REMINDER_TIME } from '../../domain/maintenance'
import { getToday, toDeviceDate } from '../../domain/time'
import { selectIsPremium } from '../premium'
import { getTranslator } from '../settings'

// iOS keeps at most 64 pending notifications.
const MAX_SCHEDULED_COUNT = 60

function createReminderText(t, task) {
  return {
    title: task.title,
    body: t(`maintenance:reminder.${task.trigger}`, {
      aircraftName: task.aircraftName,
      count: task.dueFlightCount ?? undefined,
    }),
    channelName: t('maintenance:reminder.channelName'),
  }
}

async function canNotify({ services, getState }) {
  return selectIsPremium(getState()) && (await services.reminders.getPermission()) === 'granted'
}

/** The reminders of today and later dates, soonest first. */
async function listDateReminders(context) {
  if (!(await canNotify(context))) return []
  const tasks = await context.repository.tasks.listWithDateReminder(getToday())
  const t = getTranslator(context)
  return tasks.map((task) => ({
    id: task.id,
    when: toDeviceDate(task.dueDate, REMINDER_TIME),
    text: createReminderText(t, task),
  }))
}

/**
 * Makes the pending notifications equal to those that the tasks require. A reminder's id is its
 * task's id.
 *
 * @param {Map<string, string>} scheduledJsonById What earlier calls scheduled. A reminder that is
 *   unchanged and still pending is not scheduled again.
 */
export async function reconcileReminders(context, scheduledJsonById) {
  const { reminders } = context.services
  const [futureReminders, elapsedReminders] = partition(
    await listDateReminders(context),
    ({ when }) => when.getTime() > Date.now(),
  )
  const expectedReminders = futureReminders.slice(0, MAX_SCHEDULED_COUNT)
  const isChanged = (reminder) =>
    scheduledJsonById.has(reminder.id) &&
    scheduledJsonById.get(reminder.id) !== JSON.stringify(reminder)
  // Android can deliver an inexact alarm late, so one that is still pending after its time is kept.
  const delayedReminders = elapsedReminders.filter((reminder) => !isChanged(reminder))
  const expectedIds = [...expectedReminders, ...delayedReminders].map((reminder) => reminder.id)
  const pendingIds = await reminders.listScheduledIds()

  for (const id of pendingIds) {
    if (!expectedIds.includes(id)) await reminders.cancel(id)
  }
  for (const reminder of expectedReminders) {
    const json = JSON.stringify(reminder)
    if (pendingIds.includes(reminder.id) && scheduledJsonById.get(reminder.id) === json) continue
    await reminders.schedule(reminder.id, reminder.when, reminder.text)
    scheduledJsonById.set(reminder.id, json)
  }
}

/** Displays the reminders of the flight-count tasks that a saved flight has made due. */
export async function showFlightCountReminders(context, dueTasks) {
  const tasks = dueTasks.filter((task) => task.remind)
  if (tasks.length === 0 || !(await canNotify(context))) return
  const t = getTranslator(context)
  for (const task of tasks) {
    await context.services.reminders.schedule(task.id, new Date(), createReminderText(t, task))
  }
}
