import { useChangeTimerMutation } from '../../../store/timer'
import { useWrite } from '../../hooks/useWrite'

/** Each function resolves the new timer, or undefined if the write failed. */
export function useTimerControls() {
  const runWrite = useWrite()
  const [changeTimer] = useChangeTimerMutation()

  async function applyTransition(transition, references) {
    const result = await runWrite(changeTimer, { transition, references })
    return result?.data
  }

  return {
    startTimer: (references) => applyTransition('start', references),
    pauseTimer: () => applyTransition('pause'),
    resumeTimer: () => applyTransition('resume'),
    stopTimer: () => applyTransition('stop'),
    discardTimer: () => applyTransition('discard'),
  }
}
