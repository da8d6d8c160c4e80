import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { sumCostCents } from '../../../domain/cost'
import { useListMaintenanceQuery } from '../../../store/maintenance'
import { SectionHeader, SettingRow } from '../../../ui'
import { joinDetails } from '../../../utils/text'
import AddMaintenanceSheet from '../../components/maintenance/AddMaintenanceSheet'
import RepairRow from '../../components/maintenance/RepairRow'
import TaskRow from '../../components/maintenance/TaskRow'
import { useCostFormatter } from '../../components/maintenance/useCostFormatter'
import QueryErrorBanner from '../../components/QueryErrorBanner'
import SectionNote from '../../components/SectionNote'
import { useSkipWhenUnfocused } from '../../hooks/useSkipWhenUnfocused'

const MAX_TASK_ROW_COUNT = 3
const MAX_REPAIR_ROW_COUNT = 2

/** The most urgent tasks and latest repairs, then the totals, which link to the Maintenance tab. */
export default function AircraftMaintenance({ aircraft: { id: aircraftId } }) {
  const { t } = useTranslation('maintenance')
  const navigation = useNavigation()
  const formatCost = useCostFormatter()
  const { data, isError, refetch } = useListMaintenanceQuery(aircraftId, useSkipWhenUnfocused())
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false)

  const { tasks = [], repairs = [] } = data ?? {}
  const hasRecords = tasks.length + repairs.length > 0
  const totalCostCents = sumCostCents(repairs)

  return (
    <>
      <SectionHeader
        title={t('title')}
        action={{ label: t('add'), onPress: () => setIsAddSheetOpen(true) }}
      />
      {isError && <QueryErrorBanner onRetry={refetch} />}
      {data && !hasRecords && <SectionNote>{t('aircraft.empty')}</SectionNote>}
      {tasks.slice(0, MAX_TASK_ROW_COUNT).map((task) => (
        <TaskRow
          key={task.id}
          task={task}
          isSingleAircraft
          onPress={(id) => navigation.navigate('TaskDetail', { id })}
        />
      ))}
      {repairs.slice(0, MAX_REPAIR_ROW_COUNT).map((repair) => (
        <RepairRow
          key={repair.id}
          repair={repair}
          isSingleAircraft
          onPress={(id) => navigation.navigate('RepairDetail', { id })}
        />
      ))}
      {hasRecords && (
        <SettingRow
          title={t('aircraft.showAll')}
          description={joinDetails(
            tasks.length > 0 && t('aircraft.taskCount', { count: tasks.length }),
            repairs.length > 0 && t('aircraft.repairCount', { count: repairs.length }),
            totalCostCents > 0 && t('aircraft.totalCost', { cost: formatCost(totalCostCents) }),
          )}
          onPress={() =>
            navigation.popTo('Main', { screen: 'Maintenance', params: { aircraftId } })
          }
        />
      )}
      <AddMaintenanceSheet
        isOpen={isAddSheetOpen}
        aircraftId={aircraftId}
        onClose={() => setIsAddSheetOpen(false)}
      />
    </>
  )
}
