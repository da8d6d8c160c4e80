import { Children } from 'react'
import { View } from 'react-native'

import { SPACING, useStyles } from '../../styles'

/** Equal columns, which stack on a narrow screen or with large text. */
export default function FieldRow({ children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  )
}

function createStyles({ sizeClass }) {
  const isStacked = sizeClass.isCompactWidth
  return {
    row: { flexDirection: isStacked ? 'column' : 'row', gap: SPACING.md },
    column: isStacked ? {} : { flex: 1 },
  }
}
