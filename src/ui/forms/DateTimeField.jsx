import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { changeTimestamp, getLocalDate, getLocalTime, toDeviceDate } from '../../domain/time'
import { useFormatters } from '../../i18n'
import { SPACING, useStyles } from '../../styles'

import DateTimeInput from './DateTimeInput'
import Field from './Field'

/** `value` is a timestamp. The pickers edit its local date and time, whatever its UTC offset. */
export default function DateTimeField({ label, value, onChange, error }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('ui')
  const { formatDate, formatTime } = useFormatters()
  const date = getLocalDate(value)
  const time = getLocalTime(value)
  const pickerValue = toDeviceDate(date, time)

  return (
    <Field label={label} error={error}>
      <View style={styles.row}>
        <DateTimeInput
          mode="date"
          label={t('date')}
          text={formatDate(date, 'full')}
          pickerValue={pickerValue}
          onPick={(timestamp) =>
            onChange(changeTimestamp(value, { date: getLocalDate(timestamp) }))
          }
          error={error}
          style={styles.date}
        />
        <DateTimeInput
          mode="time"
          label={t('time')}
          text={formatTime(time)}
          pickerValue={pickerValue}
          onPick={(timestamp) =>
            onChange(changeTimestamp(value, { time: getLocalTime(timestamp) }))
          }
          error={error}
          style={styles.time}
        />
      </View>
    </Field>
  )
}

function createStyles() {
  return {
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    // Columns, because Yoga gives a row with a growing child the whole line.
    date: { flexDirection: 'column', flexGrow: 8, flexShrink: 1 },
    time: { flexDirection: 'column', flexGrow: 1 },
  }
}
