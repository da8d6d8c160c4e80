import { TextInput } from 'react-native'
import { useTranslation } from 'react-i18next'

import { applyOpacity, SIZES, TEXT_VARIANTS, useStyles, useTheme } from '../../styles'

/** A themed text input without a frame. Its parent draws the border and the focus indicator. */
export default function BareInput({ style, ...inputProps }) {
  const styles = useStyles(createStyles)
  const { colors, isDark } = useTheme()
  const { t } = useTranslation('ui')
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      // The default label of the button above an iOS number pad is always English.
      inputAccessoryViewButtonLabel={t('ok')}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={applyOpacity(colors.onSurfaceVariant, 0.9)}
      selectionColor={applyOpacity(colors.primary, 0.5)}
      selectionHandleColor={colors.primary}
      cursorColor={colors.primary}
      underlineColorAndroid="transparent"
      style={[styles.input, style]}
      {...inputProps}
    />
  )
}

function createStyles({ colors, fonts }) {
  return {
    // No lineHeight: iOS misaligns the text of a single-line input that has one.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: SIZES.touchTarget,
      padding: 0,
      fontFamily: fonts.regular,
      fontSize: TEXT_VARIANTS.body.fontSize,
      color: colors.onSurface,
    },
  }
}
