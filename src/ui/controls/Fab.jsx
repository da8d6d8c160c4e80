import { View } from 'react-native'

import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { applyOpacity, MAX_FIXED_FONT_SCALE, RADIUS, SIZES, SPACING, useStyles } from '../../styles'

import Button from './Button'

/** Bottom padding that keeps a list's last row clear of the Fab. It excludes the bottom inset. */
export const FAB_CLEARANCE = SIZES.fab + 2 * SPACING.lg

// A second line would make the Fab taller than its clearance.
const LABEL_PROPS = { maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE, numberOfLines: 1 }

export default function Fab({ icon = 'plus', variant = 'accent', ...buttonProps }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.container, { bottom: insets.bottom + SPACING.lg }]}>
      <Button
        icon={icon}
        variant={variant}
        labelProps={LABEL_PROPS}
        style={styles.button}
        {...buttonProps}
      />
    </View>
  )
}

function createStyles({ colors }) {
  return {
    container: {
      position: 'absolute',
      right: SPACING.lg,
      maxWidth: '90%',
      borderRadius: RADIUS.card,
      boxShadow: `0 3px 8px ${applyOpacity(colors.scrim, 0.3)}`,
    },
    button: { minHeight: SIZES.fab, paddingHorizontal: SPACING.lg },
  }
}
