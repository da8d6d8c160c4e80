import { RADIUS, SIZES, SPACING, useStyles } from '../../styles'
import Icon from '../display/Icon'
import RowText from '../lists/RowText'

import Touchable from './Touchable'

export default function Checkbox({ label, value, onChange }) {
  const styles = useStyles(createStyles)
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={value ? 'primary' : 'onSurfaceVariant'}
      />
      <RowText title={label} />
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
