import { useTranslation } from 'react-i18next'

import { getLocalDate, getToday, toDeviceDate } from '../../domain/time'
import { useFormatters } from '../../i18n'
import IconButton from '../controls/IconButton'

import DateTimeInput from './DateTimeInput'
import Field from './Field'

/** `value` is a calendar date or null. */
export default function DateField({ label, value, onChange, isClearable = false, error, hint }) {
  const { t } = useTranslation('ui')
  const { formatDate } = useFormatters()
  return (
    <Field label={label} error={error} hint={hint}>
      <DateTimeInput
        mode="date"
        label={label}
        text={value ? formatDate(value, 'long') : null}
        placeholder={t('chooseDate')}
        pickerValue={toDeviceDate(value || getToday())}
        onPick={(timestamp) => onChange(getLocalDate(timestamp))}
        error={error}
        trailing={
          isClearable &&
          Boolean(value) && (
            <IconButton icon="close" label={t('clear', { label })} onPress={() => onChange(null)} />
          )
        }
      />
    </Field>
  )
}
