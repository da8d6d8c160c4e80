import { RADIUS, SIZES, SPACING, useStyles } from '../../styles'
import Icon from '../display/Icon'
import RowText from '../lists/RowText'

import Touchable from './Touchable'

export default function Checkbox({ label, description, value, onChange, disabled, style }) {
  const styles = useStyles(createStyles)
  return (
    <Touchable
      role="checkbox"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={value ? 'primary' : 'onSurfaceVariant'}
      />
      <RowText title={label} description={description} />
    </Touchable>
  )
}

function createStyles() {
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: SIZES.touchTarget,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.control,
    },
  }
}
