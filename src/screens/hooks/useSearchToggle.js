import { useState } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useBackHandler } from '../../ui'

/** A header action that shows or hides a search bar. Hiding it calls `onChangeQuery('')`. */
export function useSearchToggle(onChangeQuery) {
  const { t } = useTranslation()
  const isFocused = useIsFocused()
  const [isSearchOpen, setIsSearchOpen] = useState(false)

  function closeSearch() {
    setIsSearchOpen(false)
    onChangeQuery('')
  }
  useBackHandler(isSearchOpen && isFocused, closeSearch)

  const searchAction = isSearchOpen
    ? { icon: 'magnify-close', label: t('closeSearch'), onPress: closeSearch }
    : { icon: 'magnify', label: t('search'), onPress: () => setIsSearchOpen(true) }
  return { isSearchOpen, searchAction }
}
