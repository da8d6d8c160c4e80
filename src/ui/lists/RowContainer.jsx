import { View } from 'react-native'

import { SPACING, useStyles } from '../../styles'
import Touchable from '../controls/Touchable'

/** A surface row with a divider. It is pressable only if it has a press handler. */
export default function RowContainer({ label, style, children, ...touchableProps }) {
  const styles = useStyles(createStyles)
  const rowStyle = [styles.row, style]
  if (!touchableProps.onPress && !touchableProps.onLongPress) {
    return (
      <View accessible aria-label={label} style={rowStyle}>
        {children}
      </View>
    )
  }
  return (
    <Touchable label={label} style={rowStyle} {...touchableProps}>
      {children}
    </Touchable>
  )
}

function createStyles({ colors }) {
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.lg,
      minHeight: 56,
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.lg,
      paddingVertical: SPACING.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
  }
}
