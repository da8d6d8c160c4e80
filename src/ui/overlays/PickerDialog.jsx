import { useState } from 'react'
import { ScrollView, View } from 'react-native'

import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { Portal } from 'react-native-paper'

import { SPACING, useSizeClass, useStyles } from '../../styles'
import { matchesQuery } from '../../utils/text'
import Button from '../controls/Button'
import IconButton from '../controls/IconButton'
import SearchBar from '../controls/SearchBar'
import Text from '../display/Text'

import DialogFrame from './DialogFrame'
import OptionRow from './OptionRow'

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8

function getOptionKey(option) {
  return String(option.value)
}

function PickerContent({ title, options, value, onSelect, onClose, action }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('ui')
  const { isShort } = useSizeClass()
  const [query, setQuery] = useState('')
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH

  function selectOption(option) {
    onClose()
    onSelect(option.value)
  }

  function runAction() {
    onClose()
    action.onPress()
  }

  function renderOption(option) {
    return (
      <OptionRow
        option={option}
        isSelected={option.value === value}
        onPress={() => selectOption(option)}
      />
    )
  }

  return (
    <DialogFrame label={title} onClose={onClose} style={isSearchable && styles.searchableFrame}>
      <View style={styles.heading}>
        {/* In landscape the keyboard leaves no room for both the title and the search bar. */}
        {isSearchable && isShort ? (
          <SearchBar
            value={query}
            onChange={setQuery}
            style={[styles.search, styles.inlineSearch]}
          />
        ) : (
          <Text variant="title" role="heading" style={styles.title}>
            {title}
          </Text>
        )}
        <IconButton icon="close" label={t('close')} onPress={() => onClose()} />
      </View>
      {isSearchable && !isShort && (
        <SearchBar value={query} onChange={setQuery} style={styles.search} />
      )}
      {isSearchable ? (
        <FlashList
          data={options.filter(({ label, description }) =>
            matchesQuery(`${label}\n${description ?? ''}`, query),
          )}
          keyExtractor={getOptionKey}
          renderItem={({ item }) => renderOption(item)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <Text color="onSurfaceVariant" style={styles.noMatches}>
              {t('noMatches')}
            </Text>
          }
        />
      ) : (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.shortList}>
          {options.map((option) => (
            <View key={getOptionKey(option)}>{renderOption(option)}</View>
          ))}
        </ScrollView>
      )}
      {action && (
        <View style={styles.footer}>
          <Button variant="text" {...action} onPress={runAction} />
        </View>
      )}
    </DialogFrame>
  )
}

/**
 * Picks one of `options`: `[{ value, label, description, leading }]`. `action` holds `Button`
 * props. A press on an option or the action calls `onClose` first.
 */
export default function PickerDialog({ isOpen, ...contentProps }) {
  if (!isOpen) return null
  return (
    <Portal>
      <PickerContent {...contentProps} />
    </Portal>
  )
}

function createStyles({ colors, sizeClass: { isShort } }) {
  return {
    searchableFrame: { flex: 1, maxHeight: 680 },
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingLeft: SPACING.xl,
      paddingRight: SPACING.md,
      paddingVertical: isShort ? SPACING.xs : SPACING.md,
    },
    title: { flex: 1 },
    search: { backgroundColor: colors.surfaceVariant },
    inlineSearch: { flex: 1, marginHorizontal: 0, marginBottom: 0 },
    shortList: { paddingBottom: SPACING.lg },
    noMatches: { padding: SPACING.xl, textAlign: 'center' },
    footer: {
      padding: isShort ? 0 : SPACING.sm,
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
    },
  }
}
