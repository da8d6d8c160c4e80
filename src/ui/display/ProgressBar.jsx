import { View } from 'react-native'

import clamp from 'lodash/clamp'

import { RADIUS, useStyles, useTheme } from '../../styles'

/** Without a `label` the bar is decorative, and adjacent text must state its value. */
export default function ProgressBar({ fraction, color = 'primary', label }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const percentage = Math.round(clamp(fraction || 0, 0, 1) * 100)
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percentage,
  }
  return (
    <View style={styles.track} {...accessibilityProps}>
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  )
}

function createStyles({ colors }) {
  return {
    track: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.surfaceVariant },
    fill: { height: '100%', borderRadius: RADIUS.full },
  }
}
