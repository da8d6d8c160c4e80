import { useLayoutEffect, useState } from 'react'
import isEmpty from 'lodash/isEmpty'
import sumBy from 'lodash/sumBy'
import { useTranslation } from 'react-i18next'

import { formatDuration } from '../../domain/duration'
import { useGetFlightTotalsQuery } from '../../store/flights'
import { Screen } from '../../ui'
import { joinDetails } from '../../utils/text'
import FlightList from '../components/flights/FlightList'
import { useFlightPages } from '../components/flights/useFlightPages'
import QueryResult, { combineQueries } from '../components/QueryResult'
import { useDefaultDetail, useFullWidthList } from '../hooks/usePanes'
import { useSelection } from '../hooks/useSelection'
import { useSkipWhenUnfocused } from '../hooks/useSkipWhenUnfocused'

import FilterChips from './components/FilterChips'
import HistoryEmptyState from './components/HistoryEmptyState'
import HistoryHeader from './components/HistoryHeader'
import ResultSummary from './components/ResultSummary'
import { useHistoryCriteria } from './useHistoryCriteria'

export default function HistoryScreen() {
  const { t } = useTranslation('flights')
  const { criteria, filter, changeCriteria, resetCriteria } = useHistoryCriteria()
  const [sortOrder, setSortOrder] = useState('newest')
  const { query, loadedRequest, listProps } = useFlightPages(filter, sortOrder)
  const { skip } = useSkipWhenUnfocused()
  const totalsQuery = useGetFlightTotalsQuery(loadedRequest.filter, { skip })
  // `data` holds the totals of the previous filter until the new ones have loaded.
  const totals = skip ? totalsQuery.data : totalsQuery.currentData

  const selection = useSelection()
  const clearSelection = selection.clear
  // A selection belongs to one result, which another screen can change. Otherwise a bulk action
  // could reach a flight that the count does not include.
  useLayoutEffect(() => clearSelection(), [criteria, listProps.resultKey, skip, clearSelection])

  const hasFlights = listProps.flights.length > 0
  const isLogbookEmpty = query.data !== undefined && !hasFlights && isEmpty(loadedRequest.filter)
  useFullWidthList(isLogbookEmpty)
  const hasFirstPage = query.data !== undefined && !listProps.hasPreviousPage
  useDefaultDetail('FlightDetail', listProps.flights[0]?.id, { skip: !hasFirstPage })

  function describeDay(flights) {
    return joinDetails(
      t('count', { count: flights.length }),
      formatDuration(sumBy(flights, 'durationSec')),
    )
  }

  return (
    <Screen>
      <HistoryHeader
        filter={loadedRequest.filter}
        hasFlights={hasFlights}
        flightCount={totals?.flightCount ?? 0}
        selection={selection}
        search={
          !isLogbookEmpty && {
            value: criteria.searchText,
            onChange: (searchText) => changeCriteria({ searchText }),
          }
        }
        sortOrder={sortOrder}
        onChangeSortOrder={setSortOrder}
      />
      {!isLogbookEmpty && <FilterChips criteria={criteria} onChange={changeCriteria} />}
      <QueryResult query={combineQueries(query, totalsQuery)}>
        {() =>
          hasFlights ? (
            <FlightList
              {...listProps}
              layout={['newest', 'oldest'].includes(loadedRequest.sortOrder) ? 'byDay' : 'dated'}
              describeDay={describeDay}
              searchQuery={loadedRequest.filter.query}
              selection={selection}
              ListHeaderComponent={<ResultSummary totals={totals} />}
            />
          ) : (
            <HistoryEmptyState isLogbookEmpty={isLogbookEmpty} onReset={resetCriteria} />
          )
        }
      </QueryResult>
    </Screen>
  )
}
