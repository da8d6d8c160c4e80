import { Linking, Platform } from 'react-native'

import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native'
import escape from 'lodash/escape'
import once from 'lodash/once'

import { createSerialQueue, ignoreError } from '../utils/async'

const TIMER_NOTIFICATION_ID = 'flight-timer'

const REMINDER_CHANNEL = {
  id: 'reminders',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
}
const TIMER_CHANNEL = {
  id: 'timer',
  importance: AndroidImportance.LOW,
  vibration: false,
  badge: false,
}

const ANDROID_OPTIONS = {
  smallIcon: 'ic_notification',
  color: '#145A96',
  // Without `pressAction`, a press does not open the app.
  pressAction: { id: 'default' },
}

/**
 * Call it while the entry point loads: it registers the handler of Android's headless task.
 *
 * @returns {import('../ServicesContext').Reminders}
 */
export function createReminders() {
  return {
    getPermission,
    requestPermission: async () => convertPermission(await notifee.requestPermission()),
    schedule: scheduleReminder,
    cancel: (id) => notifee.cancelTriggerNotification(id),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    subscribeToPress: observeReminderPresses(),
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  }
}

/** @returns {import('../ServicesContext').TimerNotification} */
export function createTimerNotification() {
  if (Platform.OS !== 'android') {
    return { show: async () => {}, hide: async () => {}, requestPermission: async () => {} }
  }

  // `show` takes several native calls. Unqueued, it could finish after a later `hide`.
  const enqueue = createSerialQueue()
  return {
    show: (text, chronometerStartMs) => enqueue(() => displayTimer(text, chronometerStartMs)),
    hide: () => enqueue(() => notifee.cancelDisplayedNotification(TIMER_NOTIFICATION_ID)),
    // Android shows the prompt again after a first denial, which would interrupt the same flight.
    requestPermission: once(async () => {
      await notifee.requestPermission().catch(ignoreError)
    }),
  }
}

// Android has no `undetermined` status: it reports `denied` until the user grants the permission.
async function getPermission() {
  return convertPermission(await notifee.getNotificationSettings())
}

function convertPermission({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined'
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted'
}

async function scheduleReminder(taskId, when, { title, body, channelName }) {
  // Creating an existing channel renames it, so that it follows the app's language.
  await notifee.createChannel({ ...REMINDER_CHANNEL, name: channelName })
  const notification = {
    id: taskId,
    ...formatText(title, body),
    android: { ...ANDROID_OPTIONS, channelId: REMINDER_CHANNEL.id },
    ios: { sound: 'default' },
  }

  if (when.getTime() <= Date.now()) {
    await notifee.cancelTriggerNotification(taskId)
    return notifee.displayNotification(notification)
  }
  return notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: when.getTime(),
    // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  })
}

async function displayTimer({ title, body, channelName }, chronometerStartMs) {
  if ((await getPermission()) !== 'granted') return

  await notifee.createChannel({ ...TIMER_CHANNEL, name: channelName })
  await notifee.displayNotification({
    id: TIMER_NOTIFICATION_ID,
    ...formatText(title, body),
    android: {
      ...ANDROID_OPTIONS,
      channelId: TIMER_CHANNEL.id,
      ongoing: true,
      autoCancel: false,
      ...(chronometerStartMs !== null && { showChronometer: true, timestamp: chronometerStartMs }),
    },
  })
}

// Android parses `title` and `body` as HTML, and both hold names that the user typed.
function formatText(title, body) {
  return Platform.OS === 'android' ? { title: escape(title), body: escape(body) } : { title, body }
}

/** Returns the subscribe function. A press that precedes the subscription is reported to it. */
function observeReminderPresses() {
  const listeners = new Set()
  let hasUnreportedPress = false

  function reportPress(notification) {
    if (!notification || notification.id === TIMER_NOTIFICATION_ID) return
    hasUnreportedPress = listeners.size === 0
    listeners.forEach((listener) => listener())
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) reportPress(detail.notification)
  }

  // Android reads it from the activity's intent, so each call would report the same press again.
  // iOS delivers the launching press as an event.
  const reportLaunchPress = once(async () => {
    if (Platform.OS === 'android')
      reportPress((await notifee.getInitialNotification())?.notification)
  })

  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent(handleEvent)

  return function subscribeToPress(listener) {
    listeners.add(listener)
    if (hasUnreportedPress) {
      hasUnreportedPress = false
      listener()
    }
    reportLaunchPress().catch(ignoreError)
    return () => {
      listeners.delete(listener)
    }
  }
}
