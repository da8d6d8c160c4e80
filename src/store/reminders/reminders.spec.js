import { buildFlight, buildTask, DEFAULT_AIRCRAFT, TODAY } from '../../../test/builders'
import { installFakeClock } from '../../../test/clock'
import { createDevice } from '../../../test/createDevice'
import { createFakeReminders } from '../../../test/fakes'
import { startStore } from '../../../test/startStore'
import { addDays, DAY_MS } from '../../domain/time'
import { createId } from '../../utils/createId'
import { fleetApi } from '../fleet'
import { flightsApi } from '../flights'
import { resumeApp } from '../lifecycle'
import { maintenanceApi } from '../maintenance'
import { checkEntitlement } from '../premium'
import { savePreference } from '../settings'

const { completeTask, deleteMaintenanceRecords, rescheduleTasks, saveTask } =
  maintenanceApi.endpoints
const { setFleetArchived } = fleetApi.endpoints
const { saveFlight } = flightsApi.endpoints

const waitUntilIdle = () => jest.advanceTimersByTimeAsync(0)

/** `runUseCase` and `runMutation` also wait for the reconciliation that follows. */
async function startLogbook({ now, permission, ...options }) {
  installFakeClock(now)
  const reminders = createFakeReminders({ permission })
  const { services } = await createDevice({ isPremium: true, services: { reminders }, ...options })
  const { store, runUseCase } = await startStore(services)
  await waitUntilIdle()
  return {
    ...services,
    runUseCase: (execute, argument) => runUseCase(execute, argument).then(waitUntilIdle),
    runMutation: (endpoint, argument) =>
      store.dispatch(endpoint.initiate(argument)).unwrap().then(waitUntilIdle),
  }
}

describe('a date reminder', () => {
  const task = buildTask({ dueDate: '2027-06-20', remind: true })

  it('is scheduled at 09:00 on the due date of a saved task', async () => {
    const { reminders, runMutation } = await startLogbook({ aircraft: [DEFAULT_AIRCRAFT] })

    await runMutation(saveTask, task)

    expect(reminders.listScheduled()).toMatchObject([
      {
        taskId: task.id,
        when: new Date('2027-06-20T09:00:00+02:00'),
        text: { title: 'Check control linkages', body: 'Extra 330: due today' },
      },
    ])
  })

  it('moves to 09:00 standard time when its task is postponed to winter', async () => {
    const { reminders, runMutation } = await startLogbook({ tasks: [task] })

    await runMutation(rescheduleTasks, [{ id: task.id, dueDate: '2027-12-01' }])

    expect(reminders.listScheduled()).toMatchObject([
      { when: new Date('2027-12-01T09:00:00+01:00') },
    ])
  })

  it('follows the device to another time zone', async () => {
    const { reminders, runUseCase } = await startLogbook({ tasks: [task] })

    setTimeZone('America/New_York')
    await runUseCase(resumeApp)

    expect(reminders.listScheduled()).toMatchObject([
      { when: new Date('2027-06-20T09:00:00-04:00') },
    ])
  })

  it('is scheduled before 09:00 on the due date', async () => {
    const { reminders } = await startLogbook({ tasks: [task], now: '2027-06-20T08:59:00+02:00' })

    expect(reminders.listScheduled()).toHaveLength(1)
  })

  it('is neither scheduled nor displayed after 09:00 on the due date', async () => {
    const { reminders } = await startLogbook({ tasks: [task], now: '2027-06-20T09:01:00+02:00' })

    expect(reminders.listScheduled()).toEqual([])
    expect(reminders.listDisplayed()).toEqual([])
  })

  it('is not cancelled while the system delays it past 09:00', async () => {
    const { reminders, runUseCase } = await startLogbook({ tasks: [task] })
    jest.spyOn(reminders, 'listScheduledIds').mockResolvedValue([task.id])
    const cancel = jest.spyOn(reminders, 'cancel')

    jest.setSystemTime(Date.parse('2027-06-20T09:05:00+02:00'))
    await runUseCase(resumeApp)

    expect(cancel).not.toHaveBeenCalled()
  })

  it('is rescheduled in a new language', async () => {
    const { reminders, runUseCase } = await startLogbook({ tasks: [task] })

    await runUseCase(savePreference, { key: 'language', value: 'de' })

    expect(reminders.listScheduled()).toMatchObject([{ text: { body: 'Extra 330: heute fällig' } }])
  })

  it('is not scheduled again after an unrelated write', async () => {
    const { reminders, runMutation } = await startLogbook({ tasks: [task] })
    const schedule = jest.spyOn(reminders, 'schedule')

    await runMutation(saveFlight, buildFlight())

    expect(schedule).not.toHaveBeenCalled()
  })

  it.each([
    ['it is switched off', saveTask, { id: task.id, remind: false }],
    ['its task moves to today after 09:00', saveTask, { id: task.id, dueDate: TODAY }],
    ['its task is deleted', deleteMaintenanceRecords, { taskIds: [task.id] }],
    [
      'its task is done',
      completeTask,
      { taskId: task.id, repair: { id: createId(), date: TODAY } },
    ],
    [
      'its aircraft is archived',
      setFleetArchived,
      { kind: 'aircraft', ids: [task.aircraftId], archived: true },
    ],
  ])('is cancelled when %s', async (_description, endpoint, argument) => {
    const { reminders, runMutation } = await startLogbook({ tasks: [task] })
    expect(reminders.listScheduled()).toHaveLength(1)

    await runMutation(endpoint, argument)

    expect(reminders.listScheduled()).toEqual([])
  })

  it('passes to the next occurrence of a recurring task', async () => {
    const { reminders, runMutation } = await startLogbook({
      tasks: [{ ...task, recurEveryDays: 30 }],
    })

    await runMutation(completeTask, { taskId: task.id, repair: { id: createId(), date: TODAY } })

    expect(reminders.listScheduled()).toMatchObject([
      { when: new Date('2027-07-20T09:00:00+02:00') },
    ])
  })

  it('is cancelled by a refund', async () => {
    const { billing, reminders, runUseCase } = await startLogbook({ tasks: [task] })

    billing.setScenario('refunded')
    await runUseCase(checkEntitlement)

    expect(reminders.listScheduled()).toEqual([])
  })

  it('is scheduled only once the permission is granted in the system settings', async () => {
    const { reminders, runUseCase } = await startLogbook({ tasks: [task], permission: 'denied' })
    expect(reminders.listScheduled()).toEqual([])

    reminders.setPermission('granted')
    await runUseCase(resumeApp)

    expect(reminders.listScheduled()).toHaveLength(1)
  })
})

