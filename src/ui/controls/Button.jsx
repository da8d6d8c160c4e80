import { View } from 'react-native'

import { RADIUS, SIZES, SPACING, useStyles, useTheme } from '../../styles'
import Icon from '../display/Icon'
import Spinner from '../display/Spinner'
import Text from '../display/Text'

import { BUTTON_VARIANTS } from './buttonVariants'
import Touchable from './Touchable'

const CONTENT_SIZES = {
  small: { textVariant: 'label', iconSize: 18 },
  medium: { textVariant: 'bodyStrong', iconSize: 24 },
  large: { textVariant: 'subtitle', iconSize: 32 },
}

/** `value` is a monospaced figure after the label. `spokenLabel` replaces both for screen readers. */
export default function Button({
  variant = 'primary',
  size = 'medium',
  icon,
  label,
  value,
  spokenLabel = value ? `${label} ${value}` : label,
  isLoading = false,
  disabled = false,
  labelProps,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { backgroundColor, contentColor } = BUTTON_VARIANTS[variant]
  const { textVariant, iconSize } = CONTENT_SIZES[size]
  return (
    <Touchable
      label={spokenLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      contentColor={contentColor}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[backgroundColor] },
        isLoading && styles.loading,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <Spinner color={contentColor} />}
      {!isLoading && icon && <Icon name={icon} size={iconSize} color={contentColor} />}
      <View style={styles.content}>
        <Text variant={textVariant} color={contentColor} style={styles.label} {...labelProps}>
          {label}
        </Text>
        {Boolean(value) && (
          <Text variant="figure" color={contentColor}>
            {value}
          </Text>
        )}
      </View>
    </Touchable>
  )
}

function createStyles() {
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      minWidth: SIZES.touchTarget,
      maxWidth: '100%',
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.card,
    },
    small: { minHeight: SIZES.touchTarget, borderRadius: RADIUS.control },
    medium: { minHeight: SIZES.control },
    large: { minHeight: 88, borderRadius: 24 },
    loading: { opacity: 1 },
    content: {
      flexShrink: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: SPACING.sm,
    },
    label: { flexShrink: 1, textAlign: 'center' },
  }
}
