import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useServices } from '../../../ServicesContext'
import { selectIsPremium } from '../../../store/premium'
import {
  useGetReminderPermissionQuery,
  useRequestReminderPermissionMutation,
} from '../../../store/reminders'
import { Banner } from '../../../ui'
import { useSkipWhenUnfocused } from '../../hooks/useSkipWhenUnfocused'

/** Renders only while the notification permission is what keeps reminders from being shown. */
export default function ReminderPermissionBanner({ style }) {
  const { t } = useTranslation('maintenance')
  const { reminders } = useServices()
  const isPremium = useSelector(selectIsPremium)
  const { data: permission } = useGetReminderPermissionQuery(undefined, useSkipWhenUnfocused())
  const [requestPermission] = useRequestReminderPermissionMutation()
  if (!isPremium || !permission || permission === 'granted') return null

  // The iOS settings have no notification entry for an app that has never asked, as after a restore.
  const action =
    permission === 'undetermined'
      ? { label: t('permission.allow'), onPress: () => requestPermission() }
      : { label: t('permission.openSettings'), onPress: () => reminders.openSettings() }

  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t('permission.message')}
      action={action}
      style={style}
    />
  )
}
