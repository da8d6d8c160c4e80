import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { OptionSheet } from '../../../ui'

/** Offers a new task or a new repair. The form preselects `aircraftId`, which is optional. */
export default function AddMaintenanceSheet({ isOpen, aircraftId, onClose }) {
  const { t } = useTranslation('maintenance')
  const navigation = useNavigation()

  return (
    <OptionSheet
      isOpen={isOpen}
      title={t('add')}
      options={[
        {
          value: 'TaskForm',
          icon: 'calendar-clock',
          label: t('task.add'),
          description: t('task.addDescription'),
        },
        {
          value: 'RepairForm',
          icon: 'wrench-check-outline',
          label: t('repair.add'),
          description: t('repair.addDescription'),
        },
      ]}
      onSelect={(screenName) => navigation.navigate(screenName, { aircraftId })}
      onClose={onClose}
    />
  )
}
