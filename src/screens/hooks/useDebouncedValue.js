import { useEffect, useMemo, useState } from 'react'
import debounce from 'debounce'

export function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value)
  const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, delayMs), [delayMs])

  useEffect(() => {
    scheduleUpdate(value)
    return scheduleUpdate.clear
  }, [value, scheduleUpdate])

  return debouncedValue
}