describe('more than 60 date reminders', () => {
  const tasks = Array.from({ length: 65 }, (_, index) =>
    buildTask({ dueDate: addDays(TODAY, index + 1), remind: true }),
  )
  const taskIds = tasks.map((task) => task.id)

  it('are limited to the 60 soonest', async () => {
    const { reminders } = await startLogbook({ tasks: [...tasks].reverse() })

    expect(await reminders.listScheduledIds()).toEqual(taskIds.slice(0, 60))
  })

  it('are refilled on resume after the first ones were displayed', async () => {
    const { reminders, runUseCase } = await startLogbook({ tasks })

    jest.setSystemTime(Date.now() + 2 * DAY_MS)
    await runUseCase(resumeApp)

    expect(await reminders.listScheduledIds()).toEqual(taskIds.slice(2, 62))
  })
})

describe('a flight-count reminder', () => {
  const task = buildTask({ trigger: 'flights', dueFlightCount: 2, remind: true })

  it('is displayed when the flight that reaches the count is saved', async () => {
    const { reminders, runMutation } = await startLogbook({ tasks: [task] })
    await runMutation(saveFlight, buildFlight())
    expect(reminders.listDisplayed()).toEqual([])

    await runMutation(saveFlight, buildFlight())

    expect(reminders.listDisplayed()).toMatchObject([
      { text: { title: task.title, body: 'Extra 330: due now, at 2 flights' } },
    ])
  })

  it('is not repeated by an edit of that flight or by a later flight', async () => {
    const { reminders, runMutation } = await startLogbook({
      tasks: [task],
      flights: [buildFlight()],
    })
    const flight = buildFlight()

    await runMutation(saveFlight, flight)
    await runMutation(saveFlight, { ...flight, notes: 'Gusty' })
    await runMutation(saveFlight, buildFlight())

    expect(reminders.listDisplayed()).toHaveLength(1)
  })

  it.each([
    ['when it is switched off', { tasks: [{ ...task, remind: false }] }],
    ['without Premium', { isPremium: false }],
    ['without permission', { permission: 'denied' }],
  ])('is not requested %s', async (_description, options) => {
    const { reminders, runMutation } = await startLogbook({
      tasks: [task],
      flights: [buildFlight()],
      ...options,
    })
    const schedule = jest.spyOn(reminders, 'schedule')

    await runMutation(saveFlight, buildFlight())

    expect(schedule).not.toHaveBeenCalled()
  })
})
