import { View } from 'react-native'

import { MAX_FIXED_FONT_SCALE, SPACING, useSizeClass, useStyles } from '../../styles'
import { Header, HeaderStats, Text } from '../../ui'
import { useBackAction } from '../hooks/useBackAction'

export const DETAIL_AVATAR_SIZE = 72

const MAX_SHORT_TITLE_LENGTH = 24

/** The header of a record's detail screen. The remaining props go to `Header`. */
export default function DetailHeader({ avatar, title, subtitle, stats, ...headerProps }) {
  const styles = useStyles(createStyles)
  const backAction = useBackAction()
  const { isShort, isLargeText } = useSizeClass()
  const isLongTitle = title.length > MAX_SHORT_TITLE_LENGTH
  // The header does not scroll, so the title moves into the bar if height is scarce and it fits.
  const isTitleInBar = isShort || (isLargeText && !isLongTitle)

  const subtitleText = (
    <Text
      variant="bodySmall"
      color="onHeaderVariant"
      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      style={isTitleInBar && styles.compactSubtitle}
    >
      {subtitle}
    </Text>
  )

  return (
    <Header leading={backAction} title={isTitleInBar ? title : undefined} {...headerProps}>
      {isTitleInBar ? (
        subtitleText
      ) : (
        <View style={styles.identity}>
          {!isLargeText && avatar}
          <View style={styles.names}>
            <Text
              variant={isLongTitle ? 'titleSmall' : 'headline'}
              color="onHeader"
              role="heading"
              numberOfLines={4}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitleText}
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
