import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { FLIGHT_SORT_ORDERS } from '../../../domain/flights'
import { OptionSheet } from '../../../ui'
import { useDeleteFlights } from '../../components/flights/useDeleteFlights'
import ListHeader from '../../components/ListHeader'

/**
 * `flightCount` covers the whole result of `filter`, and is 0 until it has loaded. `search` holds
 * `SearchBar` props.
 */
export default function HistoryHeader({
  filter,
  hasFlights,
  flightCount,
  selection,
  search,
  sortOrder,
  onChangeSortOrder,
}) {
  const { t } = useTranslation('history')
  const navigation = useNavigation()
  const confirmAndDelete = useDeleteFlights()
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false)

  const { ids, isInverted } = selection
  const selectedCount = isInverted ? Math.max(0, flightCount - ids.length) : ids.length
  const selectionFilter = isInverted ? { ...filter, excludedIds: ids } : { ids }

  function createExportAction(exportFilter) {
    return {
      icon: 'export-variant',
      label: t('export'),
      onPress: () => navigation.navigate('CsvExport', { filter: exportFilter, sortOrder }),
    }
  }

  async function deleteSelected() {
    if (await confirmAndDelete({ filter: selectionFilter, count: selectedCount })) selection.clear()
  }

  const sortAction = {
    icon: 'sort',
    label: t('common:sort'),
    onPress: () => setIsSortSheetOpen(true),
  }

  return (
    <ListHeader
      title={t('title')}
      actions={hasFlights ? [sortAction, createExportAction(filter)] : []}
      canSelect={hasFlights}
      selection={selection}
      selectedCount={selectedCount}
      selectionActions={[
        createExportAction(selectionFilter),
        { icon: 'trash-can-outline', label: t('common:delete'), onPress: deleteSelected },
      ]}
      search={search && { ...search, placeholder: t('search') }}
    >
      <OptionSheet
        isOpen={isSortSheetOpen}
        title={t('common:sortBy')}
        options={FLIGHT_SORT_ORDERS.map((value) => ({ value, label: t(`sortOrders.${value}`) }))}
        value={sortOrder}
        onSelect={onChangeSortOrder}
        onClose={() => setIsSortSheetOpen(false)}
      />
    </ListHeader>
  )
}
