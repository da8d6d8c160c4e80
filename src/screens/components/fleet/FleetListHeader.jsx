import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { HeaderTabs, OptionSheet } from '../../../ui'
import { joinDetails } from '../../../utils/text'
import { useSearchToggle } from '../../hooks/useSearchToggle'
import ListHeader from '../ListHeader'

import { getArchiveAction } from './getArchiveAction'
import { useFleetActions } from './useFleetActions'

export default function FleetListHeader({
  kind,
  isLoaded,
  hasRecords,
  recordsByTab,
  tabName,
  onSelectTab,
  selection,
  search,
  sort,
}) {
  const { t } = useTranslation(kind)
  const { setArchived, deleteRecords } = useFleetActions(kind)
  const { isSearchOpen, searchAction } = useSearchToggle(search.onChange)
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false)

  const isArchivedTab = tabName === 'archived'
  const selectedRecords = recordsByTab[tabName].filter((record) => selection.isSelected(record.id))
  const sortAction = {
    icon: 'sort',
    label: t('common:sort'),
    onPress: () => setIsSortSheetOpen(true),
  }

  async function toggleArchived() {
    if (await setArchived(selectedRecords, !isArchivedTab)) selection.clear()
  }

  async function deleteSelected() {
    if (await deleteRecords(selectedRecords)) selection.clear()
  }

  return (
    <ListHeader
      title={t('title')}
      actions={hasRecords || isSearchOpen ? [searchAction, sortAction] : []}
      canSelect={hasRecords}
      selection={selection}
      selectedCount={selectedRecords.length}
      selectionActions={[
        { ...getArchiveAction(t, isArchivedTab), onPress: toggleArchived },
        { icon: 'trash-can-outline', label: t('common:delete'), onPress: deleteSelected },
      ]}
      search={isSearchOpen && { ...search, placeholder: t('search'), autoFocus: true }}
    >
      <HeaderTabs
        tabs={Object.entries(recordsByTab).map(([key, records]) => ({
          key,
          label: joinDetails(t(`tabs.${key}`), isLoaded && String(records.length)),
        }))}
        selectedKey={tabName}
        onSelect={onSelectTab}
      />
      <OptionSheet
        isOpen={isSortSheetOpen}
        title={t('common:sortBy')}
        options={sort.orders.map((value) => ({ value, label: t(`fleet:sortOrders.${value}`) }))}
        value={sort.value}
        onSelect={sort.onChange}
        onClose={() => setIsSortSheetOpen(false)}
      />
    </ListHeader>
  )
}
