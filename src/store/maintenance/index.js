import { getTaskGroup } from '../../domain/maintenance'
import { api, defineQuery } from '../api'

async function countDueTasks({ repository }, today) {
  const tasks = await repository.tasks.listDueValues()
  const isDue = (task) => getTaskGroup(task, { today, flightCount: task.flightCount }) === 'due'
  return tasks.filter(isDue).length
}

export const maintenanceApi = api.injectEndpoints({
  endpoints: (build) => ({ countDueTasks: defineQuery(build, countDueTasks) }),
})

export const { useCountDueTasksQuery } = maintenanceApi
