import { IDLE_TIMER, pauseTimer, resumeTimer, startTimer, stopTimer } from '../../domain/timer'
import { api, defineQuery } from '../api'
import { toQueryFn } from '../useCase'

const TRANSITIONS = {
  start: startTimer,
  pause: pauseTimer,
  resume: resumeTimer,
  stop: stopTimer,
  discard: () => IDLE_TIMER,
}

/** `references` holds the aircraft and battery ids, for `start`. Resolves the new timer. */
async function changeTimer({ repository, dispatch }, { transition, references }) {
  // Read before the transaction, which can wait in the queue.
  const nowMs = Date.now()
  const timer = await repository.transaction(async (transaction) => {
    const previousTimer = await transaction.timer.getTimer()
    await transaction.timer.setTimer(TRANSITIONS[transition](previousTimer, nowMs, references))
    return transaction.timer.getTimer()
  })
  // A refetch would complete after the caller has navigated to a screen that shows the timer.
  dispatch(api.util.updateQueryData('getTimer', undefined, () => timer))
  return timer
}

export const timerApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTimer: defineQuery(build, ({ repository }) => repository.timer.getTimer()),
    changeTimer: build.mutation({ queryFn: toQueryFn(changeTimer) }),
  }),
})

export const { useChangeTimerMutation, useGetTimerQuery } = timerApi
