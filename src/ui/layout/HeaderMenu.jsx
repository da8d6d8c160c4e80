import { useState } from 'react'

import { useTranslation } from 'react-i18next'

import IconButton from '../controls/IconButton'
import OptionSheet from '../overlays/OptionSheet'

/** The overflow menu opens as a bottom sheet, within reach of one thumb. */
export default function HeaderMenu({ items }) {
  const { t } = useTranslation('ui')
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <IconButton
        variant="header"
        icon="dots-vertical"
        label={t('moreOptions')}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        options={items.map((item, index) => ({ ...item, value: index }))}
        onSelect={(index) => items[index].onPress()}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
