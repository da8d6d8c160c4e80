import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button, Text } from '../../../ui'

import LogCard from './LogCard'

export default function NoActiveAircraftCard() {
  const { t } = useTranslation('log')
  const navigation = useNavigation()

  return (
    <LogCard title={t('noActiveAircraft.title')}>
      <Text color="onSurfaceVariant">{t('noActiveAircraft.message')}</Text>
      <Button
        variant="accent"
        icon="plus"
        label={t('aircraft:add')}
        onPress={() => navigation.navigate('AircraftForm')}
      />
    </LogCard>
  )
}
