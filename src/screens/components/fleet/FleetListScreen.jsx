import { useState } from 'react'
import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import { useTranslation } from 'react-i18next'

import { useListFleetWithTotalsQuery } from '../../../store/fleet'
import { Fab, Screen } from '../../../ui'
import { matchesQuery } from '../../../utils/text'
import { useFullWidthList, useListPane } from '../../hooks/usePanes'
import { useSelection } from '../../hooks/useSelection'
import { useSkipWhenUnfocused } from '../../hooks/useSkipWhenUnfocused'
import QueryResult from '../QueryResult'

import { FLEET_KINDS } from './fleetKinds'
import FleetList from './FleetList'
import FleetListHeader from './FleetListHeader'
import { sortFleet } from './sortFleet'
import { useAddFleetRecord } from './useAddFleetRecord'

const Tabs = createMaterialTopTabNavigator()
const TAB_NAMES = ['active', 'archived']

/** The Active and Archived lists of aircraft or batteries, with search, sort and multi-selection. */
export default function FleetListScreen({ kind, sortOrders, rowComponent }) {
  const { t } = useTranslation(kind)
  const query = useListFleetWithTotalsQuery(kind, useSkipWhenUnfocused())
  const selection = useSelection()
  const addRecord = useAddFleetRecord(kind)
  const { openId } = useListPane()
  const [searchQuery, setSearchQuery] = useState('')
  const [sortOrder, setSortOrder] = useState(sortOrders[0])
  const records = query.data ?? []
  useFullWidthList(query.data?.length === 0)

  const { getName, listSearchTexts } = FLEET_KINDS[kind]
  const matches = sortFleet(records, sortOrder, getName).filter((record) =>
    listSearchTexts(t, record).some((text) => matchesQuery(text, searchQuery)),
  )
  const recordsByTab = {
    active: matches.filter((record) => !record.archived),
    archived: matches.filter((record) => record.archived),
  }
  const hasFab = !selection.isActive && !searchQuery && recordsByTab.active.length > 0

  // "Select all" covers the current matches, and must not extend to those of another query.
  function changeSearchQuery(nextQuery) {
    selection.clear()
    setSearchQuery(nextQuery)
  }

  // Not the `tabBar`, whose container would clip the header at the side insets.
  function renderLayout({ state, navigation, children }) {
    return (
      <>
        <FleetListHeader
          kind={kind}
          isLoaded={query.data !== undefined}
          hasRecords={records.length > 0}
          recordsByTab={recordsByTab}
          tabName={TAB_NAMES[state.index]}
          onSelectTab={(tabName) => navigation.navigate(tabName)}
          selection={selection}
          search={{ value: searchQuery, onChange: changeSearchQuery }}
          sort={{ orders: sortOrders, value: sortOrder, onChange: setSortOrder }}
        />
        {children}
      </>
    )
  }

  return (
    <Screen>
      <Tabs.Navigator
        layout={renderLayout}
        tabBar={() => null}
        backBehavior="none"
        screenOptions={{ lazy: true, swipeEnabled: !selection.isActive }}
        screenListeners={{ blur: selection.clear }}
      >
        {TAB_NAMES.map((tabName) => (
          <Tabs.Screen key={tabName} name={tabName}>
            {() => (
              <QueryResult query={query}>
                {() => (
                  <FleetList
                    // The key scrolls the list back to its first row.
                    key={sortOrder}
                    kind={kind}
                    tabName={tabName}
                    records={recordsByTab[tabName]}
                    rowComponent={rowComponent}
                    selection={selection}
                    searchQuery={searchQuery}
                    onClearSearch={() => changeSearchQuery('')}
                    onAdd={addRecord}
                  />
                )}
              </QueryResult>
            )}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      {hasFab && <Fab label={t('add')} variant={openId ? 'tonal' : 'accent'} onPress={addRecord} />}
    </Screen>
  )
}
