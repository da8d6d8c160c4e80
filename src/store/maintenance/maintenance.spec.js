import {
  buildAircraft,
  buildFlights,
  buildRepair,
  buildTask,
  DEFAULT_AIRCRAFT,
  TODAY,
} from '../../../test/builders'
import { installFakeClock } from '../../../test/clock'
import { createDevice } from '../../../test/createDevice'
import { startStore } from '../../../test/startStore'
import { createId } from '../../utils/createId'

import { countDueTasks } from './maintenanceReads'
import { deleteMaintenanceRecords, saveRepair } from './repairUseCases'
import { completeTask, rescheduleTasks, saveTask } from './taskUseCases'

async function startLogbook(options) {
  installFakeClock()
  const device = await createDevice({ aircraft: [DEFAULT_AIRCRAFT], ...options })
  return { ...device, ...(await startStore(device.services)) }
}

function buildCompletion(task, nextDue) {
  return {
    taskId: task.id,
    repair: { id: createId(), date: TODAY, notes: 'Greased', costCents: 450 },
    nextDue,
  }
}

describe('saveTask', () => {
  it('adds remainingFlightCount to the logged and starting flights', async () => {
    const aircraft = buildAircraft({ startingFlightCount: 100 })
    const flights = buildFlights(2, { aircraftId: aircraft.id })
    const { runUseCase, repository } = await startLogbook({ aircraft: [aircraft], flights })
    const task = buildTask({ aircraftId: aircraft.id })

    await runUseCase(saveTask, { ...task, trigger: 'flights', remainingFlightCount: 25 })

    expect(await repository.tasks.listOpen()).toMatchObject([
      { dueFlightCount: 127, startFlightCount: 102 },
    ])
  })

  it('keeps the start of an edited task', async () => {
    const task = buildTask({ startDate: '2027-05-01' })
    const { runUseCase, repository } = await startLogbook({ tasks: [task] })

    await runUseCase(saveTask, { id: task.id, dueDate: '2027-07-01' })

    expect(await repository.tasks.listOpen()).toMatchObject([{ startDate: '2027-05-01' }])
  })

  it.each([{ remind: true }, { recurEveryDays: 30 }])(
    'refuses %j without Premium',
    async (fields) => {
      const { runUseCase, repository } = await startLogbook()

      await expect(runUseCase(saveTask, buildTask(fields))).rejects.toMatchObject({
        code: 'premiumRequired',
      })
      expect(await repository.tasks.listOpen()).toEqual([])
    },
  )

  it('refuses a changed interval after a refund', async () => {
    const task = buildTask({ recurEveryDays: 30 })
    const { runUseCase } = await startLogbook({ tasks: [task] })

    await expect(runUseCase(saveTask, { ...task, recurEveryDays: 10 })).rejects.toMatchObject({
      code: 'premiumRequired',
    })
  })

  it('clears the recurrence and the reminder after a refund', async () => {
    const task = buildTask({ recurEveryDays: 30, remind: true })
    const { runUseCase, repository } = await startLogbook({ tasks: [task] })

    await runUseCase(saveTask, { ...task, recurEveryDays: null, remind: false })

    expect(await repository.tasks.listOpen()).toMatchObject([
      { recurEveryDays: null, remind: false },
    ])
  })
})

describe('completeTask', () => {
  const recurringTask = buildTask({ recurEveryDays: 30, remind: true })

  it('records one repair and one next occurrence for two concurrent calls', async () => {
    const { runUseCase, repository } = await startLogbook({
      tasks: [recurringTask],
      isPremium: true,
    })

    await Promise.all([
      runUseCase(completeTask, buildCompletion(recurringTask)),
      runUseCase(completeTask, buildCompletion(recurringTask)),
    ])

    expect(await repository.repairs.listAll()).toMatchObject([
      { taskId: recurringTask.id, title: recurringTask.title, costCents: 450 },
    ])
    expect(await repository.tasks.listOpen()).toMatchObject([
      { dueDate: '2027-07-12', recurEveryDays: 30, remind: true },
    ])
  })

  it('schedules a flight-count task from the current count', async () => {
    const task = buildTask({ trigger: 'flights', dueFlightCount: 2, recurEveryFlights: 25 })
    const { runUseCase } = await startLogbook({
      tasks: [task],
      flights: buildFlights(5),
      isPremium: true,
    })

    const { nextTask } = await runUseCase(completeTask, buildCompletion(task))

    expect(nextTask).toMatchObject({ dueFlightCount: 30, startFlightCount: 5, status: 'open' })
  })

  it('creates no next occurrence of a task that does not recur', async () => {
    const task = buildTask()
    const { runUseCase, repository } = await startLogbook({ tasks: [task], isPremium: true })

    await runUseCase(completeTask, buildCompletion(task))

    expect(await repository.tasks.listOpen()).toEqual([])
  })

  it('ignores nextDue without Premium', async () => {
    const { runUseCase, repository } = await startLogbook({ tasks: [recurringTask] })

    await runUseCase(completeTask, buildCompletion(recurringTask, { dueDate: '2027-08-01' }))

    expect(await repository.tasks.listOpen()).toEqual([])
  })

  it('writes nothing if the next occurrence is invalid', async () => {
    const { runUseCase, repository } = await startLogbook({
      tasks: [recurringTask],
      isPremium: true,
    })
    const completion = buildCompletion(recurringTask, { dueDate: '2027-02-31' })

    await expect(runUseCase(completeTask, completion)).rejects.toThrow('dateRequired')

    expect(await repository.tasks.listOpen()).toMatchObject([{ id: recurringTask.id }])
    expect(await repository.repairs.listAll()).toEqual([])
  })
})

describe('rescheduleTasks', () => {
  it('changes no task if one of them does not exist', async () => {
    const task = buildTask()
    const { runUseCase, repository } = await startLogbook({ tasks: [task] })
    const changes = [task.id, createId()].map((id) => ({ id, dueDate: '2027-08-01' }))

    await expect(runUseCase(rescheduleTasks, changes)).rejects.toThrow('does not exist')

    expect(await repository.tasks.listOpen()).toMatchObject([{ dueDate: TODAY }])
  })
})

describe('the repair of a done task', () => {
  const doneTask = buildTask({ status: 'done' })
  const repair = buildRepair({ taskId: doneTask.id })

  it('keeps its task when it is edited', async () => {
    const { runUseCase, repository } = await startLogbook({ tasks: [doneTask], repairs: [repair] })

    await runUseCase(saveRepair, { id: repair.id, costCents: 100 })

    expect(await repository.repairs.listAll()).toMatchObject([
      { taskId: doneTask.id, costCents: 100 },
    ])
  })

  it('is deleted with that task only', async () => {
    const tasks = [doneTask, buildTask()]
    const { runUseCase, repository } = await startLogbook({ tasks, repairs: [repair] })

    await runUseCase(deleteMaintenanceRecords, { repairIds: [repair.id] })

    expect(await repository.tasks.findById(doneTask.id)).toBeNull()
    expect(await repository.tasks.listOpen()).toHaveLength(1)
  })
})

describe('countDueTasks', () => {
  it('skips upcoming tasks, done tasks and those of archived aircraft', async () => {
    const archived = buildAircraft({ archived: true })
    const tasks = [
      buildTask(),
      buildTask({ dueDate: '2027-06-13' }),
      buildTask({ status: 'done' }),
      buildTask({ aircraftId: archived.id }),
    ]
    const { runUseCase } = await startLogbook({ aircraft: [archived], tasks })

    expect(await runUseCase(countDueTasks, TODAY)).toBe(1)
  })
})
