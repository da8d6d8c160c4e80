import { IDLE_TIMER, pauseTimer, resumeTimer, startTimer, stopTimer } from '../../domain/timer'
import { api, defineMutation, defineQuery } from '../api'

const TRANSITIONS = {
  start: startTimer,
  pause: pauseTimer,
  resume: resumeTimer,
  stop: stopTimer,
  discard: () => IDLE_TIMER,
}

/** `references` holds the aircraft and battery ids, for `start`. Resolves the new timer. */
function changeTimer({ repository }, { transition, references }) {
  // Read before the transaction, which can wait in the queue.
  const nowMs = Date.now()
  return repository.transaction(async (transaction) => {
    const timer = TRANSITIONS[transition](await transaction.timer.getTimer(), nowMs, references)
    await transaction.timer.setTimer(timer)
    return timer
  })
}

export const timerApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTimer: defineQuery(build, ({ repository }) => repository.timer.getTimer()),
    changeTimer: defineMutation(build, changeTimer),
  }),
})

export const { useChangeTimerMutation, useGetTimerQuery } = timerApi
