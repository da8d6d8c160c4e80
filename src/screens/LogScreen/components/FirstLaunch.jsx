import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { AircraftTypesPicture, EmptyState } from '../../../ui'

export default function FirstLaunch() {
  const { t } = useTranslation('log')
  const navigation = useNavigation()

  return (
    <EmptyState
      picture={<AircraftTypesPicture />}
      title={t('firstLaunch.title')}
      message={t('firstLaunch.message')}
      action={{
        icon: 'plus',
        label: t('firstLaunch.addAircraft'),
        onPress: () => navigation.navigate('AircraftForm'),
      }}
      secondaryActions={[
        { label: t('importFlights'), onPress: () => navigation.navigate('Import') },
        { label: t('firstLaunch.restore'), onPress: () => navigation.navigate('Restore') },
      ]}
    />
  )
}
