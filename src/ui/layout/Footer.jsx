import { View } from 'react-native'

import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { READABLE_COLUMN, SPACING, useStyles } from '../../styles'

import { useFullBleedStyle } from './useFullBleedStyle'

export default function Footer({ onLayout, children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const fullBleedStyle = useFullBleedStyle()
  return (
    <View
      onLayout={onLayout}
      style={[styles.footer, fullBleedStyle, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.content}>{children}</View>
    </View>
  )
}

function createStyles({ colors, sizeClass }) {
  return {
    footer: {
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    content: {
      ...READABLE_COLUMN,
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: sizeClass.isShort ? SPACING.xs : SPACING.md,
    },
  }
}
