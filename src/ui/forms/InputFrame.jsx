import { View } from 'react-native'

import { RADIUS, SIZES, useStyles } from '../../styles'

export default function InputFrame({ isFocused, hasError, style, children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {children}
    </View>
  )
}

function createStyles({ colors }) {
  return {
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: SIZES.control,
      borderWidth: 1,
      borderRadius: RADIUS.control,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    // An outline thickens the border without moving the content.
    focused: {
      borderColor: colors.primary,
      outlineColor: colors.primary,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: { borderColor: colors.error, outlineColor: colors.error },
  }
}
