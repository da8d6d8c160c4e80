import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { DetailRow } from '../../../ui'

export default function AircraftLinkRow({ record }) {
  const { t } = useTranslation('flights')
  const navigation = useNavigation()
  return (
    <DetailRow
      icon="airplane"
      label={t('fields.aircraft')}
      value={record.aircraftName}
      onPress={() => navigation.navigate('AircraftDetail', { id: record.aircraftId })}
    />
  )
}
