import { View } from 'react-native'

import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { RADIUS, SIZES, SPACING, useStyles } from '../../styles'

import Overlay from './Overlay'

/** A surface centered in the area that the safe area insets and the keyboard leave free. */
export default function DialogFrame({ label, onClose, style, children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  return (
    <Overlay label={label} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
        <View style={[styles.center, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <View style={[styles.surface, style]}>{children}</View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  )
}

function createStyles({ colors, sizeClass: { isCompactWidth, isShort, isLargeText } }) {
  return {
    fill: { flex: 1 },
    center: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: isCompactWidth ? SPACING.md : SPACING.xl,
      paddingVertical: isShort ? SPACING.xs : SPACING.lg,
      pointerEvents: 'box-none',
    },
    surface: {
      flexShrink: 1,
      overflow: 'hidden',
      width: '100%',
      maxWidth: isLargeText ? SIZES.readableWidth : SIZES.dialogWidth,
      borderWidth: 1,
      borderRadius: RADIUS.sheet,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
  }
}
