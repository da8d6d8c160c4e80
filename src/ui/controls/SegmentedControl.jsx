import { View } from 'react-native'

import { SPACING, useStyles } from '../../styles'

import Chip from './Chip'

/** `options` is `[{ value, label }]`. Segments fill the width unless `isCompact`, and can wrap. */
export default function SegmentedControl({ label, options, value, onChange, isCompact = false }) {
  const styles = useStyles(createStyles)
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={null}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={!isCompact && styles.segment}
        />
      ))}
    </View>
  )
}

function createStyles() {
  return {
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, maxWidth: '100%' },
    segment: { flexGrow: 1, maxWidth: '100%' },
  }
}
