import { View } from 'react-native'
import sumBy from 'lodash/sumBy'

import { MAX_FIXED_FONT_SCALE, SPACING, useSizeClass, useStyles } from '../../styles'
import Text from '../display/Text'

// The most characters that fit one line at full size on a 360 dp screen.
const MAX_REGULAR_LENGTH = 18

export default function HeaderStats({ stats }) {
  const styles = useStyles(createStyles)
  const { isCompactHeight, isCompactWidth } = useSizeClass()
  const isDense = isCompactWidth || sumBy(stats, 'value.length') > MAX_REGULAR_LENGTH
  return (
    <View style={[styles.row, isDense && styles.denseRow]}>
      {stats.map(({ value, label, spokenValue = value }) => (
        <View key={label} accessible aria-label={`${spokenValue} ${label}`} style={styles.stat}>
          <Text
            variant={isCompactHeight ? 'figure' : 'figureLarge'}
            color="onHeader"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={isDense && !isCompactHeight && styles.denseValue}
          >
            {value}
          </Text>
          <Text
            variant="caption"
            color="onHeaderVariant"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}

function createStyles({ sizeClass: { isShort } }) {
  return {
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: SPACING.xxl,
      rowGap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: isShort ? 0 : SPACING.xs,
      paddingBottom: isShort ? SPACING.sm : SPACING.lg + SPACING.xs,
    },
    stat: isShort ? { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm } : { gap: 2 },
    denseRow: { columnGap: SPACING.lg },
    denseValue: { fontSize: 20, lineHeight: 26 },
  }
}
