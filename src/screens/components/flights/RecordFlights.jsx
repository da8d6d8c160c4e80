import { useTranslation } from 'react-i18next'

import { useFormatters } from '../../../i18n'
import { SectionHeader } from '../../../ui'
import QueryResult from '../QueryResult'
import SectionNote from '../SectionNote'

import FlightList from './FlightList'
import { useFlightPages } from './useFlightPages'

/** The body of an aircraft's or battery's detail screen: `children`, then its paged flights. */
export default function RecordFlights({
  filter,
  flightCount,
  emptyMessage,
  children,
  ...flightListProps
}) {
  const { t } = useTranslation('flights')
  const { formatNumber } = useFormatters()
  const { query, listProps } = useFlightPages(filter)

  return (
    <QueryResult query={query}>
      {() => (
        <FlightList
          ListHeaderComponent={
            <>
              {children}
              <SectionHeader title={t('sectionTitle')} detail={formatNumber(flightCount)} />
            </>
          }
          ListEmptyComponent={<SectionNote>{emptyMessage}</SectionNote>}
          {...listProps}
          {...flightListProps}
        />
      )}
    </QueryResult>
  )
}
