import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { DATE_RANGE_PRESETS } from '../../domain/dateRanges'
import { selectToday } from '../../store/session'
import { DateField, Dialog } from '../../ui'

/** Asks for a `DateRange`. It is open while it is mounted. */
export default function DateRangeDialog({ initialRange, onSubmit, onClose }) {
  const { t } = useTranslation()
  const today = useSelector(selectToday)
  const [range, setRange] = useState(initialRange ?? DATE_RANGE_PRESETS.last30Days(today))
  const isReversed = range.fromDate > range.toDate

  function submitRange() {
    onClose()
    onSubmit(range)
  }

  return (
    <Dialog
      isOpen
      title={t('dateRange.title')}
      onClose={onClose}
      actions={[
        { label: t('ui:cancel'), onPress: onClose },
        {
          label: t('dateRange.apply'),
          variant: 'primary',
          disabled: isReversed,
          onPress: submitRange,
        },
      ]}
    >
      <DateField
        label={t('dateRange.from')}
        value={range.fromDate}
        onChange={(fromDate) => setRange({ ...range, fromDate })}
      />
      <DateField
        label={t('dateRange.to')}
        value={range.toDate}
        error={isReversed ? t('dateRange.reversed') : undefined}
        onChange={(toDate) => setRange({ ...range, toDate })}
      />
    </Dialog>
  )
}
