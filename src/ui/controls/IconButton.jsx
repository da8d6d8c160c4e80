import { RADIUS, SIZES, useStyles, useTheme } from '../../styles'
import Icon from '../display/Icon'

import { BUTTON_VARIANTS } from './buttonVariants'
import Touchable from './Touchable'

/** `size` is `medium` (a circle) or `large` (a rounded square). */
export default function IconButton({
  icon,
  variant = 'plain',
  size = 'medium',
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { backgroundColor, contentColor } = BUTTON_VARIANTS[variant]
  return (
    <Touchable
      contentColor={contentColor}
      style={[styles.button, styles[size], { backgroundColor: colors[backgroundColor] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={contentColor} />
    </Touchable>
  )
}

function createStyles() {
  return {
    button: { alignItems: 'center', justifyContent: 'center' },
    medium: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADIUS.full },
    large: { width: SIZES.fab, height: SIZES.fab, borderRadius: RADIUS.card },
  }
}
