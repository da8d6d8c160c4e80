import { fireEvent, screen } from '@testing-library/react-native'

import { buildAircraft, buildFlights, buildTask } from '../../../test/builders'
import { createFakeReminders } from '../../../test/fakes'
import { getButton, getOption, getTab } from '../../../test/queries'
import { renderApp } from '../../../test/renderApp'

const getSwitch = (name) => screen.getByRole('switch', { name })

async function renderNewTask(options) {
  const app = await renderApp({
    aircraft: [buildAircraft({ startingFlightCount: 100 })],
    ...options,
  })
  await app.user.press(getTab('Maintenance'))
  await app.user.press(getButton('Add task'))
  await app.user.paste(screen.getByLabelText('Task'), 'Grease main gear')
  return app
}

async function renderExistingTask(task, options) {
  const app = await renderApp({ tasks: [task], ...options })
  await app.user.press(getTab(/^Maintenance/))
  await app.user.press(getButton(/^Check control linkages, /))
  await app.user.press(getButton('Edit'))
  await app.user.paste(screen.getByLabelText('Task'), 'Check servos')
  return app
}

describe('a new task', () => {
  it('shows and saves the resulting flight count, starting count included', async () => {
    const { user, repository } = await renderNewTask()

    await user.press(getOption('Flight count'))
    await user.type(screen.getByLabelText('Due in'), '25')
    expect(screen.getByText('100 flights so far. Due at 125 flights.')).toBeOnTheScreen()
    await user.press(getButton('Save task'))

    expect(await repository.tasks.listOpen()).toMatchObject([
      { dueFlightCount: 125, dueDate: null },
    ])
  })

  it('requires a due date', async () => {
    const { user } = await renderNewTask()

    await user.press(getButton('Save task'))

    expect(screen.getByText('Choose a date.')).toBeOnTheScreen()
  })

  it('continues with the recurrence after Premium is bought', async () => {
    const { user, repository } = await renderNewTask()
    await user.press(getButton('Due date'))
    await fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2027, 6, 1))

    await user.press(getSwitch('Repeat'))
    await user.press(getButton(/^Unlock Premium/))
    await user.type(screen.getByLabelText('Repeat every'), '30')
    await user.press(getButton('Save task'))

    expect(await repository.tasks.listOpen()).toMatchObject([
      { dueDate: '2027-07-01', recurEveryDays: 30 },
    ])
  })

  it('leaves the reminder off when Premium is declined', async () => {
    const { user } = await renderNewTask()

    await user.press(getSwitch('Reminder'))
    await user.press(getButton('Not now'))

    expect(getSwitch('Reminder')).not.toBeChecked()
  })

  it('asks for the permission when the reminder is switched on, and reports a denial', async () => {
    const reminders = createFakeReminders({ permission: 'undetermined', promptResult: 'denied' })
    const { user } = await renderNewTask({ isPremium: true, services: { reminders } })

    await user.press(getSwitch('Reminder'))

    expect(reminders.promptCount).toBe(1)
    expect(getButton('Open settings')).toBeOnTheScreen()
  })
})

describe('an edited task', () => {
  it.each([2, 5, 8])('stays due at %i flights on an aircraft with 5', async (dueFlightCount) => {
    const task = buildTask({ trigger: 'flights', dueFlightCount })
    const { user, repository } = await renderExistingTask(task, { flights: buildFlights(5) })

    await user.press(getButton('Save task'))

    expect(await repository.tasks.listOpen()).toMatchObject([
      { title: 'Check servos', dueFlightCount },
    ])
  })

  it('requires a new count when it is overdue and moves to another aircraft', async () => {
    const task = buildTask({ trigger: 'flights', dueFlightCount: 2 })
    const { user } = await renderExistingTask(task, {
      aircraft: [buildAircraft({ name: 'ASW 28' })],
      flights: buildFlights(5),
    })

    await user.press(getOption('ASW 28'))
    await user.press(getButton('Save task'))

    expect(screen.getByText('Enter a whole number from 0 to 9,999.')).toBeOnTheScreen()
  })

  it('keeps its recurrence and reminder after a refund', async () => {
    const { user, repository } = await renderExistingTask(
      buildTask({ recurEveryDays: 30, remind: true }),
    )

    await user.press(getButton('Save task'))

    expect(await repository.tasks.listOpen()).toMatchObject([
      { title: 'Check servos', recurEveryDays: 30, remind: true },
    ])
  })
})
