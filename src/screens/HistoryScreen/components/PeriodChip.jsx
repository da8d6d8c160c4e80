import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DATE_RANGE_PRESETS } from '../../../domain/dateRanges'
import { useFormatters } from '../../../i18n'
import { Chip, OptionSheet } from '../../../ui'
import DateRangeDialog from '../../components/DateRangeDialog'

const OPTION_VALUES = [...Object.keys(DATE_RANGE_PRESETS), 'custom']

export default function PeriodChip({ period, onChange }) {
  const { t } = useTranslation('history')
  const { formatDate } = useFormatters()
  const [openOverlay, setOpenOverlay] = useState(null)
  const closeOverlay = () => setOpenOverlay(null)
  const customRange = period?.fromDate ? period : undefined

  const label = customRange
    ? `${formatDate(customRange.fromDate, 'short')} – ${formatDate(customRange.toDate, 'short')}`
    : t(period ? `periods.${period}` : 'period')

  return (
    <>
      <Chip
        isDropdown
        label={label}
        isSelected={Boolean(period)}
        onPress={() => setOpenOverlay('presets')}
        onRemove={period ? () => onChange(null) : undefined}
      />
      <OptionSheet
        isOpen={openOverlay === 'presets'}
        title={t('period')}
        options={OPTION_VALUES.map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={customRange ? 'custom' : period}
        onSelect={(value) => (value === 'custom' ? setOpenOverlay('custom') : onChange(value))}
        onClose={() => setOpenOverlay((current) => (current === 'presets' ? null : current))}
      />
      {openOverlay === 'custom' && (
        <DateRangeDialog initialRange={customRange} onSubmit={onChange} onClose={closeOverlay} />
      )}
    </>
  )
}
