import { useCallback, useEffect } from 'react'
import { useFocusEffect } from '@react-navigation/native'

import { getTimerStatus } from '../../domain/timer'
import { useServices } from '../../ServicesContext'
import { useGetTimerQuery } from '../../store/timer'
import RecordScreen from '../components/RecordScreen'

import TimerPanel from './components/TimerPanel'

/** Shows a timer that has been started, and closes when it is discarded. */
export default function TimerScreen({ navigation }) {
  const { keepAwake } = useServices()
  const query = useGetTimerQuery()
  const isDiscarded = query.isSuccess && !query.isFetching && getTimerStatus(query.data) === 'idle'

  useFocusEffect(
    useCallback(() => {
      keepAwake.activate()
      return () => keepAwake.deactivate()
    }, [keepAwake]),
  )

  useEffect(() => {
    if (isDiscarded) navigation.goBack()
  }, [isDiscarded, navigation])

  return <RecordScreen query={query}>{(timer) => <TimerPanel timer={timer} />}</RecordScreen>
}
