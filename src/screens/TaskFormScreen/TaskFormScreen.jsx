import { useGetMaintenanceDefaultsQuery, useGetTaskSnapshotQuery } from '../../store/maintenance'
import RecordScreen from '../components/RecordScreen'

import TaskForm from './components/TaskForm'

/** Edits the task with the param `id`, or adds one for the optional param `aircraftId`. */
export default function TaskFormScreen({ route }) {
  const { id, aircraftId = null } = route.params ?? {}
  const taskQuery = useGetTaskSnapshotQuery(id, { skip: !id })
  const defaultsQuery = useGetMaintenanceDefaultsQuery(aircraftId, { skip: Boolean(id) })

  return (
    <RecordScreen query={id ? taskQuery : defaultsQuery}>
      {(task) => <TaskForm task={task} />}
    </RecordScreen>
  )
}
