import { View } from 'react-native'

import { KeyboardStickyView } from 'react-native-keyboard-controller'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import {
  applyOpacity,
  MOTION_DURATION_MS,
  RADIUS,
  SIZES,
  SPACING,
  useStyles,
  useTheme,
} from '../../styles'
import { FAB_CLEARANCE } from '../controls/Fab'
import Touchable from '../controls/Touchable'
import Icon from '../display/Icon'
import Text from '../display/Text'

const ENTERING_ANIMATION = FadeIn.duration(MOTION_DURATION_MS)
const TONES = {
  default: {
    backgroundColor: 'inverseSurface',
    contentColor: 'inverseOnSurface',
    actionColor: 'inversePrimary',
  },
  error: { backgroundColor: 'error', contentColor: 'onError', actionColor: 'onError' },
}

/** `isAtTop` keeps the toast clear of the controls of a dialog or sheet. */
export default function Toast({ message, tone = 'default', action, isAtTop, onDismiss }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const { backgroundColor, contentColor, actionColor } = TONES[tone]

  function runAction() {
    onDismiss()
    action.onPress()
  }

  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      pointerEvents="box-none"
      offset={{ opened: insets.bottom + SIZES.tabBar }}
      style={[
        styles.container,
        isAtTop ? { top: insets.top + SPACING.sm } : styles.bottom,
        { left: insets.left, right: insets.right, marginBottom: insets.bottom },
      ]}
    >
      <Animated.View
        entering={ENTERING_ANIMATION}
        pointerEvents={action ? 'auto' : 'none'}
        style={[styles.toast, { backgroundColor: colors[backgroundColor] }]}
      >
        <View accessible role="alert" style={styles.content}>
          {tone === 'error' && <Icon name="alert-circle-outline" size={20} color={contentColor} />}
          <Text variant="label" color={contentColor} style={styles.message}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            label={action.label}
            contentColor={actionColor}
            onPress={runAction}
            style={styles.action}
          >
            <Text variant="bodyStrong" color={actionColor}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  )
}

function createStyles({ colors, sizeClass: { isShort, isLargeText } }) {
  return {
    container: { position: 'absolute', alignItems: 'center', paddingHorizontal: SPACING.lg },
    // Above the tab bar and the Fab. In landscape it is beside the Fab.
    bottom: isShort
      ? { bottom: SIZES.tabBar + SPACING.lg, alignItems: 'flex-start' }
      : { bottom: SIZES.tabBar + FAB_CLEARANCE },
    toast: {
      flexDirection: isLargeText ? 'column' : 'row',
      width: isShort ? '55%' : '100%',
      maxWidth: SIZES.dialogWidth,
      borderRadius: RADIUS.control,
      boxShadow: `0 3px 12px ${applyOpacity(colors.scrim, 0.3)}`,
    },
    content: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      padding: SPACING.lg,
    },
    message: { flexShrink: 1 },
    action: {
      alignItems: 'flex-end',
      justifyContent: 'center',
      minHeight: SIZES.touchTarget,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADIUS.control,
    },
  }
}
