import { Platform } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { applyOpacity, DISABLED_OPACITY, PRESSED_OPACITY, useStyles, useTheme } from '../../styles'

/** A pressable area with press feedback, which is tinted with the palette key `contentColor`. */
export default function Touchable({
  role = 'button',
  label,
  contentColor = 'onSurface',
  disabled,
  style,
  children,
  ...pressableProps
}) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const feedbackColor = applyOpacity(colors[contentColor], PRESSED_OPACITY)
  return (
    <TouchableRipple
      borderless
      // iOS has no trait for `tab`, and its own tab bars consist of buttons.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      disabled={disabled}
      rippleColor={feedbackColor}
      underlayColor={feedbackColor}
      style={[disabled && styles.disabled, style]}
      {...pressableProps}
    >
      {/* TouchableRipple accepts exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  )
}

function createStyles() {
  return { disabled: { opacity: DISABLED_OPACITY } }
}
