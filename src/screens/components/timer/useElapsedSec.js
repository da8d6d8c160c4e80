import { useEffect, useState } from 'react'

import { getElapsedSec } from '../../../domain/timer'

// Shorter than a second, so that the readout never skips one. React ignores an unchanged value.
const TICK_INTERVAL_MS = 200

/** Renders its component once a second while the timer runs: use it only in a readout. */
export function useElapsedSec(timer) {
  const [elapsedSec, setElapsedSec] = useState(() => getElapsedSec(timer, Date.now()))

  // It also ticks on a covered screen, which a back gesture reveals before it regains focus.
  useEffect(() => {
    const updateElapsedSec = () => setElapsedSec(getElapsedSec(timer, Date.now()))
    updateElapsedSec()
    if (!timer.running) return undefined
    const intervalId = setInterval(updateElapsedSec, TICK_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [timer])

  return elapsedSec
}
