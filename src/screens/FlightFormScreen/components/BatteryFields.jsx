import { useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useListSuggestedBatteriesQuery } from '../../../store/fleet'
import { Button, Field } from '../../../ui'
import BatteryChips from '../../components/fleet/BatteryChips'

/** The battery, and on request the second battery of a pair. */
export default function BatteryFields({ retainedIds }) {
  const { t } = useTranslation('flights')
  const aircraftId = useWatch({ name: 'aircraftId' })
  const { field: first } = useController({ name: 'batteryId' })
  const { field: second } = useController({ name: 'secondBatteryId' })
  const { data: suggestions } = useListSuggestedBatteriesQuery(aircraftId)
  const [isSecondRequested, setIsSecondRequested] = useState(false)
  const isSecondVisible = second.value !== null || (isSecondRequested && first.value !== null)

  function toggleFirst(id) {
    if (id !== first.value) return first.onChange(id)
    // Without a first battery, the second becomes the only one.
    first.onChange(second.value)
    return second.onChange(null)
  }

  return (
    <>
      <Field label={t('fields.battery')}>
        <BatteryChips
          suggestions={suggestions}
          selectedIds={first.value ? [first.value] : []}
          retainedIds={retainedIds}
          excludedId={second.value}
          onToggle={toggleFirst}
        >
          {first.value !== null && !isSecondVisible && (
            <Button
              variant="text"
              size="small"
              icon="plus"
              label={t('fields.secondBattery')}
              onPress={() => setIsSecondRequested(true)}
            />
          )}
        </BatteryChips>
      </Field>
      {isSecondVisible && (
        <Field label={t('fields.secondBattery')}>
          <BatteryChips
            suggestions={suggestions}
            selectedIds={second.value ? [second.value] : []}
            retainedIds={retainedIds}
            excludedId={first.value}
            onToggle={(id) => second.onChange(id === second.value ? null : id)}
          />
        </Field>
      )}
    </>
  )
}
