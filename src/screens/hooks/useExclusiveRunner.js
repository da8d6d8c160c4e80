import { useRef } from 'react'

/** Returns `runExclusively(operation)`, which ignores a call while an earlier one is running. */
export function useExclusiveRunner() {
  // A ref, because the second press of a double tap can precede the next render.
  const isRunningRef = useRef(false)

  return async function runExclusively(operation) {
    if (isRunningRef.current) return undefined
    isRunningRef.current = true
    try {
      return await operation()
    } finally {
      isRunningRef.current = false
    }
  }
}
