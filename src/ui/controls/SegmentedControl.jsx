import { View } from 'react-native'

import { SPACING, useStyles } from '../../styles'

import Chip from './Chip'

/** `options` is `[{ value, label, icon, leading }]`. Segments wrap instead of truncating. */
export default function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles)
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon ?? null}
          leading={option.leading}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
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
