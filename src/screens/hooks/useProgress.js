import { useState } from 'react'

import { useExclusiveRunner } from './useExclusiveRunner'

const PROGRESS_STEP_COUNT = 100

/**
 * The state of one long operation, for a `ProgressDialog`. `runWithProgress(operation)` calls
 * `operation(onProgress)` and resolves its result. While one is running, it resolves undefined.
 */
export function useProgress() {
  const [isRunning, setIsRunning] = useState(false)
  const [fraction, setFraction] = useState(0)
  const runExclusively = useExclusiveRunner()

  // React skips the render while the rounded value is unchanged.
  const onProgress = (value) =>
    setFraction(Math.floor(value * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT)

  async function trackProgress(operation) {
    setFraction(0)
    setIsRunning(true)
    try {
      return await operation(onProgress)
    } finally {
      setIsRunning(false)
    }
  }

  const runWithProgress = (operation) => runExclusively(() => trackProgress(operation))

  return { isRunning, fraction, runWithProgress }
}
