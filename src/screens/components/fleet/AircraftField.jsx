import { useTranslation } from 'react-i18next'

import { useListFleetQuery } from '../../../store/fleet'
import { AircraftSilhouette, Chip, ChipRow, Field } from '../../../ui'
import QueryErrorBanner from '../QueryErrorBanner'

import MoreChip from './MoreChip'

const MAX_CHIP_COUNT = 5

/**
 * Chips for the most recently flown active aircraft, and a picker for the others. `retainedId`
 * is the form's initial value: it comes first, and stays available even if it is archived.
 */
export default function AircraftField({ value, onChange, error, retainedId }) {
  const { t } = useTranslation('aircraft')
  const { data: allAircraft = [], isError, refetch } = useListFleetQuery('aircraft')

  if (isError) {
    return (
      <Field label={t('flights:fields.aircraft')}>
        <QueryErrorBanner onRetry={refetch} />
      </Field>
    )
  }

  const recent = allAircraft
    .filter((aircraft) => !aircraft.archived && aircraft.id !== retainedId)
    .slice(0, MAX_CHIP_COUNT)
  const others = allAircraft.filter(
    (aircraft) => [value, retainedId].includes(aircraft.id) && !recent.includes(aircraft),
  )

  return (
    <Field label={t('flights:fields.aircraft')} error={error}>
      {/* The key scrolls the row back to its start, where a picked aircraft appears. */}
      <ChipRow key={others.map((aircraft) => aircraft.id).join()}>
        {[...others, ...recent].map(({ id, name, type }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            leading={
              <AircraftSilhouette
                type={type}
                size={22}
                color={id === value ? 'onPrimaryContainer' : 'onSurface'}
              />
            }
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
        <MoreChip kind="aircraft" value={value} onSelect={onChange} />
      </ChipRow>
    </Field>
  )
}
