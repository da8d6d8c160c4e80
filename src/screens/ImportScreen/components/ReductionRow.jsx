import { useTranslation } from 'react-i18next'

import { formatDuration } from '../../../domain/duration'
import { SwitchRow } from '../../../ui'

/** The offer to reduce the starting totals of one aircraft. */
export default function ReductionRow({ reduction: { aircraft, totals, isEnabled }, onChange }) {
  const { t } = useTranslation('import')
  const describeTotals = ({ startingFlightCount: count, startingDurationSec }) =>
    `${t('flights:count', { count })} (${formatDuration(startingDurationSec)})`

  return (
    <SwitchRow
      title={t('reduction.title', { name: aircraft.name })}
      description={t('reduction.change', {
        before: describeTotals(aircraft),
        after: describeTotals(totals),
      })}
      value={isEnabled}
      onChange={onChange}
    />
  )
}
