import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectToday } from '../../../store/session'
import { EmptyState } from '../../../ui'
import { useDefaultDetail, useListPane } from '../../hooks/usePanes'
import { useSkipWhenUnfocused } from '../../hooks/useSkipWhenUnfocused'
import RecordList from '../RecordList'

import { FLEET_KINDS } from './fleetKinds'

export default function FleetList({
  kind,
  tabName,
  records,
  rowComponent: Row,
  selection,
  searchQuery,
  onClearSearch,
  onAdd,
}) {
  const { t } = useTranslation(kind)
  const today = useSelector(selectToday)
  const { openDetail, openId } = useListPane()
  const { detailScreen, icon } = FLEET_KINDS[kind]
  const openRecord = useCallback((id) => openDetail(detailScreen, id), [openDetail, detailScreen])
  useDefaultDetail(detailScreen, records[0]?.id, useSkipWhenUnfocused())

  if (records.length === 0 && searchQuery.trim()) {
    return (
      <EmptyState
        icon="magnify"
        title={t('noResults')}
        message={t(`fleet:noResults.${tabName}`, { query: searchQuery.trim() })}
        secondaryActions={[{ label: t('fleet:showAll'), onPress: onClearSearch }]}
      />
    )
  }

  if (records.length === 0) {
    return (
      <EmptyState
        icon={tabName === 'active' ? icon : 'archive-outline'}
        title={t(`empty.${tabName}.title`)}
        message={t(`empty.${tabName}.message`)}
        action={tabName === 'active' && { icon: 'plus', label: t('add'), onPress: onAdd }}
      />
    )
  }

  return (
    <RecordList
      hasFab
      data={records}
      renderItem={({ item }) => (
        <Row
          record={item}
          today={today}
          searchQuery={searchQuery}
          isSelected={selection.isSelected(item.id)}
          isHighlighted={item.id === openId && !selection.isActive}
          onPress={selection.isActive ? selection.toggle : openRecord}
          onLongPress={selection.toggle}
        />
      )}
    />
  )
}
