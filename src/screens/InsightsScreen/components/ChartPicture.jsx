import { View } from 'react-native'

import { RADIUS, SPACING, useStyles } from '../../../styles'
import { AircraftSilhouette } from '../../../ui'

const BAR_HEIGHTS = ['14%', '26%', '20%', '40%', '56%', '48%', '76%', '100%']

/** A decorative bar chart with a climbing airplane. */
export default function ChartPicture() {
  const styles = useStyles(createStyles)
  return (
    <View aria-hidden style={styles.frame}>
      {BAR_HEIGHTS.map((height) => (
        <View
          key={height}
          style={[styles.bar, height === '100%' && styles.tallestBar, { height }]}
        />
      ))}
      <View style={styles.airplane}>
        <AircraftSilhouette type="airplane" size={56} />
      </View>
    </View>
  )
}

function createStyles({ colors, sizeClass }) {
  return {
    frame: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: 6,
      width: 240,
      height: sizeClass.isShort ? 104 : 150,
      paddingHorizontal: SPACING.xl,
      paddingTop: SPACING.xl,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.primaryContainer,
    },
    bar: {
      flex: 1,
      borderTopLeftRadius: 5,
      borderTopRightRadius: 5,
      backgroundColor: colors.primary,
    },
    tallestBar: { backgroundColor: colors.accent },
    airplane: { position: 'absolute', top: '16%', left: 40, transform: [{ rotate: '55deg' }] },
  }
}
