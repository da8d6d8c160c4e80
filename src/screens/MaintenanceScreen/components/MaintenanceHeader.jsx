import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import FleetPicker from '../../components/fleet/FleetPicker'
import ListHeader from '../../components/ListHeader'
import PostponeDialog from '../../components/maintenance/PostponeDialog'
import { useDeleteMaintenance } from '../../components/maintenance/useDeleteMaintenance'
import { useSearchToggle } from '../../hooks/useSearchToggle'

/** `matches` holds the listed tasks and repairs. `search` and `filter` are `{ value, onChange }`. */
export default function MaintenanceHeader({ hasRecords, matches, selection, search, filter }) {
  const { t } = useTranslation('maintenance')
  const confirmAndDelete = useDeleteMaintenance()
  const { isSearchOpen, searchAction } = useSearchToggle(search.onChange)
  const [openDialog, setOpenDialog] = useState(null)
  const closeDialog = () => setOpenDialog(null)

  const isSelected = (record) => selection.isSelected(record.id)
  const tasks = matches.tasks.filter(isSelected)
  const repairs = matches.repairs.filter(isSelected)

  async function deleteSelected() {
    if (await confirmAndDelete({ tasks, repairs })) selection.clear()
  }

  const filterAction = {
    icon: 'filter-variant',
    label: t('filter'),
    onPress: () => setOpenDialog('filter'),
  }
  const postponeAction = {
    icon: 'calendar-arrow-right',
    label: t('postpone.action'),
    onPress: () => setOpenDialog('postpone'),
  }
  const deleteAction = {
    icon: 'trash-can-outline',
    label: t('common:delete'),
    onPress: deleteSelected,
  }

  return (
    <ListHeader
      title={t('title')}
      actions={hasRecords ? [searchAction, filterAction] : []}
      canSelect={hasRecords}
      selection={selection}
      selectedCount={tasks.length + repairs.length}
      selectionActions={tasks.length > 0 ? [postponeAction, deleteAction] : [deleteAction]}
      search={
        isSearchOpen && hasRecords && { ...search, placeholder: t('search'), autoFocus: true }
      }
    >
      <FleetPicker
        kind="aircraft"
        isOpen={openDialog === 'filter'}
        isOffered={() => true}
        value={filter.value}
        onSelect={filter.onChange}
        onClose={closeDialog}
      />
      {openDialog === 'postpone' && (
        <PostponeDialog tasks={tasks} onPostponed={selection.clear} onClose={closeDialog} />
      )}
    </ListHeader>
  )
}
