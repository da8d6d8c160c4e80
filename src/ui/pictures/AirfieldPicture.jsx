import { StyleSheet, View } from 'react-native'

import Svg, { Circle, G, Path } from 'react-native-svg'

import { useSizeClass, useStyles, useTheme } from '../../styles'
import Icon from '../display/Icon'

const WIDTH = 240
const HEIGHT = 160
const ICON_SIZE = 60

/** A flying field with clouds, a flight path and a windsock, drawn around `icon`. */
export default function AirfieldPicture({ icon, tone = 'primary' }) {
  const styles = useStyles(createStyles)
  const { colors, isDark } = useTheme()
  const { isNarrow, isShort } = useSizeClass()
  const scale = isNarrow || isShort ? 0.7 : 1
  const size = { width: WIDTH * scale, height: HEIGHT * scale }

  return (
    <View aria-hidden style={size}>
      <Svg {...size} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={120} cy={80} r={62} fill={colors[`${tone}Container`]} />
        <Path
          d="M32 52a9 9 0 0 1 1-18 14 14 0 0 1 27-3 11 11 0 0 1 15 7 7 7 0 0 1 0 14zM166 42a7 7 0 0 1 1-14 11 11 0 0 1 21 0 7 7 0 0 1 2 14z"
          fill={isDark ? colors.surfaceVariant : colors.surface}
          stroke={colors.outlineVariant}
          strokeWidth={1.5}
        />
        <G fill="none" strokeWidth={2.5} strokeLinecap="round">
          <Path
            d="M10 136c26 0 52-12 50-30-1-14-22-13-21 1 1 18 28 14 46-3"
            stroke={colors[tone]}
            strokeDasharray="1 7"
          />
          <Path d="M8 152h12M30 152h182M222 152h10M196 152V88" stroke={colors.outline} />
        </G>
        <Path
          d="M199 89l35 9v8l-35 2z"
          fill={colors.accent}
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Path d="M207 91l7 1.9v14.2l-7 .5zM221 94.6l7 1.9v9.8l-7 .5z" fill={colors.onHeader} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Icon name={icon} size={ICON_SIZE * scale} color={tone} />
      </View>
    </View>
  )
}

function createStyles() {
  return { center: { alignItems: 'center', justifyContent: 'center' } }
}
