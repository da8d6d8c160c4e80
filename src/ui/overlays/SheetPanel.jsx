import { memo, useCallback, useEffect, useRef } from 'react'
import { Pressable, useWindowDimensions, View } from 'react-native'

import BottomSheet, { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import {
  MOTION_DURATION_MS,
  RADIUS,
  READABLE_COLUMN,
  SIZES,
  SPACING,
  useStyles,
} from '../../styles'
import Text from '../display/Text'

import Overlay from './Overlay'

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS }

// The library's default background and handle have fixed English accessibility labels.
function SheetBackground({ style }) {
  const styles = useStyles(createStyles)
  return <View style={[style, styles.background]} />
}

function SheetHandle() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('ui')
  const { close } = useBottomSheet()
  return (
    <Pressable
      role="button"
      aria-label={t('closeSheet')}
      hitSlop={SPACING.md}
      onPress={() => close()}
      style={styles.handle}
    >
      <View style={styles.handleIndicator} />
    </Pressable>
  )
}

// Keeps the last content during the exit animation, when the caller has already cleared its state.
const FreezableContent = memo(
  function FreezableContent({ children }) {
    return children
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
)

/** Set `isPadded` to false for rows that span the sheet's width. */
export default function SheetPanel({ isOpen, onClose, title, isPadded = true, children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  const sheetRef = useRef(null)
  const onCloseRef = useRef(null)

  // BottomSheet also reports the close that the caller requested, which must not call `onClose`.
  useEffect(() => {
    onCloseRef.current = isOpen ? onClose : null
  }, [isOpen, onClose])
  const handleClose = useCallback(() => onCloseRef.current?.(), [])

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand()
    else sheetRef.current?.close()
  }, [isOpen])

  return (
    <Overlay isOpen={isOpen} label={title} onClose={onClose}>
      <View style={styles.column}>
        <BottomSheet
          ref={sheetRef}
          enablePanDownToClose
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          maxDynamicContentSize={height - insets.top - SIZES.touchTarget}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={handleClose}
        >
          <BottomSheetScrollView>
            <View style={{ paddingBottom: insets.bottom + SPACING.lg }}>
              <FreezableContent isFrozen={!isOpen}>
                {Boolean(title) && (
                  <Text variant="title" role="heading" style={styles.title}>
                    {title}
                  </Text>
                )}
                <View style={isPadded && styles.padded}>{children}</View>
              </FreezableContent>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Overlay>
  )
}

function createStyles({ colors }) {
  return {
    column: { ...READABLE_COLUMN, flex: 1, pointerEvents: 'box-none' },
    background: {
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    handle: { alignSelf: 'center', padding: SPACING.md },
    handleIndicator: {
      width: 36,
      height: 4,
      borderRadius: RADIUS.full,
      backgroundColor: colors.outline,
    },
    title: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
    padded: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  }
}
