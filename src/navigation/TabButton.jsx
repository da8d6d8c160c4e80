import { View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { RADIUS, SIZES, SPACING, useStyles } from '../styles'
import { Icon, Text, Touchable } from '../ui'

import { TAB_ICONS } from './tabIcons'

const MAX_BADGE_COUNT = 99
const RAIL_WIDTH = 96

export default function TabButton({ name, isSelected, dueCount, onPress }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const title = t(`tabs.${name}`)
  const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'

  return (
    <Touchable
      role="tab"
      label={dueCount > 0 ? t('tabWithDueTasks', { title, count: dueCount }) : title}
      aria-selected={isSelected}
      // As in the system's tab bars, labels keep their size and a long press enlarges them on iOS.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={TAB_ICONS[name]} color={color} />
        {dueCount > 0 && (
          <View style={styles.badge}>
            <Text variant="captionStrong" color="onError" allowFontScaling={false}>
              {dueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : dueCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {title}
      </Text>
    </Touchable>
  )
}

function createStyles({ colors, sizeClass: { isSplitView, isShort, isNarrow } }) {
  return {
    button: {
      ...(isSplitView ? { width: RAIL_WIDTH } : { flexGrow: 1 }),
      flexDirection: isShort ? 'row' : 'column',
      minHeight: isShort ? SIZES.touchTarget : SIZES.tabBar,
      alignItems: 'center',
      justifyContent: 'center',
      gap: isShort ? SPACING.sm : 2,
    },
    indicator: {
      width: isNarrow ? 52 : 56,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.card,
      // Android drops the radius of a view that gains its background after mounting.
      backgroundColor: 'transparent',
    },
    selectedIndicator: { backgroundColor: colors.primaryContainer },
    badge: {
      position: 'absolute',
      top: -3,
      left: 33,
      minWidth: 18,
      height: 18,
      paddingHorizontal: SPACING.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
      backgroundColor: colors.error,
    },
  }
}
