import { useEffect } from 'react'

import { useGetTaskQuery } from '../../store/maintenance'
import RecordScreen from '../components/RecordScreen'
import { useDetailPane } from '../hooks/usePanes'
import { useSkipWhenUnfocused } from '../hooks/useSkipWhenUnfocused'

import TaskDetail from './components/TaskDetail'

export default function TaskDetailScreen({ route }) {
  const query = useGetTaskQuery(route.params.id, useSkipWhenUnfocused())
  const { close } = useDetailPane()
  const isDone = query.data?.status === 'done'

  // Lists show a done task as its repair, so its own screen closes.
  useEffect(() => {
    if (isDone) close()
  }, [isDone, close])

  return <RecordScreen query={query}>{(task) => <TaskDetail task={task} />}</RecordScreen>
}
