import { View } from 'react-native'

import { SPACING, useSizeClass, useStyles } from '../../styles'

import AircraftAvatar from './AircraftAvatar'

export default function AircraftTypesPicture() {
  const styles = useStyles(createStyles)
  const { isNarrow, isShort } = useSizeClass()
  const size = isNarrow || isShort ? 56 : 92
  return (
    <View style={isNarrow ? styles.row : styles.column}>
      <View style={styles.row}>
        <AircraftAvatar type="airplane" size={size} />
        <AircraftAvatar type="glider" size={size} />
      </View>
      <View style={styles.row}>
        <AircraftAvatar type="helicopter" size={size} />
        <AircraftAvatar type="multirotor" size={size} />
      </View>
    </View>
  )
}

function createStyles() {
  return {
    column: { gap: SPACING.md },
    row: { flexDirection: 'row', gap: SPACING.md },
  }
}
