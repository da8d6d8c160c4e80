import { Linking, Platform } from 'react-native'

import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native'

import { yieldToEventLoop } from '../utils/async'
import { createReminders, createTimerNotification } from './notifications'

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'))

const TEXT = { title: 'Extra 330', body: 'Check the hinges', channelName: 'Maintenance' }
const FUTURE_DATE = new Date('2100-06-12T09:00:00Z')
const PAST_DATE = new Date('2020-06-12T09:00:00Z')
const ANDROID_ONLY_CALL_COUNT = Platform.select({ android: 1, ios: 0 })

function mockPermission(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus })
  notifee.requestPermission.mockResolvedValue({ authorizationStatus })
}

function listDisplayedNotifications() {
  return notifee.displayNotification.mock.calls.flat()
}

beforeEach(() => {
  jest.clearAllMocks()
  mockPermission(AuthorizationStatus.AUTHORIZED)
  notifee.getInitialNotification.mockResolvedValue(null)
})

describe('reminders', () => {
  let reminders

  beforeEach(() => {
    reminders = createReminders()
  })

  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('reports the status %s as %s', async (statusName, expectedPermission) => {
    mockPermission(AuthorizationStatus[statusName])

    expect(await reminders.getPermission()).toBe(expectedPermission)
    expect(await reminders.requestPermission()).toBe(expectedPermission)
  })

  it('schedules an inexact alarm under the task id', async () => {
    expect(await reminders.schedule('task-1', FUTURE_DATE, TEXT)).toBe('task-1')
    expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
      { id: 'task-1', title: TEXT.title, body: TEXT.body },
      {
        timestamp: FUTURE_DATE.getTime(),
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    ])
  })

  it('displays a past reminder at once, in place of the pending one', async () => {
    await reminders.schedule('task-1', PAST_DATE, TEXT)

    expect(listDisplayedNotifications()).toMatchObject([{ id: 'task-1' }])
    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('task-1')
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled()
  })

  it('escapes the text where it is parsed as HTML', async () => {
    await reminders.schedule('task-1', PAST_DATE, { ...TEXT, body: 'Play <b> 1 mm' })

    expect(listDisplayedNotifications()[0].body).toBe(
      Platform.select({ android: 'Play &lt;b&gt; 1 mm', ios: 'Play <b> 1 mm' }),
    )
  })

  it('rejects if the system refuses the reminder', async () => {
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error('Too many alarms'))

    await expect(reminders.schedule('task-1', FUTURE_DATE, TEXT)).rejects.toThrow('Too many alarms')
  })

  it('cancels the pending reminder and keeps a displayed one', async () => {
    await reminders.cancel('task-1')

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('task-1')
    expect(notifee.cancelNotification).not.toHaveBeenCalled()
    expect(notifee.cancelDisplayedNotification).not.toHaveBeenCalled()
  })

  it('opens the system settings', async () => {
    await reminders.openSettings()

    expect(
      Platform.select({ android: notifee.openNotificationSettings, ios: Linking.openSettings }),
    ).toHaveBeenCalled()
  })

  describe('subscribeToPress', () => {
    const listener = jest.fn()

    function emitEvent(methodName, id, type = EventType.PRESS) {
      return notifee[methodName].mock.lastCall[0]({ type, detail: { notification: { id } } })
    }

    it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async (name) => {
      reminders.subscribeToPress(listener)

      await emitEvent(name, 'task-1')

      expect(listener).toHaveBeenCalledTimes(1)
    })

    it('reports a press that preceded the subscription once', async () => {
      await emitEvent('onBackgroundEvent', 'task-1')

      reminders.subscribeToPress(listener)
      reminders.subscribeToPress(listener)

      expect(listener).toHaveBeenCalledTimes(1)
    })

    it("reports the press in Android's launch intent once", async () => {
      notifee.getInitialNotification.mockResolvedValue({ notification: { id: 'task-1' } })

      reminders.subscribeToPress(listener)
      reminders.subscribeToPress(listener)
      await yieldToEventLoop()

      expect(listener).toHaveBeenCalledTimes(ANDROID_ONLY_CALL_COUNT)
    })

    it.each([
      ['a press on the timer notification', 'flight-timer', EventType.PRESS],
      ['a dismissed reminder', 'task-1', EventType.DISMISSED],
    ])('ignores %s', async (_description, id, type) => {
      reminders.subscribeToPress(listener)

      await emitEvent('onForegroundEvent', id, type)

      expect(listener).not.toHaveBeenCalled()
    })

    it('reports nothing after unsubscribe', async () => {
      const unsubscribe = reminders.subscribeToPress(listener)
      unsubscribe()

      await emitEvent('onForegroundEvent', 'task-1')

      expect(listener).not.toHaveBeenCalled()
    })
  })
})

describe('timerNotification', () => {
  const timerNotification = createTimerNotification()

  it('displays an ongoing chronometer on Android only', async () => {
    await timerNotification.show(TEXT, 5000)

    const android = { ongoing: true, showChronometer: true, timestamp: 5000 }
    expect(listDisplayedNotifications()).toMatchObject(
      Platform.select({ android: [{ id: 'flight-timer', android }], ios: [] }),
    )
  })

  it('has no chronometer while the timer is paused', async () => {
    await timerNotification.show(TEXT, null)

    expect(listDisplayedNotifications()).toHaveLength(ANDROID_ONLY_CALL_COUNT)
    expect(listDisplayedNotifications()).not.toHaveProperty('0.android.showChronometer')
  })

  it('displays nothing without permission', async () => {
    mockPermission(AuthorizationStatus.DENIED)

    await timerNotification.show(TEXT, 5000)

    expect(listDisplayedNotifications()).toEqual([])
  })

  it('stays hidden if hide is called before show has finished', async () => {
    const displayedIds = new Set()
    notifee.displayNotification.mockImplementation(async ({ id }) => displayedIds.add(id))
    notifee.cancelDisplayedNotification.mockImplementation(async (id) => displayedIds.delete(id))

    await Promise.all([timerNotification.show(TEXT, 5000), timerNotification.hide()])

    expect([...displayedIds]).toEqual([])
  })

  it('requests permission on Android only', async () => {
    await timerNotification.requestPermission()

    expect(notifee.requestPermission).toHaveBeenCalledTimes(ANDROID_ONLY_CALL_COUNT)
  })

  it('does not request permission again after a denial', async () => {
    mockPermission(AuthorizationStatus.DENIED)
    const { requestPermission } = createTimerNotification()

    await requestPermission()
    await requestPermission()

    expect(notifee.requestPermission).toHaveBeenCalledTimes(ANDROID_ONLY_CALL_COUNT)
  })
})
