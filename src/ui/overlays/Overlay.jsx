import { useEffect } from 'react'
import { Keyboard, Pressable, StyleSheet, View } from 'react-native'

import Animated, { useSharedValue, withTiming } from 'react-native-reanimated'

import { applyOpacity, MOTION_DURATION_MS, useStyles } from '../../styles'

import { useOverlayStack } from './OverlayHost'
import { useBackHandler } from './useBackHandler'

/**
 * The modal layer of a dialog or sheet, rendered inside a `Portal`. The scrim, Android's back
 * button and VoiceOver's escape gesture call `onClose`. `isOpen` is false during an exit animation.
 */
export default function Overlay({ isOpen = true, label, onClose, children }) {
  const styles = useStyles(createStyles)
  const isCovered = useOverlayStack(isOpen)
  const scrimOpacity = useSharedValue(0)
  useBackHandler(isOpen, onClose)

  useEffect(() => {
    if (isOpen) Keyboard.dismiss()
    scrimOpacity.set(withTiming(isOpen ? 1 : 0, { duration: MOTION_DURATION_MS }))
  }, [isOpen, scrimOpacity])

  const requestClose = () => onClose?.()

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-hidden={!isOpen || isCovered}
      onAccessibilityEscape={requestClose}
      style={[styles.layer, !isOpen && styles.closing]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity: scrimOpacity }]}>
        <Pressable tabIndex={-1} disabled={!isOpen} onPress={requestClose} style={styles.scrim} />
      </Animated.View>
      {children}
    </View>
  )
}

function createStyles({ colors }) {
  return {
    layer: { flex: 1, overflow: 'hidden' },
    closing: { pointerEvents: 'none' },
    scrim: { flex: 1, backgroundColor: applyOpacity(colors.scrim, 0.55) },
  }
}
