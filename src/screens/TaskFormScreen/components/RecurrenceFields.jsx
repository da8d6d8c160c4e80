import { View } from 'react-native'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '../../../i18n'
import { useRequestReminderPermissionMutation } from '../../../store/reminders'
import { SPACING, useStyles } from '../../../styles'
import { Card } from '../../../ui'
import FormField from '../../components/forms/FormField'
import { describeReminder } from '../../components/maintenance/describeMaintenance'
import ReminderPermissionBanner from '../../components/maintenance/ReminderPermissionBanner'

import PremiumSwitchRow from './PremiumSwitchRow'

const INTERVAL_FIELD_NAMES = { date: 'recurEveryDays', flights: 'recurEveryFlights' }

/** The Premium part of the task form: the recurrence and the reminder. */
export default function RecurrenceFields() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('maintenance')
  const formatters = useFormatters()
  const [requestPermission] = useRequestReminderPermissionMutation()
  const [trigger, isRecurring, remind] = useWatch({ name: ['trigger', 'isRecurring', 'remind'] })

  return (
    <>
      <Card isPadded={false} style={styles.card}>
        <View style={styles.rows}>
          <FormField
            name="isRecurring"
            component={PremiumSwitchRow}
            icon="repeat"
            title={t('task.repeat')}
            description={t('task.repeatDescription')}
          />
          {isRecurring && (
            <FormField
              key={trigger}
              name={INTERVAL_FIELD_NAMES[trigger]}
              label={t('task.repeatEvery')}
              unit={t(`units.${trigger}`)}
              inputMode="numeric"
              style={styles.interval}
            />
          )}
          <FormField
            name="remind"
            component={PremiumSwitchRow}
            icon="bell-outline"
            title={t('task.remind')}
            description={describeReminder(t, formatters, trigger)}
            onSwitchOn={requestPermission}
          />
        </View>
      </Card>
      {remind && <ReminderPermissionBanner />}
    </>
  )
}

function createStyles({ colors }) {
  return {
    card: { marginTop: SPACING.sm },
    // The card clips the last row's divider, which would double its border.
    rows: { marginBottom: -1 },
    interval: {
      padding: SPACING.lg,
      borderBottomWidth: 1,
      borderBottomColor: colors.outlineVariant,
    },
  }
}
