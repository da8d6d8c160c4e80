import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'

/**
 * @typedef {object} Theme
 * @property {Record<string, string>} colors One of `PALETTES`.
 * @property {Record<string, string>} fonts Font family names.
 * @property {boolean} isDark
 * @property {boolean} isReducedMotion
 * @property {SizeClass} sizeClass
 *
 * @typedef {object} SizeClass
 * @property {boolean} isSplitView The window fits a list and a detail side by side.
 * @property {boolean} isWide The window is wider than the readable column.
 * @property {boolean} isNarrow A small phone.
 * @property {boolean} isShort A phone in landscape.
 * @property {boolean} isLargeText
 * @property {boolean} isCompactWidth Few characters fit a line: `isNarrow` or `isLargeText`.
 * @property {boolean} isCompactHeight Few lines fit the window: `isShort` or `isLargeText`.
 */

export const ThemeContext = createContext(null)

/** @returns {Theme} */
export function useTheme() {
  return useContext(ThemeContext)
}

/** @returns {SizeClass} */
export function useSizeClass() {
  return useTheme().sizeClass
}

const styleCachesByTheme = new WeakMap()

function getStyles(theme, createStyles) {
  if (!styleCachesByTheme.has(theme)) styleCachesByTheme.set(theme, new WeakMap())
  const cache = styleCachesByTheme.get(theme)
  if (!cache.has(createStyles)) cache.set(createStyles, StyleSheet.create(createStyles(theme)))
  return cache.get(createStyles)
}

/**
 * @param {(theme: Theme) => object} createStyles A module-level function. It runs once per theme,
 *   and every component instance shares the result.
 */
export function useStyles(createStyles) {
  return getStyles(useTheme(), createStyles)
}
