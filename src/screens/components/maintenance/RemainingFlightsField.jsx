import { useTranslation } from 'react-i18next'

import { parseIntegerEntry } from '../../../domain/validation'
import { useCountAircraftFlightsQuery } from '../../../store/maintenance'
import { TextField } from '../../../ui'

/**
 * "In N flights", with the resulting flight count as its hint. `keptDueFlightCount` is the due
 * value that an empty field keeps.
 */
export default function RemainingFlightsField({
  value,
  aircraftId,
  keptDueFlightCount = null,
  ...fieldProps
}) {
  const { t } = useTranslation('maintenance')
  const { currentData: flightCount } = useCountAircraftFlightsQuery(aircraftId, {
    skip: !aircraftId,
  })

  function getHint() {
    const remainingCount = parseIntegerEntry(value.trim())
    const sentences = [t('task.flightCount', { count: flightCount })]
    if (Number.isSafeInteger(remainingCount)) {
      sentences.push(t('task.resultingCount', { count: flightCount + remainingCount }))
    } else if (keptDueFlightCount !== null) {
      sentences.push(t('task.keptCount', { count: keptDueFlightCount }))
    }
    return sentences.join(' ')
  }

  return (
    <TextField
      value={value}
      unit={t('task.dueInUnit')}
      hint={flightCount === undefined ? undefined : getHint()}
      inputMode="numeric"
      {...fieldProps}
    />
  )
}
