import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../../ui'
import { useAddFleetRecord } from '../../components/fleet/useAddFleetRecord'

export default function MaintenanceEmptyState({ hasRecords, hasActiveAircraft, onShowAll }) {
  const { t } = useTranslation('maintenance')
  const navigation = useNavigation()
  const addAircraft = useAddFleetRecord('aircraft')

  if (hasRecords) {
    return (
      <EmptyState
        icon="magnify"
        title={t('noResults.title')}
        message={t('noResults.message')}
        secondaryActions={[{ label: t('fleet:showAll'), onPress: onShowAll }]}
      />
    )
  }

  if (!hasActiveAircraft) {
    return (
      <EmptyState
        icon="wrench-outline"
        title={t('noAircraft.title')}
        message={t('noAircraft.message')}
        action={{ icon: 'plus', label: t('aircraft:add'), onPress: addAircraft }}
      />
    )
  }

  return (
    <EmptyState
      icon="wrench-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        icon: 'plus',
        label: t('task.add'),
        onPress: () => navigation.navigate('TaskForm'),
      }}
      secondaryActions={[
        { label: t('repair.add'), onPress: () => navigation.navigate('RepairForm') },
      ]}
    />
  )
}
