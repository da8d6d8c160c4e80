import { SECOND_MS, toTimestamp } from './time'

/**
 * Every transition returns the timer unchanged when it does not apply, so a double tap is harmless.
 *
 * @typedef {object} Timer
 * @property {boolean} running
 * @property {boolean} stopped The value is final and persists until it is saved or discarded.
 * @property {string | null} startedAt ISO instant of the last start or resume.
 * @property {number} accumulatedSec Whole seconds counted before `startedAt`.
 * @property {number} remainderMs The fraction of a second beyond `accumulatedSec`.
 * @property {string | null} firstStartedAt Timestamp that becomes the flight's `startedAt`.
 * @property {string | null} aircraftId
 * @property {string | null} batteryId
 * @property {string | null} secondBatteryId
 */

/** @type {Timer} */
export const IDLE_TIMER = {
  running: false,
  stopped: false,
  startedAt: null,
  accumulatedSec: 0,
  remainderMs: 0,
  firstStartedAt: null,
  aircraftId: null,
  batteryId: null,
  secondBatteryId: null,
}

const TARGET_WARNING_SEC = 60
const MAX_ALERT_DELAY_SEC = 5

/** @returns {'idle' | 'running' | 'paused' | 'stopped'} */
export function getTimerStatus(timer) {
  if (timer.firstStartedAt === null) return 'idle'
  if (timer.stopped) return 'stopped'
  return timer.running ? 'running' : 'paused'
}

export function getElapsedMs(timer, nowMs) {
  // The device clock can be set back while the timer runs.
  const runningMs = timer.running ? Math.max(0, nowMs - Date.parse(timer.startedAt)) : 0
  return timer.accumulatedSec * SECOND_MS + timer.remainderMs + runningMs
}

export function getElapsedSec(timer, nowMs) {
  return Math.floor(getElapsedMs(timer, nowMs) / SECOND_MS)
}

export function startTimer(timer, nowMs, { aircraftId, batteryId = null, secondBatteryId = null }) {
  if (getTimerStatus(timer) !== 'idle') return timer
  const firstStartedAt = toTimestamp(nowMs)
  return resumeTimer({ ...timer, firstStartedAt, aircraftId, batteryId, secondBatteryId }, nowMs)
}

export function resumeTimer(timer, nowMs) {
  if (timer.running || getTimerStatus(timer) === 'idle') return timer
  return { ...timer, running: true, stopped: false, startedAt: new Date(nowMs).toISOString() }
}

export function pauseTimer(timer, nowMs) {
  return {
    ...timer,
    running: false,
    startedAt: null,
    accumulatedSec: getElapsedSec(timer, nowMs),
    remainderMs: getElapsedMs(timer, nowMs) % SECOND_MS,
  }
}

export function stopTimer(timer, nowMs) {
  if (getTimerStatus(timer) === 'idle') return timer
  return { ...pauseTimer(timer, nowMs), stopped: true }
}

/**
 * The alert whose threshold lies between two ticks: `warning` one minute before the target, and
 * `target` at it. An alert that was missed while the app was suspended is dropped.
 *
 * @returns {'warning' | 'target' | undefined}
 */
export function findTargetAlert(targetDurationSec, previousSec, currentSec) {
  const thresholds = { warning: targetDurationSec - TARGET_WARNING_SEC, target: targetDurationSec }
  const earliestSec = Math.max(previousSec + 1, currentSec - MAX_ALERT_DELAY_SEC)
  return Object.keys(thresholds).find(
    (alert) => thresholds[alert] >= earliestSec && thresholds[alert] <= currentSec,
  )
}
