import { useMemo } from 'react'
import { useWindowDimensions } from 'react-native'

import { ThemeProvider as PaperThemeProvider } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'

import { getPaperTheme } from './libraryThemes'
import { PALETTES } from './palettes'
import { getSizeClass } from './sizeClass'
import { ThemeContext } from './ThemeContext'
import { FONTS } from './typography'

/** Renders no view, so it can be nested to force the `colorScheme` of a subtree. */
export default function ThemeProvider({ colorScheme, children }) {
  const isDark = colorScheme === 'dark'
  const isReducedMotion = useReducedMotion()
  const { isSplitView, isNarrow, isShort, isLargeText } = getSizeClass(useWindowDimensions())

  const theme = useMemo(
    () => ({
      colors: isDark ? PALETTES.dark : PALETTES.light,
      fonts: FONTS,
      isDark,
      isReducedMotion,
      sizeClass: { isSplitView, isNarrow, isShort, isLargeText },
    }),
    [isDark, isReducedMotion, isSplitView, isNarrow, isShort, isLargeText],
  )
  const paperTheme = useMemo(() => getPaperTheme(theme), [theme])

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  )
}
