import upperFirst from 'lodash/upperFirst'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { countDaysBetween } from '../../../domain/time'
import { selectToday } from '../../../store/session'
import { DateField } from '../../../ui'

import { describeRemaining } from './describeMaintenance'

/** A `DateField` whose hint gives the days that remain until its value. */
export default function DueDateField({ value, ...fieldProps }) {
  const { t } = useTranslation('maintenance')
  const today = useSelector(selectToday)
  const remainingText =
    value &&
    describeRemaining(t, { trigger: 'date', remainingCount: countDaysBetween(today, value) })

  return <DateField value={value} hint={upperFirst(remainingText)} {...fieldProps} />
}
