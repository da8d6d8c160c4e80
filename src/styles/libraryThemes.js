import mapValues from 'lodash/mapValues'
import { DefaultTheme } from 'react-native-paper'

import { DISABLED_OPACITY } from './metrics'
import { applyOpacity } from './palettes'
import { FONTS } from './typography'

function getFontStyle(fontFamily) {
  return { fontFamily, fontWeight: 'normal' }
}

export function getPaperTheme({ colors, isDark, isReducedMotion }) {
  return {
    // Paper's Babel plugin has no mapping for MD3DarkTheme, and would bundle the whole library.
    ...DefaultTheme,
    dark: isDark,
    animation: { scale: isReducedMotion ? 0 : 1 },
    fonts: mapValues(DefaultTheme.fonts, (font) => ({
      ...font,
      ...getFontStyle(font.fontWeight === '500' ? FONTS.medium : FONTS.regular),
    })),
    colors: {
      ...colors,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      tertiary: colors.accent,
      onTertiary: colors.onAccent,
      tertiaryContainer: colors.warningContainer,
      onTertiaryContainer: colors.warning,
      onBackground: colors.onSurface,
      onErrorContainer: colors.error,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: applyOpacity(colors.onSurface, DISABLED_OPACITY),
      shadow: colors.scrim,
      backdrop: applyOpacity(colors.scrim, 0.5),
      elevation: mapValues(DefaultTheme.colors.elevation, () => colors.surface),
    },
  }
}

export function getNavigationTheme({ colors, isDark }) {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    fonts: {
      regular: getFontStyle(FONTS.regular),
      medium: getFontStyle(FONTS.medium),
      bold: getFontStyle(FONTS.slabMedium),
      heavy: getFontStyle(FONTS.slabBold),
    },
  }
}
