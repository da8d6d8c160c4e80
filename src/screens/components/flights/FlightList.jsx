import { useCallback, useMemo } from 'react'
import { useSelector } from 'react-redux'

import { useFormatters } from '../../../i18n'
import { selectToday } from '../../../store/session'
import { SectionHeader } from '../../../ui'
import { useListPane } from '../../hooks/usePanes'
import RecordList from '../RecordList'

import FlightRow from './FlightRow'
import { insertDayHeaders } from './insertDayHeaders'

const getItemType = (item) => (item.day ? 'day' : 'flight')

/**
 * The remaining props go to `RecordList`.
 *
 * @param {object} props
 * @param {'byDay' | 'dated' | 'singleAircraft'} props.layout `byDay` adds a header to each day.
 * @param {(flights: object[]) => string} [props.describeDay] The detail text of a day's header.
 * @param {boolean} [props.hasNextPage] The last day can be incomplete, so it gets no detail text.
 * @param {boolean} [props.hasPreviousPage]
 * @param {string} [props.resultKey] A change discards the scroll offset and its anchor row.
 * @param {string} [props.searchQuery] Each row shows where it matched.
 * @param {object} [props.selection] The result of `useSelection`.
 */
export default function FlightList({
  flights,
  layout,
  describeDay,
  hasNextPage = false,
  hasPreviousPage = false,
  resultKey,
  searchQuery = '',
  selection,
  ...listProps
}) {
  const { formatDay } = useFormatters()
  const today = useSelector(selectToday)
  const { openDetail, openId } = useListPane()
  const openFlight = useCallback((id) => openDetail('FlightDetail', id), [openDetail])
  const items = useMemo(
    () => (layout === 'byDay' ? insertDayHeaders(flights, hasPreviousPage) : flights),
    [flights, layout, hasPreviousPage],
  )

  function renderItem({ item }) {
    if (item.day) {
      const isIncomplete = hasNextPage && item.day.flights.at(-1) === flights.at(-1)
      const detail = isIncomplete ? undefined : describeDay(item.day.flights)
      return <SectionHeader title={formatDay(item.day.date, today)} detail={detail} />
    }
    return (
      <FlightRow
        flight={item}
        layout={layout}
        today={today}
        searchQuery={searchQuery}
        isSelected={selection?.isSelected(item.id)}
        isHighlighted={item.id === openId && !selection?.isActive}
        onPress={selection?.isActive ? selection.toggle : openFlight}
        onLongPress={selection?.toggle}
      />
    )
  }

  return (
    <RecordList
      key={resultKey}
      data={items}
      getItemType={getItemType}
      renderItem={renderItem}
      onEndReachedThreshold={2}
      onStartReachedThreshold={2}
      {...listProps}
    />
  )
}
