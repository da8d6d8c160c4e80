import { Image, StyleSheet, View } from 'react-native'

import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { applyOpacity, SIZES, SPACING, useSizeClass, useStyles } from '../../styles'
import IconButton from '../controls/IconButton'
import SearchBar from '../controls/SearchBar'
import Text from '../display/Text'

import HeaderMenu from './HeaderMenu'
import { useFullBleedStyle } from './useFullBleedStyle'

// Keeps a 4.5:1 contrast for `onHeaderVariant` text over a white photo.
const PHOTO_SCRIM_OPACITY = 0.72

/**
 * `leading` and each of `actions` hold `IconButton` props, and `search` holds `SearchBar` props.
 * `children` span the full width.
 */
export default function Header({
  title,
  leading,
  actions = [],
  menuItems = [],
  search,
  backgroundImageUri,
  children,
}) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const fullBleedStyle = useFullBleedStyle()
  const { isNarrow, isShort } = useSizeClass()

  return (
    <View style={[styles.header, fullBleedStyle, { paddingTop: insets.top }]}>
      {Boolean(backgroundImageUri) && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image source={{ uri: backgroundImageUri }} style={StyleSheet.absoluteFill} />
          <View style={styles.scrim} />
        </View>
      )}
      <View style={styles.bar}>
        {leading && <IconButton variant="header" {...leading} />}
        <View style={[styles.title, leading && styles.titleAfterLeading]}>
          {Boolean(title) && (
            <Text
              variant={isNarrow && leading ? 'titleSmall' : 'title'}
              color="onHeader"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
          )}
        </View>
        {search && isShort && <SearchBar style={styles.inlineSearch} {...search} />}
        {actions.map((action) => (
          <IconButton key={action.label} variant="header" {...action} />
        ))}
        {menuItems.length > 0 && <HeaderMenu items={menuItems} />}
      </View>
      {search && !isShort && <SearchBar {...search} />}
      {children}
    </View>
  )
}

function createStyles({ colors, sizeClass }) {
  return {
    header: { backgroundColor: colors.header },
    scrim: { flex: 1, backgroundColor: applyOpacity(colors.scrim, PHOTO_SCRIM_OPACITY) },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizeClass.isShort ? SIZES.touchTarget : SIZES.header,
      paddingHorizontal: SPACING.xs,
    },
    title: { flex: 1, paddingLeft: SPACING.md },
    inlineSearch: { flex: 2, marginTop: SPACING.xs, marginBottom: SPACING.xs },
    titleAfterLeading: { paddingLeft: sizeClass.isNarrow ? 0 : SPACING.sm },
  }
}
