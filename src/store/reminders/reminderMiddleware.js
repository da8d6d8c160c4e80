import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit'

import { createSerialQueue } from '../../utils/async'
import { isRecordsInvalidation } from '../api'
import { tasksBecameDue } from '../flights'
import { entitlementReceived } from '../premium'
import { appStarted, selectSessionStatus } from '../session'
import { settingsChanged } from '../settings'

import { reconcileReminders, showFlightCountReminders } from './reminderUseCases'

/** Runs the reminder use cases after the actions that affect them. No write waits for them. */
export function createReminderMiddleware(dependencies) {
  const { middleware, startListening } = createListenerMiddleware()
  const enqueue = createSerialQueue()
  const scheduledJsonById = new Map()

  function runUseCase(execute, argument, { dispatch, getState }) {
    if (selectSessionStatus(getState()) !== 'ready') return undefined
    return enqueue(() => execute({ ...dependencies, dispatch, getState }, argument))
  }

  startListening({
    matcher: isAnyOf(appStarted, entitlementReceived, isRecordsInvalidation, settingsChanged),
    effect: (_action, listenerApi) =>
      runUseCase(reconcileReminders, scheduledJsonById, listenerApi),
  })
  startListening({
    actionCreator: tasksBecameDue,
    effect: (action, listenerApi) =>
      runUseCase(showFlightCountReminders, action.payload, listenerApi),
  })

  return middleware
}
