import sortBy from 'lodash/sortBy'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useListFleetQuery } from '../../../store/fleet'
import { selectToday } from '../../../store/session'
import { useSizeClass } from '../../../styles'
import { Chip, ChipRow } from '../../../ui'
import { getNaturalSortKey } from '../../../utils/text'
import { useSkipWhenUnfocused } from '../../hooks/useSkipWhenUnfocused'

import MoreChip from './MoreChip'
import { useAddFleetRecord } from './useAddFleetRecord'

const MAX_CHIP_COUNT = 6

/**
 * Chips for the `suggestions` of an aircraft, those not yet flown today first, and a picker for all
 * other batteries. `retainedIds` stay available even if they are archived. `children` end the row.
 */
export default function BatteryChips({
  suggestions,
  selectedIds,
  retainedIds = [],
  excludedId,
  onToggle,
  children,
}) {
  const { isSplitView, isNarrow, isCompactHeight } = useSizeClass()
  const { t } = useTranslation('batteries')
  const today = useSelector(selectToday)
  const { skip } = useSkipWhenUnfocused()
  const addBattery = useAddFleetRecord('batteries')

  const isFlownToday = (battery) => battery.lastFlownDate === today
  const suggested = sortBy(suggestions, [
    isFlownToday,
    (battery) => getNaturalSortKey(battery.label),
  ])
    .filter((battery) => battery.id !== excludedId)
    .slice(0, MAX_CHIP_COUNT)

  const otherIds = [...selectedIds, ...retainedIds].filter(
    (id) => id !== excludedId && !suggested.some((battery) => battery.id === id),
  )
  const { data: allBatteries = [] } = useListFleetQuery('batteries', {
    skip: skip || otherIds.length === 0,
  })
  const others = allBatteries.filter((battery) => otherIds.includes(battery.id))
  const hasNoActiveBatteries = suggestions?.length === 0

  return (
    // The key scrolls the row back to its start, where a picked battery appears.
    <ChipRow key={otherIds.join()} wrap={isSplitView || !(isNarrow || isCompactHeight)}>
      {[...others, ...suggested].map((battery) => (
        <Chip
          key={battery.id}
          label={battery.label}
          isSelected={selectedIds.includes(battery.id)}
          isMarked={isFlownToday(battery)}
          onPress={() => onToggle(battery.id)}
        />
      ))}
      {hasNoActiveBatteries ? (
        <Chip icon="plus" label={t('add')} onPress={addBattery} />
      ) : (
        <MoreChip
          kind="batteries"
          isOffered={(battery) => !battery.archived && battery.id !== excludedId}
          value={selectedIds[0]}
          onSelect={(id) => !selectedIds.includes(id) && onToggle(id)}
        />
      )}
      {children}
    </ChipRow>
  )
}
