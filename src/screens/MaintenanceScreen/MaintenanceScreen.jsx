import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useListFleetQuery } from '../../store/fleet'
import { useListMaintenanceQuery } from '../../store/maintenance'
import { SPACING, useStyles } from '../../styles'
import { ChipRow, Fab, Screen } from '../../ui'
import { matchesQuery } from '../../utils/text'
import FleetFilterChip from '../components/fleet/FleetFilterChip'
import AddMaintenanceSheet from '../components/maintenance/AddMaintenanceSheet'
import QueryResult, { combineQueries } from '../components/QueryResult'
import { useDefaultDetail, useFullWidthList, useListPane } from '../hooks/usePanes'
import { useSelection } from '../hooks/useSelection'
import { useSkipWhenUnfocused } from '../hooks/useSkipWhenUnfocused'

import MaintenanceEmptyState from './components/MaintenanceEmptyState'
import MaintenanceHeader from './components/MaintenanceHeader'
import MaintenanceList from './components/MaintenanceList'

/** The optional param `aircraftId` is the aircraft filter. */
export default function MaintenanceScreen({ route, navigation }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('maintenance')
  const queryOptions = useSkipWhenUnfocused()
  const query = combineQueries(
    useListMaintenanceQuery(null, queryOptions),
    useListFleetQuery('aircraft', queryOptions),
  )
  const selection = useSelection()
  const { openId } = useListPane()
  const [searchQuery, setSearchQuery] = useState('')
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false)

  const [{ tasks, repairs }, allAircraft] = query.data ?? [{ tasks: [], repairs: [] }, []]
  const hasRecords = tasks.length + repairs.length > 0
  useFullWidthList(query.data !== undefined && !hasRecords)

  // The lookup drops the filter when its aircraft is deleted.
  const aircraftId = allAircraft.find(({ id }) => id === route.params?.aircraftId)?.id ?? null
  const filter = { value: aircraftId, onChange: (id) => navigation.setParams({ aircraftId: id }) }
  const isMatch = (record) =>
    (aircraftId === null || record.aircraftId === aircraftId) &&
    matchesQuery(record.title, searchQuery)
  const matches = { tasks: tasks.filter(isMatch), repairs: repairs.filter(isMatch) }
  const [firstTask] = matches.tasks
  useDefaultDetail(
    firstTask ? 'TaskDetail' : 'RepairDetail',
    (firstTask ?? matches.repairs[0])?.id,
    { skip: !query.data },
  )

  function clearCriteria() {
    setSearchQuery('')
    filter.onChange(null)
  }

  return (
    <Screen>
      <MaintenanceHeader
        hasRecords={hasRecords}
        matches={matches}
        selection={selection}
        search={{ value: searchQuery, onChange: setSearchQuery }}
        filter={filter}
      />
      {aircraftId !== null && (
        <ChipRow wrap={false} bleed={false} style={styles.filterRow}>
          <FleetFilterChip kind="aircraft" {...filter} />
        </ChipRow>
      )}
      <QueryResult query={query}>
        {() =>
          matches.tasks.length + matches.repairs.length > 0 ? (
            <MaintenanceList matches={matches} selection={selection} searchQuery={searchQuery} />
          ) : (
            <MaintenanceEmptyState
              hasRecords={hasRecords}
              hasActiveAircraft={allAircraft.some((aircraft) => !aircraft.archived)}
              onShowAll={clearCriteria}
            />
          )
        }
      </QueryResult>
      {hasRecords && !selection.isActive && !searchQuery && (
        <Fab
          label={t('add')}
          variant={openId ? 'tonal' : 'accent'}
          onPress={() => setIsAddSheetOpen(true)}
        />
      )}
      <AddMaintenanceSheet
        isOpen={isAddSheetOpen}
        aircraftId={aircraftId}
        onClose={() => setIsAddSheetOpen(false)}
      />
    </Screen>
  )
}

function createStyles({ sizeClass }) {
  return { filterRow: { marginTop: sizeClass.isShort ? 0 : SPACING.sm } }
}
