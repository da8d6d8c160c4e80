import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { MAX_FIXED_FONT_SCALE, RADIUS, SPACING, useStyles } from '../../styles'
import Icon from '../display/Icon'

import BareInput from './BareInput'
import IconButton from './IconButton'

/** `placeholder` is also the accessibility label. The margins suit a `Header`. */
export default function SearchBar({ value, onChange, placeholder, style, ...inputProps }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('ui')
  const label = placeholder ?? t('search')
  return (
    <View style={[styles.bar, style]}>
      <Icon name="magnify" color="onSurface" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  )
}

function createStyles({ colors }) {
  return {
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: SPACING.lg,
      marginBottom: SPACING.md,
      paddingLeft: SPACING.md,
      borderRadius: RADIUS.full,
      backgroundColor: colors.surface,
    },
    input: { paddingHorizontal: SPACING.md },
  }
}
