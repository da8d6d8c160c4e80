import { View } from 'react-native'

import { RADIUS, SPACING, useStyles, useTheme } from '../../styles'

import Icon from './Icon'
import Text from './Text'
import { getToneColors } from './tones'

export default function CountPill({ label, icon, tone = 'neutral', style }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { backgroundColor, contentColor } = getToneColors(tone)
  return (
    <View style={[styles.pill, { backgroundColor: colors[backgroundColor] }, style]}>
      {icon && <Icon name={icon} size={14} color={contentColor} />}
      <Text variant="label" color={contentColor} numberOfLines={1}>
        {label}
      </Text>
    </View>
  )
}

function createStyles() {
  return {
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.sm,
      paddingVertical: 2,
      borderRadius: RADIUS.full,
    },
  }
}
