import { ScrollView } from 'react-native'

import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { READABLE_COLUMN, SPACING, useStyles } from '../../styles'
import { FAB_CLEARANCE } from '../controls/Fab'

/** Set `isPadded` to false for rows that span the column's width. */
export default function ScrollBody({ isPadded = true, hasFab = false, contentStyle, children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const paddingBottom = insets.bottom + (hasFab ? FAB_CLEARANCE : SPACING.xl)
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[
        READABLE_COLUMN,
        isPadded && styles.padded,
        { paddingBottom },
        contentStyle,
      ]}
    >
      {children}
    </ScrollView>
  )
}

function createStyles() {
  return {
    scrollView: { flex: 1 },
    padded: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  }
}
