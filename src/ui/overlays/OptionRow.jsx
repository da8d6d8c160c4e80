import { SPACING, useStyles } from '../../styles'
import Touchable from '../controls/Touchable'
import Icon from '../display/Icon'
import RowText from '../lists/RowText'

/** A radio button if `isSelected` is a boolean, and a plain button if it is undefined. */
export default function OptionRow({ option, isSelected, onPress }) {
  const styles = useStyles(createStyles)
  const { label, description, icon, leading, isDestructive } = option
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      <RowText
        title={label}
        description={description}
        color={isDestructive ? 'error' : 'onSurface'}
      />
      {isSelected && <Icon name="check" color="primary" />}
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
      paddingHorizontal: SPACING.xl,
      paddingVertical: SPACING.sm,
    },
    selected: { backgroundColor: colors.primaryContainer },
  }
}
