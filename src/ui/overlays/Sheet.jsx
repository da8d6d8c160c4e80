import { useEffect, useState } from 'react'

import { Portal } from 'react-native-paper'

import { MOTION_DURATION_MS } from '../../styles'

import SheetPanel from './SheetPanel'

/**
 * A modal bottom sheet with the props of `SheetPanel`. Its content renders in the root portal, so
 * it can read only the contexts above `UiProvider`.
 */
export default function Sheet({ isOpen, ...panelProps }) {
  const [isMounted, setIsMounted] = useState(false)
  if (isOpen && !isMounted) setIsMounted(true)

  // A timeout, because BottomSheet reports no close event if it is closed before its first layout.
  useEffect(() => {
    if (isOpen || !isMounted) return undefined
    const timeoutId = setTimeout(() => setIsMounted(false), MOTION_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [isOpen, isMounted])

  if (!isMounted) return null
  return (
    <Portal>
      <SheetPanel isOpen={Boolean(isOpen)} {...panelProps} />
    </Portal>
  )
}
