import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDuration } from '../../../domain/duration'
import { joinBatteryLabels } from '../../../domain/flights'
import { findTargetAlert, getElapsedMs, getElapsedSec, getTimerStatus } from '../../../domain/timer'
import { useServices } from '../../../ServicesContext'
import { useGetTimerQuery } from '../../../store/timer'
import { createSerialQueue, ignoreError } from '../../../utils/async'
import { joinDetails } from '../../../utils/text'

const ALERT_CHECK_INTERVAL_MS = 500
const ALERT_PULSE_COUNTS = { warning: 1, target: 3 }

function useTargetAlerts(timer) {
  const { backgroundTimer, vibration } = useServices()

  useEffect(() => {
    if (!timer?.running || !timer.targetDurationSec) return undefined
    let previousSec = getElapsedSec(timer, Date.now())
    const intervalId = backgroundTimer.setInterval(() => {
      const currentSec = getElapsedSec(timer, Date.now())
      const alert = findTargetAlert(timer.targetDurationSec, previousSec, currentSec)
      if (alert) vibration.vibrate(ALERT_PULSE_COUNTS[alert])
      previousSec = currentSec
    }, ALERT_CHECK_INTERVAL_MS)
    return () => backgroundTimer.clearInterval(intervalId)
  }, [timer, backgroundTimer, vibration])
}

async function updateNotification(timerNotification, timer, t) {
  const status = getTimerStatus(timer)
  if (status === 'idle' || status === 'stopped') return timerNotification.hide()

  await timerNotification.requestPermission()
  const nowMs = Date.now()
  const pausedDuration = !timer.running && formatDuration(timer.accumulatedSec)
  const text = {
    title: joinDetails(t(`status.${status}`), pausedDuration),
    body: joinDetails(timer.aircraftName, joinBatteryLabels(timer)),
    channelName: t('title'),
  }
  return timerNotification.show(text, timer.running ? nowMs - getElapsedMs(timer, nowMs) : null)
}

function useTimerNotification(timer) {
  const { t } = useTranslation('timer')
  const { timerNotification } = useServices()
  // Keeps a `hide` from overtaking a `show` that waits for the permission prompt.
  const [enqueue] = useState(createSerialQueue)

  useEffect(() => {
    // The timer does not depend on its notification.
    if (timer) enqueue(() => updateNotification(timerNotification, timer, t)).catch(ignoreError)
  }, [timer, timerNotification, t, enqueue])
}

/** Vibrates at the target time and mirrors the timer in a notification, whichever screen is open. */
export default function TimerEffects() {
  const { data: timer } = useGetTimerQuery()
  useTargetAlerts(timer)
  useTimerNotification(timer)
  return null
}
