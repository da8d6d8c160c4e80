import { useState } from 'react'
import sumBy from 'lodash/sumBy'
import { useTranslation } from 'react-i18next'

import { formatDuration } from '../../domain/duration'
import { useGetFlightTotalsQuery } from '../../store/flights'
import { Screen } from '../../ui'
import { joinDetails } from '../../utils/text'
import FlightList from '../components/flights/FlightList'
import { useFlightPages } from '../components/flights/useFlightPages'
import QueryResult from '../components/QueryResult'
import { useFullWidthList } from '../hooks/usePanes'
import { useSelection } from '../hooks/useSelection'
import { useSkipWhenUnfocused } from '../hooks/useSkipWhenUnfocused'

import FilterChips from './components/FilterChips'
import HistoryEmptyState from './components/HistoryEmptyState'
import HistoryHeader from './components/HistoryHeader'
import ResultSummary from './components/ResultSummary'
import { useHistoryCriteria } from './useHistoryCriteria'

export default function HistoryScreen() {
  const { t } = useTranslation('flights')
  const selection = useSelection()
  // A selection belongs to one result, so that no bulk action can reach a hidden flight.
  const { criteria, filter, isFiltered, changeCriteria, resetCriteria } = useHistoryCriteria(
    selection.clear,
  )
  const [sortOrder, setSortOrder] = useState('newest')
  const { query, listProps } = useFlightPages(filter, sortOrder)
  const { data: totals } = useGetFlightTotalsQuery(filter, useSkipWhenUnfocused())

  const hasFlights = listProps.flights.length > 0
  const isLogbookEmpty = query.currentData !== undefined && !hasFlights && !isFiltered
  useFullWidthList(isLogbookEmpty)

  function describeDay(flights) {
    return joinDetails(
      t('count', { count: flights.length }),
      formatDuration(sumBy(flights, 'durationSec')),
    )
  }

  return (
    <Screen>
      <HistoryHeader
        filter={filter}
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
      <QueryResult query={query}>
        {() =>
          hasFlights ? (
            <FlightList
              {...listProps}
              layout={['newest', 'oldest'].includes(sortOrder) ? 'byDay' : 'dated'}
              describeDay={describeDay}
              searchQuery={filter.query}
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
