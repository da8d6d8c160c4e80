import uniq from 'lodash/uniq'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { getTimerStatus } from '../../domain/timer'
import { useGetLogOverviewQuery } from '../../store/flights'
import { selectToday } from '../../store/session'
import { useGetTimerQuery } from '../../store/timer'
import { Fab, Screen } from '../../ui'
import { joinDetails } from '../../utils/text'
import FlightList from '../components/flights/FlightList'
import QueryResult, { combineQueries } from '../components/QueryResult'
import { useDefaultDetail, useFullWidthList } from '../hooks/usePanes'
import { useSkipWhenUnfocused } from '../hooks/useSkipWhenUnfocused'

import FirstLaunch from './components/FirstLaunch'
import LogFooter from './components/LogFooter'
import LogHeader from './components/LogHeader'
import NextFlightCard from './components/NextFlightCard'
import NoActiveAircraftCard from './components/NoActiveAircraftCard'
import TimerCard from './components/TimerCard'
import { useNextFlight } from './useNextFlight'

function listSites(flights) {
  return joinDetails(...uniq(flights.map((flight) => flight.site)))
}

export default function LogScreen({ navigation }) {
  const { t } = useTranslation('flights')
  const today = useSelector(selectToday)
  const overviewQuery = useGetLogOverviewQuery(today, useSkipWhenUnfocused())
  const timerQuery = useGetTimerQuery()
  const nextFlight = useNextFlight()

  const overview = overviewQuery.data
  const isTimerStarted = timerQuery.data && getTimerStatus(timerQuery.data) !== 'idle'
  // A timer outlives its aircraft, and must stay reachable.
  const isFirstLaunch = overview?.aircraftCount === 0 && !isTimerStarted
  useFullWidthList(isFirstLaunch)
  useDefaultDetail('FlightDetail', overview?.recentFlights[0]?.id, { skip: !overview })

  function renderCard(timer, suggestion) {
    if (isTimerStarted) return <TimerCard timer={timer} />
    return suggestion ? <NextFlightCard nextFlight={nextFlight} /> : <NoActiveAircraftCard />
  }

  return (
    <Screen>
      <LogHeader overview={isFirstLaunch ? undefined : overview} />
      {isFirstLaunch ? (
        <FirstLaunch />
      ) : (
        <QueryResult query={combineQueries(overviewQuery, timerQuery, nextFlight.query)}>
          {([{ recentFlights }, timer, suggestion]) => (
            <>
              <FlightList
                hasFab
                flights={recentFlights}
                layout="byDay"
                describeDay={listSites}
                ListHeaderComponent={renderCard(timer, suggestion)}
                ListFooterComponent={<LogFooter hasFlights={recentFlights.length > 0} />}
              />
              {suggestion && (
                <Fab
                  label={t('log')}
                  onPress={() => navigation.navigate('FlightForm', nextFlight.references)}
                />
              )}
            </>
          )}
        </QueryResult>
      )}
    </Screen>
  )
}
