import { useTranslation } from 'react-i18next'

import { ALL_TIME, DEFAULT_PERIOD } from '../../../domain/insights'
import { Chip, ChipRow } from '../../../ui'

export function getPeriodLabel(t, period) {
  return typeof period === 'number' ? String(period) : t(`insights:periods.${period}`)
}

/** Selects a `Period`: the last 12 months, all time, or one of `years`. */
export default function PeriodChips({ years, value, onChange, ...rowProps }) {
  const { t } = useTranslation('insights')
  return (
    <ChipRow {...rowProps}>
      {[DEFAULT_PERIOD, ALL_TIME, ...years].map((period) => (
        <Chip
          key={period}
          role="radio"
          icon={null}
          label={getPeriodLabel(t, period)}
          isSelected={period === value}
          onPress={() => onChange(period)}
        />
      ))}
    </ChipRow>
  )
}
