import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { addDays, SECOND_MS, toDeviceDate } from '../domain/time'
import { useServices } from '../ServicesContext'
import { toThunk } from '../store'
import { finishStartUp, resumeApp, startApp } from '../store/lifecycle'
import { applyBillingResult } from '../store/premium'
import { selectDeviceLocale, selectToday } from '../store/session'

function useResumeAtMidnight(isEnabled) {
  const dispatch = useDispatch()
  const today = useSelector(selectToday)
  // A new object after each resume, which restarts the timeout: it does not run while suspended.
  const deviceLocale = useSelector(selectDeviceLocale)

  useEffect(() => {
    if (!isEnabled) return undefined
    const delayMs = toDeviceDate(addDays(today, 1)).getTime() - Date.now() + SECOND_MS
    const timeoutId = setTimeout(() => dispatch(toThunk(resumeApp)), delayMs)
    return () => clearTimeout(timeoutId)
  }, [isEnabled, today, deviceLocale, dispatch])
}

/** Starts the app, then connects the store to the clock, the app state and the app store. */
export function useAppLifecycle(status) {
  const dispatch = useDispatch()
  const { billing, splashScreen } = useServices()
  const isReady = status === 'ready'

  useEffect(() => {
    if (status === 'starting') dispatch(toThunk(startApp))
    else splashScreen.hide()
  }, [status, dispatch, splashScreen])

  useEffect(() => {
    if (!isReady) return undefined
    const unsubscribeFromBilling = billing.subscribe((result) =>
      dispatch(toThunk(applyBillingResult, result)),
    )
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') dispatch(toThunk(resumeApp))
    })
    dispatch(toThunk(finishStartUp))
    return () => {
      unsubscribeFromBilling()
      appStateSubscription.remove()
    }
  }, [isReady, billing, dispatch])

  useResumeAtMidnight(isReady)
}
