import { useRef, useState } from 'react'

const PROGRESS_STEP_COUNT = 100

/**
 * The state of one long operation, for a `ProgressDialog`. `runWithProgress(operation)` calls
 * `operation(onProgress)` and resolves its result. While one is running, it resolves undefined.
 */
export function useProgress() {
  const [isRunning, setIsRunning] = useState(false)
  const [fraction, setFraction] = useState(0)
  // A ref, because the second press of a double tap can precede the next render.
  const isRunningRef = useRef(false)

  // React skips the render while the rounded value is unchanged.
  const onProgress = (value) =>
    setFraction(Math.floor(value * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT)

  async function runWithProgress(operation) {
    if (isRunningRef.current) return undefined
    isRunningRef.current = true
    setFraction(0)
    setIsRunning(true)
    try {
      return await operation(onProgress)
    } finally {
      isRunningRef.current = false
      setIsRunning(false)
    }
  }

  return { isRunning, fraction, runWithProgress }
}
