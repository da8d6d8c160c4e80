import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { sumCostCents } from '../../../domain/cost'
import { getYear } from '../../../domain/dateRanges'
import { OPEN_TASK_GROUPS } from '../../../domain/maintenance'
import { selectToday } from '../../../store/session'
import { SPACING, useStyles } from '../../../styles'
import { SectionHeader } from '../../../ui'
import ReminderPermissionBanner from '../../components/maintenance/ReminderPermissionBanner'
import RepairRow from '../../components/maintenance/RepairRow'
import TaskRow from '../../components/maintenance/TaskRow'
import { useCostFormatter } from '../../components/maintenance/useCostFormatter'
import RecordList from '../../components/RecordList'
import { useListPane } from '../../hooks/usePanes'

const getItemType = (item) => item.type

function createSectionItems(group, type, records) {
  if (records.length === 0) return []
  return [
    { id: group, type: 'header', records },
    ...records.map((record) => ({ id: record.id, type, record })),
  ]
}

function createItems({ tasks, repairs }) {
  const listTasks = (group) => tasks.filter((task) => task.group === group)
  return [
    ...OPEN_TASK_GROUPS.flatMap((group) => createSectionItems(group, 'task', listTasks(group))),
    ...createSectionItems('done', 'repair', repairs),
  ]
}

export default function MaintenanceList({ matches, selection, searchQuery }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('maintenance')
  const today = useSelector(selectToday)
  const formatCost = useCostFormatter()
  const { openDetail, openId } = useListPane()
  const openTask = useCallback((id) => openDetail('TaskDetail', id), [openDetail])
  const openRepair = useCallback((id) => openDetail('RepairDetail', id), [openDetail])
  const hasReminders = matches.tasks.some((task) => task.remind && !task.isAircraftArchived)

  function describeYearCost(repairs) {
    const costCents = sumCostCents(repairs.filter(({ date }) => getYear(date) === getYear(today)))
    return costCents > 0 && t('costThisYear', { cost: formatCost(costCents) })
  }

  function renderItem({ item: { id, type, record, records } }) {
    if (type === 'header') {
      const detail = id === 'done' ? describeYearCost(records) : records.length
      return <SectionHeader title={t(`groups.${id}`)} detail={detail} />
    }
    const openRecord = type === 'task' ? openTask : openRepair
    const rowProps = {
      searchQuery,
      isSelected: selection.isSelected(id),
      isHighlighted: id === openId && !selection.isActive,
      onPress: selection.isActive ? selection.toggle : openRecord,
      onLongPress: selection.toggle,
    }
    if (type === 'repair') return <RepairRow repair={record} {...rowProps} />
    return <TaskRow task={record} canComplete={!selection.isActive} {...rowProps} />
  }

  return (
    <RecordList
      hasFab
      data={createItems(matches)}
      getItemType={getItemType}
      renderItem={renderItem}
      ListHeaderComponent={hasReminders ? <ReminderPermissionBanner style={styles.banner} /> : null}
    />
  )
}

function createStyles() {
  return { banner: { marginHorizontal: SPACING.lg, marginTop: SPACING.md } }
}
