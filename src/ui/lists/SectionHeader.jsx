import { View } from 'react-native'

import { SIZES, SPACING, useStyles, WRAPPING_FILL } from '../../styles'
import Button from '../controls/Button'
import Text from '../display/Text'

/** `action` holds `Button` props. The background is opaque, so the header can be sticky. */
export default function SectionHeader({ title, detail, action }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.header}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {(Boolean(detail) || detail === 0) && (
        <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1} style={styles.detail}>
          {detail}
        </Text>
      )}
      {action && <Button variant="text" size="small" style={styles.action} {...action} />}
    </View>
  )
}

function createStyles({ colors, sizeClass: { isLargeText } }) {
  return {
    header: {
      flexDirection: 'row',
      flexWrap: isLargeText ? 'wrap' : 'nowrap',
      alignItems: 'center',
      columnGap: SPACING.md,
      minHeight: SIZES.touchTarget,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.sm,
      backgroundColor: colors.background,
    },
    title: isLargeText ? WRAPPING_FILL : { flex: 1 },
    detail: { maxWidth: isLargeText ? '100%' : '55%' },
    action: { marginRight: -SPACING.md },
  }
}
