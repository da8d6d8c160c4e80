import { useState } from 'react'
import { View } from 'react-native'

import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { READABLE_COLUMN, SPACING, useSizeClass, useStyles } from '../../styles'
import Footer from '../layout/Footer'

import { InvalidFieldsContext, useScrollToError } from './useScrollToError'

/** When `submitCount` changes, the first field that has an error scrolls into view. */
export default function FormLayout({ footer, submitCount = 0, children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const { invalidFields, scrollViewRef, contentRef } = useScrollToError(submitCount)
  // A phone in landscape has room above the keyboard for the focused field only.
  const isFooterSticky = !useSizeClass().isShort

  return (
    <View style={styles.fill}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={isFooterSticky ? footerHeight + SPACING.xxl : SPACING.lg}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={{ paddingBottom: footer ? 0 : insets.bottom }}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView enabled={isFooterSticky} offset={{ opened: insets.bottom }}>
          <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </View>
  )
}

function createStyles() {
  return {
    fill: { flex: 1 },
    content: {
      ...READABLE_COLUMN,
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
      paddingBottom: SPACING.xl,
    },
  }
}
