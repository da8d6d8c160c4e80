import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '../../../ui'

import FleetPicker from './FleetPicker'
import { useAddFleetRecord } from './useAddFleetRecord'

/** Opens a `FleetPicker` with `pickerProps`, from which a new record can also be added. */
export default function MoreChip({ kind, ...pickerProps }) {
  const { t } = useTranslation(kind)
  const addRecord = useAddFleetRecord(kind)
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  return (
    <>
      <Chip
        label={t('common:more')}
        spokenLabel={t('more')}
        onPress={() => setIsPickerOpen(true)}
      />
      <FleetPicker
        kind={kind}
        isOpen={isPickerOpen}
        action={{ icon: 'plus', label: t('add'), onPress: addRecord }}
        onClose={() => setIsPickerOpen(false)}
        {...pickerProps}
      />
    </>
  )
}
