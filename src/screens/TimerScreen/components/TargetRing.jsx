import { View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { useStyles, useTheme } from '../../../styles'

const STROKE_WIDTH = 10

/** Fills clockwise from the top, and stays full once `fraction` reaches 1. */
export default function TargetRing({ diameter, fraction }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const radius = (diameter - STROKE_WIDTH) / 2
  const circumference = 2 * Math.PI * radius
  const circleProps = {
    cx: diameter / 2,
    cy: diameter / 2,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  }

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={diameter} height={diameter}>
        <Circle {...circleProps} stroke={colors.headerContainer} />
        <Circle
          {...circleProps}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={circumference}
          strokeDashoffset={circumference * (1 - Math.min(1, fraction))}
        />
      </Svg>
    </View>
  )
}

function createStyles() {
  return { ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] } }
}
