import { useMemo, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import isEqual from 'lodash/isEqual'

import { ThemeProvider as PaperThemeProvider } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'

import { getPaperTheme } from './libraryThemes'
import { PALETTES } from './palettes'
import { getSizeClass } from './sizeClass'
import { ThemeContext } from './ThemeContext'
import { FONTS } from './typography'

/** The result keeps its identity until a flag changes, so resizing does not rebuild every style. */
function useStableSizeClass() {
  const currentSizeClass = getSizeClass(useWindowDimensions())
  const [sizeClass, setSizeClass] = useState(currentSizeClass)
  if (!isEqual(sizeClass, currentSizeClass)) setSizeClass(currentSizeClass)
  return sizeClass
}

/** Renders no view, so it can be nested to force the `colorScheme` of a subtree. */
export default function ThemeProvider({ colorScheme, children }) {
  const isDark = colorScheme === 'dark'
  const isReducedMotion = useReducedMotion()
  const sizeClass = useStableSizeClass()

  const theme = useMemo(
    () => ({
      colors: isDark ? PALETTES.dark : PALETTES.light,
      fonts: FONTS,
      isDark,
      isReducedMotion,
      sizeClass,
    }),
    [isDark, isReducedMotion, sizeClass],
  )
  const paperTheme = useMemo(() => getPaperTheme(theme), [theme])

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  )
}
