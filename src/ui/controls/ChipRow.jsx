import { ScrollView, View } from 'react-native'

import { SPACING, useSizeClass, useStyles } from '../../styles'

/**
 * The scrolling row extends over its parent's `SPACING.lg` padding, to the edge of the screen or
 * card. Set `bleed` to false in a parent without padding. By default it wraps in a wide window,
 * where a centered column ends before the screen's edge.
 */
export default function ChipRow({ wrap, bleed = true, style, children }) {
  const styles = useStyles(createStyles)
  const { isWide } = useSizeClass()
  if (wrap ?? isWide) return <View style={[styles.wrapped, style]}>{children}</View>
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, bleed && styles.bleed, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  )
}

function createStyles() {
  return {
    wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    scrollView: { flexGrow: 0, flexShrink: 0 },
    bleed: { marginHorizontal: -SPACING.lg },
    content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  }
}
