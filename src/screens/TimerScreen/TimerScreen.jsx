import { useCallback, useEffect } from 'react'
import { useFocusEffect } from '@react-navigation/native'

import { getTimerStatus } from '../../domain/timer'
import { useServices } from '../../ServicesContext'
import { useGetRecentDefaultsQuery } from '../../store/flights'
import { useGetTimerQuery } from '../../store/timer'
import RecordScreen from '../components/RecordScreen'

import TimerPanel from './components/TimerPanel'

/**
 * Shows a timer that has been started, and closes when it is discarded. The optional param `site`
 * replaces the recent site.
 */
export default function TimerScreen({ navigation, route }) {
  const { keepAwake } = useServices()
  const query = useGetTimerQuery()
  const { data: recentDefaults } = useGetRecentDefaultsQuery()
  const site = route.params?.site ?? recentDefaults?.site
  const isDiscarded = query.isSuccess && getTimerStatus(query.data) === 'idle'

  useFocusEffect(
    useCallback(() => {
      keepAwake.activate()
      return () => keepAwake.deactivate()
    }, [keepAwake]),
  )

  useEffect(() => {
    if (isDiscarded) navigation.goBack()
  }, [isDiscarded, navigation])

  return (
    <RecordScreen query={query}>{(timer) => <TimerPanel timer={timer} site={site} />}</RecordScreen>
  )
}
