import { View } from 'react-native'

import { RADIUS, SPACING, useStyles, WRAPPING_FILL } from '../../styles'

import Text from './Text'

/** Set `isPadded` to false for rows that span the card's width. */
export default function Card({ title, trailing, isPadded = true, isAccented, style, children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.card, isPadded && styles.padded, isAccented && styles.accented, style]}>
      {Boolean(title) && (
        <View style={[styles.heading, !isPadded && styles.padded]}>
          <Text variant="section" role="heading" style={styles.title}>
            {title}
          </Text>
          {trailing}
        </View>
      )}
      {children}
    </View>
  )
}

function createStyles({ colors }) {
  return {
    card: {
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: RADIUS.card,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    padded: { gap: SPACING.sm, padding: SPACING.lg },
    accented: { borderColor: colors.accent },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.sm,
    },
    title: WRAPPING_FILL,
  }
}
