import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useDetailPane } from '../../hooks/usePanes'
import { DETAIL_AVATAR_SIZE } from '../DetailHeader'

import { FLEET_KINDS } from './fleetKinds'
import { getArchiveAction } from './getArchiveAction'
import { useFleetActions } from './useFleetActions'

/** The `DetailHeader` props that an aircraft and a battery share: name, edit, archive and delete. */
export function useFleetDetailHeader(kind, record) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { close } = useDetailPane()
  const { setArchived, deleteRecords } = useFleetActions(kind)
  const { formScreen, getName, renderAvatar } = FLEET_KINDS[kind]

  async function deleteRecord() {
    if ((await deleteRecords([record])) === 'deleted') close()
  }

  return {
    title: getName(record),
    avatar: renderAvatar(record, DETAIL_AVATAR_SIZE),
    actions: [
      {
        icon: 'pencil-outline',
        label: t('edit'),
        onPress: () => navigation.navigate(formScreen, { id: record.id }),
      },
    ],
    menuItems: [
      {
        ...getArchiveAction(t, record.archived),
        onPress: () => setArchived([record], !record.archived),
      },
      { icon: 'trash-can-outline', label: t('delete'), isDestructive: true, onPress: deleteRecord },
    ],
  }
}
