import { View } from 'react-native'

import { SPACING, useSizeClass, useStyles } from '../../styles'
import { Header, HeaderStats, Text } from '../../ui'
import { useBackAction } from '../hooks/useBackAction'

export const DETAIL_AVATAR_SIZE = 72

/** The header of a record's detail screen. The remaining props go to `Header`. */
export default function DetailHeader({ avatar, title, subtitle, stats, ...headerProps }) {
  const styles = useStyles(createStyles)
  const backAction = useBackAction()
  const { isCompactHeight } = useSizeClass()

  // The header does not scroll, so it omits the avatar row where height is scarce.
  return (
    <Header leading={backAction} title={isCompactHeight ? title : undefined} {...headerProps}>
      {isCompactHeight ? (
        <Text
          variant="bodySmall"
          color="onHeaderVariant"
          maxFontSizeMultiplier={1.4}
          style={styles.compactSubtitle}
        >
          {subtitle}
        </Text>
      ) : (
        <View style={styles.identity}>
          {avatar}
          <View style={styles.names}>
            <Text variant="headline" color="onHeader" role="heading" numberOfLines={3}>
              {title}
            </Text>
            <Text variant="bodySmall" color="onHeaderVariant">
              {subtitle}
            </Text>
          </View>
        </View>
      )}
      {stats && <HeaderStats stats={stats} />}
    </Header>
  )
}

function createStyles() {
  return {
    identity: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.lg,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.lg,
    },
    compactSubtitle: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
    names: { flex: 1 },
  }
}
