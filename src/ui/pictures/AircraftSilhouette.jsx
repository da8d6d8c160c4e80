import { memo } from 'react'

import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import { useTheme } from '../../styles'

const SHAPES = {
  airplane: (
    <>
      <Rect x={17} y={4.6} width={14} height={1.8} rx={0.9} />
      <Path d="M24 3c1 1 1.5 2.4 1.6 4.2 1.2.7 1.8 2.4 1.8 5v1.6l16.2 1.1c1.5.1 2.4 1.3 2.4 3s-.9 2.9-2.4 3.1l-16.5 1.9-1.5 14.1 6.4 1.4c.8.2 1.2.8 1.2 1.7s-.5 1.6-1.4 1.6l-6.8.3-1 3-1-3-6.8-.3c-.9 0-1.4-.7-1.4-1.6s.4-1.5 1.2-1.7l6.4-1.4-1.5-14.1-16.5-1.9C2.9 20.8 2 19.6 2 17.9s.9-2.9 2.4-3l16.2-1.1v-1.6c0-2.6.6-4.3 1.8-5C22.5 5.4 23 4 24 3z" />
    </>
  ),
  glider: (
    <Path d="M24 8c1.5 1.5 2.1 4.6 2.1 8.6l11.4.2 8.7 1c1.7.2 1.7 2.5 0 2.6l-8.7.7-11.8.4-.9 15 4.7.8c1.2.2 1.2 2.1 0 2.2L24 39.8l-5.5-.4c-1.2-.1-1.2-2 0-2.2l4.7-.8-.9-15-11.8-.4-8.7-.7c-1.7-.1-1.7-2.4 0-2.6l8.7-1 11.4-.2C21.9 12.6 22.5 9.5 24 8z" />
  ),
  helicopter: (
    <>
      <Rect x={2} y={11} width={36} height={2.2} rx={1.1} />
      <Rect x={18.8} y={9} width={2.4} height={10} rx={1.2} />
      <Path d="M3.5 28.5C5.5 22.5 12 17.5 21 17.5c3 0 4.6 2.2 5.2 5.3H41v2.4H26.3c-.3 3.9-2.3 6.3-6.3 6.3H6.2c-2.2 0-3.3-1.2-2.7-3z" />
      <G fill="none" stroke="currentColor" strokeWidth={2} strokeLinecap="round">
        <Circle cx={42} cy={24} r={4} />
        <Path d="M6.5 35.5c.8 1.4 1.8 2 3.5 2h17M13 31l-1 6.5M21 31l1 6.5" />
      </G>
    </>
  ),
  multirotor: (
    <>
      <G fill="none" stroke="currentColor" strokeWidth={1.8} strokeLinecap="round">
        <Path strokeWidth={3.4} d="M12 12l24 24M36 12L12 36" />
        <Circle cx={12} cy={12} r={7.5} />
        <Circle cx={36} cy={12} r={7.5} />
        <Circle cx={12} cy={36} r={7.5} />
        <Circle cx={36} cy={36} r={7.5} />
      </G>
      <Rect x={20} y={16} width={8} height={16} rx={3} />
    </>
  ),
}

/** `color` is a palette key, and defaults to the color of the aircraft `type`. */
function AircraftSilhouette({ type, size = 22, color = type }) {
  const { colors } = useTheme()
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 48 48"
      color={colors[color]}
      fill={colors[color]}
    >
      {SHAPES[type]}
    </Svg>
  )
}

export default memo(AircraftSilhouette)
