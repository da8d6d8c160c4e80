import { addTaskProgress, getTaskGroup, sortTasksByUrgency } from '../../domain/maintenance'
import { selectToday } from '../session'

export async function countDueTasks({ repository }, today) {
  const tasks = await repository.tasks.listDueValues()
  const isDue = (task) => getTaskGroup(task, { today, flightCount: task.flightCount }) === 'due'
  return tasks.filter(isDue).length
}

/** Open tasks by urgency and repairs by date, of all aircraft or of the one with `aircraftId`. */
export async function listMaintenance({ repository, getState }, aircraftId = null) {
  const today = selectToday(getState())
  const openTasks = await repository.tasks.listOpen()
  const tasks = openTasks
    .filter((task) => aircraftId === null || task.aircraftId === aircraftId)
    .map((task) => addTaskProgress(task, today))
  return { tasks: sortTasksByUrgency(tasks), repairs: await repository.repairs.listAll(aircraftId) }
}

export async function getTask({ repository, getState }, id) {
  const task = await repository.tasks.findById(id)
  return task && addTaskProgress(task, selectToday(getState()))
}

/** The initial values of a new task or repair: `aircraftId`, or else the aircraft flown last. */
export async function getMaintenanceDefaults({ repository }, aircraftId) {
  return { aircraftId: aircraftId ?? (await repository.aircraft.findLastActive())?.id ?? null }
}
