import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useDetailPane } from '../../hooks/usePanes'
import DetailHeader, { DETAIL_AVATAR_SIZE } from '../DetailHeader'
import AircraftPicture from '../photos/AircraftPicture'

import { useDeleteMaintenance } from './useDeleteMaintenance'

const FORM_SCREENS = { tasks: 'TaskForm', repairs: 'RepairForm' }

/** A `DetailHeader` with Edit and Delete. `kind` is `tasks` or `repairs`. */
export default function MaintenanceDetailHeader({ kind, record, title, subtitle }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { close } = useDetailPane()
  const confirmAndDelete = useDeleteMaintenance()

  async function deleteRecord() {
    if (await confirmAndDelete({ [kind]: [record] })) close()
  }

  return (
    <DetailHeader
      title={title}
      subtitle={subtitle}
      avatar={
        <AircraftPicture
          type={record.aircraftType}
          photoPath={record.aircraftPhotoPath}
          size={DETAIL_AVATAR_SIZE}
        />
      }
      actions={[
        {
          icon: 'pencil-outline',
          label: t('edit'),
          onPress: () => navigation.navigate(FORM_SCREENS[kind], { id: record.id }),
        },
        { icon: 'trash-can-outline', label: t('delete'), onPress: deleteRecord },
      ]}
    />
  )
}
