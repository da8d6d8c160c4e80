import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { applyOpacity, PRESSED_OPACITY, RADIUS, SIZES, SPACING, useStyles } from '../../styles'
import Icon from '../display/Icon'
import Text from '../display/Text'

const ICON_SIZE = 18

// The touch target is taller than the visible chip, so the press feedback is a layer of its own.
function ChipTarget({ children, ...pressableProps }) {
  const styles = useStyles(createStyles)
  return (
    <Pressable {...pressableProps}>
      {({ pressed }) => (
        <>
          {pressed && <View style={[styles.layer, styles.pressed]} />}
          {children}
        </>
      )}
    </Pressable>
  )
}

/**
 * A selected chip shows a check mark unless it has another icon or `icon` is null. `isMarked`
 * denotes a battery that was already flown today.
 */
export default function Chip({
  label,
  spokenLabel,
  role = 'button',
  icon,
  leading,
  isSelected = false,
  isMarked = false,
  isDropdown = false,
  onPress,
  onRemove,
  style,
}) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('ui')
  const contentColor = isSelected ? 'onPrimaryContainer' : 'onSurface'
  const hasCheckMark = isSelected && icon === undefined && !leading && !isDropdown && !onRemove
  const iconName = hasCheckMark ? 'check' : (icon ?? (isMarked && 'history'))
  const stateProps = { [role === 'radio' ? 'aria-checked' : 'aria-selected']: isSelected }

  return (
    <View style={[styles.chip, onRemove && styles.removableChip, style]}>
      <View
        style={[
          styles.layer,
          styles.outline,
          isMarked && styles.marked,
          isSelected && styles.selected,
        ]}
      />
      <ChipTarget
        role={role}
        aria-label={spokenLabel ?? (isMarked ? t('flownToday', { label }) : label)}
        onPress={onPress ?? onRemove}
        style={[styles.target, styles.content, onRemove && styles.removableContent]}
        {...stateProps}
      >
        {leading && <View>{leading}</View>}
        {iconName && <Icon name={iconName} size={ICON_SIZE} color={contentColor} />}
        <Text
          variant="label"
          color={contentColor}
          numberOfLines={1}
          // Numbered batteries differ only at the end of their labels.
          ellipsizeMode="middle"
          style={styles.label}
        >
          {label}
        </Text>
        {isDropdown && !onRemove && <Icon name="menu-down" size={ICON_SIZE} color={contentColor} />}
      </ChipTarget>
      {onRemove && (
        <ChipTarget
          role="button"
          aria-label={t('remove', { label })}
          onPress={onRemove}
          style={[styles.target, styles.remove]}
        >
          <Icon name="close" size={ICON_SIZE} color={contentColor} />
        </ChipTarget>
      )}
    </View>
  )
}

function createStyles({ colors, sizeClass }) {
  return {
    // A column that stretches its target: Yoga gives a row with a growing child its maximum width.
    chip: { maxWidth: sizeClass.isLargeText ? 328 : 288 },
    removableChip: { flexDirection: 'row' },
    layer: {
      position: 'absolute',
      top: SPACING.xs,
      bottom: SPACING.xs,
      left: 0,
      right: 0,
      borderRadius: RADIUS.control,
    },
    outline: { borderWidth: 1, borderColor: colors.outline },
    marked: { borderColor: colors.outlineVariant, backgroundColor: colors.surfaceVariant },
    selected: {
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    pressed: { backgroundColor: applyOpacity(colors.onSurface, PRESSED_OPACITY) },
    target: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: SIZES.touchTarget,
      minHeight: SIZES.touchTarget,
    },
    content: {
      flexShrink: 1,
      gap: 6,
      paddingVertical: SPACING.sm,
      paddingLeft: SPACING.md,
      paddingRight: SPACING.md,
    },
    removableContent: { paddingRight: 0 },
    remove: { marginLeft: -SPACING.sm },
    label: { flexShrink: 1 },
  }
}
