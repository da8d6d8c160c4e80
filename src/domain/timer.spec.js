import {
  findTargetAlert,
  getElapsedSec,
  getTimerStatus,
  IDLE_TIMER,
  pauseTimer,
  resumeTimer,
  startTimer,
  stopTimer,
} from './timer'

const START_MS = Date.parse('2027-06-12T14:00:00+02:00')
const addSeconds = (seconds) => START_MS + seconds * 1000
const buildRunningTimer = () => startTimer(IDLE_TIMER, START_MS, { aircraftId: 'aircraft-1' })

describe('getElapsedSec', () => {
  it('derives the time from the start timestamp', () => {
    expect(getElapsedSec(buildRunningTimer(), addSeconds(90))).toBe(90)
  })

  it('excludes a pause', () => {
    const timer = resumeTimer(pauseTimer(buildRunningTimer(), addSeconds(30)), addSeconds(100))

    expect(getElapsedSec(timer, addSeconds(110))).toBe(40)
  })

  it('carries the fraction of a second across a pause', () => {
    const timer = resumeTimer(pauseTimer(buildRunningTimer(), addSeconds(1.5)), addSeconds(10))

    expect(getElapsedSec(timer, addSeconds(10.5))).toBe(2)
  })

  it('is not negative after the clock is set back', () => {
    expect(getElapsedSec(buildRunningTimer(), addSeconds(-3600))).toBe(0)
  })

  it('does not advance after a stop', () => {
    expect(getElapsedSec(stopTimer(buildRunningTimer(), addSeconds(372)), addSeconds(999))).toBe(
      372,
    )
  })
})

describe('timer transitions', () => {
  it('keeps the first start across a resume', () => {
    const timer = resumeTimer(pauseTimer(buildRunningTimer(), addSeconds(30)), addSeconds(100))

    expect(timer.firstStartedAt).toBe('2027-06-12T14:00:00+02:00')
  })

  it('ignores a second start', () => {
    const timer = buildRunningTimer()

    expect(startTimer(timer, addSeconds(30), { aircraftId: 'aircraft-2' })).toEqual(timer)
  })

  it.each([pauseTimer, resumeTimer, stopTimer])(
    'leaves an idle timer idle in %p',
    (applyTransition) => {
      expect(getTimerStatus(applyTransition(IDLE_TIMER, START_MS))).toBe('idle')
    },
  )
})

describe('findTargetAlert', () => {
  it.each([
    [298, 299, undefined],
    [299, 300, 'warning'],
    [300, 300, undefined],
    [359, 361, 'target'],
    [360, 361, undefined],
  ])('for a 360 s target, from %i s to %i s returns %s', (previousSec, currentSec, expected) => {
    expect(findTargetAlert(360, previousSec, currentSec)).toBe(expected)
  })

  it('drops an alert that passed while the app was suspended', () => {
    expect(findTargetAlert(360, 200, 500)).toBeUndefined()
  })

  it('gives no warning at the start of a one-minute target', () => {
    expect(findTargetAlert(60, 0, 1)).toBeUndefined()
  })
})
