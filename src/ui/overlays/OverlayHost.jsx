import { createContext, useContext, useId, useLayoutEffect, useMemo, useState } from 'react'
import { View } from 'react-native'

import { Portal } from 'react-native-paper'

import { useStyles } from '../../styles'

import { useToastControls } from './ToastProvider'

const OverlayStackContext = createContext(null)

/** Keeps an overlay on the stack while `isOpen`. Returns true if another overlay covers it. */
export function useOverlayStack(isOpen) {
  const id = useId()
  const { overlayIds, setOverlayIds } = useContext(OverlayStackContext)
  const { hideToast } = useToastControls()

  useLayoutEffect(() => {
    if (!isOpen) return undefined
    // An earlier toast would cover part of the overlay.
    hideToast()
    setOverlayIds((ids) => [...ids, id])
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id))
  }, [id, isOpen, setOverlayIds, hideToast])

  return overlayIds.slice(0, -1).includes(id)
}

/** Hosts the portals, and hides `children` from screen readers while an overlay is open. */
export default function OverlayHost({ children }) {
  const styles = useStyles(createStyles)
  const [overlayIds, setOverlayIds] = useState([])
  const stack = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds])
  const { setHasOverlay } = useToastControls()
  const hasOverlay = overlayIds.length > 0
  useLayoutEffect(() => setHasOverlay(hasOverlay), [hasOverlay, setHasOverlay])
  return (
    <OverlayStackContext value={stack}>
      <Portal.Host>
        <View aria-hidden={hasOverlay} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  )
}

function createStyles() {
  return { content: { flex: 1 } }
}
