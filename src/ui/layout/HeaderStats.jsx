import { View } from 'react-native'

import { SPACING, useSizeClass, useStyles } from '../../styles'
import Text from '../display/Text'

// The header does not scroll, so its text must leave room for the content.
const MAX_FONT_SCALE = 1.4

export default function HeaderStats({ stats }) {
  const styles = useStyles(createStyles)
  const { isCompactHeight } = useSizeClass()
  return (
    <View style={styles.row}>
      {stats.map(({ value, label, spokenValue = value }) => (
        <View key={label} accessible aria-label={`${spokenValue} ${label}`} style={styles.stat}>
          <Text
            variant={isCompactHeight ? 'figure' : 'figureLarge'}
            color="onHeader"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={!isCompactHeight && styles.largeValue}
          >
            {value}
          </Text>
          <Text variant="caption" color="onHeaderVariant" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}

function createStyles({ sizeClass: { isNarrow, isShort } }) {
  return {
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: isNarrow ? SPACING.lg : SPACING.xxl,
      rowGap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: isShort ? 0 : SPACING.xs,
      paddingBottom: isShort ? SPACING.sm : SPACING.lg + SPACING.xs,
    },
    stat: isShort ? { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm } : { gap: 2 },
    largeValue: isNarrow ? { fontSize: 20, lineHeight: 26 } : {},
  }
}
