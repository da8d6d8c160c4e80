import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useListFleetQuery } from '../../../store/fleet'
import { Chip } from '../../../ui'
import { useSkipWhenUnfocused } from '../../hooks/useSkipWhenUnfocused'

import { FLEET_KINDS } from './fleetKinds'
import FleetPicker from './FleetPicker'

/** Filters a list by one aircraft or battery, archived ones included. `value` is its id or null. */
export default function FleetFilterChip({ kind, value, onChange }) {
  const { t } = useTranslation(kind)
  const { skip } = useSkipWhenUnfocused()
  const { data: records, isSuccess, isFetching } = useListFleetQuery(kind, { skip: skip || !value })
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const selected = records?.find((record) => record.id === value)

  const isDeleted = Boolean(value) && isSuccess && !isFetching && !selected
  useEffect(() => {
    if (isDeleted) onChange(null)
  }, [isDeleted, onChange])

  return (
    <>
      <Chip
        isDropdown
        label={selected ? FLEET_KINDS[kind].getName(selected) : t('filterLabel')}
        isSelected={Boolean(value)}
        onPress={() => setIsPickerOpen(true)}
        onRemove={value ? () => onChange(null) : undefined}
      />
      <FleetPicker
        kind={kind}
        isOpen={isPickerOpen}
        isOffered={() => true}
        value={value}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  )
}
