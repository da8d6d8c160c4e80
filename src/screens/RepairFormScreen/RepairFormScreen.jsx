import {
  useGetMaintenanceDefaultsQuery,
  useGetRepairQuery,
  useGetTaskSnapshotQuery,
} from '../../store/maintenance'
import RecordScreen from '../components/RecordScreen'

import CompletionForm from './components/CompletionForm'
import RepairForm from './components/RepairForm'

/**
 * Marks the task with the param `taskId` done, edits the repair with the param `id`, or adds a
 * repair for the optional param `aircraftId`.
 */
export default function RepairFormScreen({ route }) {
  const { id, taskId, aircraftId = null } = route.params ?? {}
  const taskQuery = useGetTaskSnapshotQuery(taskId, { skip: !taskId })
  const repairQuery = useGetRepairQuery(id, { skip: !id })
  const defaultsQuery = useGetMaintenanceDefaultsQuery(aircraftId, { skip: Boolean(id ?? taskId) })

  if (taskId) {
    return <RecordScreen query={taskQuery}>{(task) => <CompletionForm task={task} />}</RecordScreen>
  }
  return (
    <RecordScreen query={id ? repairQuery : defaultsQuery}>
      {(repair) => <RepairForm repair={repair} />}
    </RecordScreen>
  )
}
