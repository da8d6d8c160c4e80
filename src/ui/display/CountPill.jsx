import { View } from 'react-native'

import { RADIUS, SPACING, useStyles, useTheme } from '../../styles'

import Text from './Text'
import { getToneColors } from './tones'

export default function CountPill({ label, tone = 'neutral' }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { backgroundColor, contentColor } = getToneColors(tone)
  return (
    <View style={[styles.pill, { backgroundColor: colors[backgroundColor] }]}>
      <Text variant="label" color={contentColor} numberOfLines={1}>
        {label}
      </Text>
    </View>
  )
}

function createStyles() {
  return {
    pill: {
      paddingHorizontal: SPACING.sm,
      paddingVertical: 2,
      borderRadius: RADIUS.full,
    },
  }
}
