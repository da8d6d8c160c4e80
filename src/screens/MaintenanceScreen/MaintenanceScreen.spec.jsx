import { act, screen } from '@testing-library/react-native'

import { buildAircraft, buildRepair, buildTask, DEFAULT_AIRCRAFT } from '../../../test/builders'
import { createFakeReminders } from '../../../test/fakes'
import { getButton, getOption, getTab, queryButton } from '../../../test/queries'
import { advanceTime, renderApp, suspendApp } from '../../../test/renderApp'
import { DAY_MS, MINUTE_MS } from '../../domain/time'

const queryHeading = (name) => screen.queryByRole('heading', { name })

async function renderTab(options) {
  const app = await renderApp(options)
  await app.user.press(getTab(/^Maintenance/))
  return app
}

describe('the Maintenance list', () => {
  it('asks for an aircraft first', async () => {
    await renderTab()

    expect(queryHeading('Start with an aircraft')).toBeOnTheScreen()
  })

  it('totals the cost of this year only', async () => {
    await renderTab({
      repairs: [
        buildRepair({ costCents: 890 }),
        buildRepair({ costCents: 110, date: '2027-01-01' }),
        buildRepair({ costCents: 5000, date: '2026-12-31' }),
      ],
    })

    expect(screen.getByText('€10.00 this year')).toBeOnTheScreen()
  })

  it('lists the task of an archived aircraft outside Due', async () => {
    await renderTab({ aircraft: [{ ...DEFAULT_AIRCRAFT, archived: true }], tasks: [buildTask()] })

    expect(queryHeading('Due')).not.toBeOnTheScreen()
    expect(getButton('Check control linkages, Extra 330, on hold')).toBeOnTheScreen()
  })

  it('searches titles, ignoring case and accents', async () => {
    const { user } = await renderTab({
      tasks: [buildTask()],
      repairs: [buildRepair({ title: 'Hélice' })],
    })

    await user.press(getButton('Search'))
    await user.type(screen.getByRole('searchbox'), 'HELI')

    expect(getButton(/^Hélice, /)).toBeOnTheScreen()
    expect(queryButton(/^Check control linkages, /)).not.toBeOnTheScreen()
  })

  it('filters by aircraft until Show all is pressed', async () => {
    const { user } = await renderTab({
      aircraft: [buildAircraft({ name: 'ASW 28' })],
      tasks: [buildTask()],
    })

    await user.press(getButton('Filter by aircraft'))
    await user.press(getOption('ASW 28'))
    expect(queryHeading('No tasks or repairs found')).toBeOnTheScreen()
    await user.press(getButton('Show all'))

    expect(getButton(/^Check control linkages, /)).toBeOnTheScreen()
  })

  it('offers Retry after a failed query', async () => {
    const { user, services } = await renderApp({ tasks: [buildTask()] })
    services.database.failWrites(/FROM repairs/)
    await user.press(getTab(/^Maintenance/))

    services.database.allowWrites()
    await user.press(getButton('Retry'))

    expect(queryHeading('Due')).toBeOnTheScreen()
  })

  it('moves a task to Due at midnight', async () => {
    await renderTab({
      tasks: [buildTask({ dueDate: '2027-06-13' })],
      now: '2027-06-12T23:59:30+02:00',
    })
    expect(queryHeading('Due')).not.toBeOnTheScreen()

    await advanceTime(MINUTE_MS)

    expect(queryHeading('Due')).toBeOnTheScreen()
  })

  it('moves a task to Due on return to the foreground', async () => {
    await renderTab({ tasks: [buildTask({ dueDate: '2027-06-13' })] })

    await suspendApp(3 * DAY_MS)

    expect(getButton('Check control linkages, Extra 330, 2 days overdue')).toBeOnTheScreen()
    expect(getTab('Maintenance, 1 task due')).toBeOnTheScreen()
  })
})

describe('a selection', () => {
  it('deletes its tasks and repairs after a confirmation that names them', async () => {
    const tasks = [buildTask(), buildTask({ title: 'Grease main gear' })]
    const { user, repository } = await renderTab({ tasks, repairs: [buildRepair()] })

    await user.longPress(getButton(/^Grease main gear, /))
    await user.press(getButton(/^New propeller, /))
    await user.press(getButton('Delete'))
    expect(screen.getByText(/^Grease main gear, New propeller/)).toBeOnTheScreen()
    await user.press(getButton('Delete'))

    expect(await repository.tasks.listOpen()).toMatchObject([{ id: tasks[0].id }])
    expect(await repository.repairs.listAll()).toEqual([])
  })

  it('postpones date tasks by days and flight-count tasks by flights', async () => {
    const tasks = [
      buildTask(),
      buildTask({ title: 'Grease main gear', trigger: 'flights', dueFlightCount: 2 }),
    ]
    const { user } = await renderTab({ tasks })

    await user.press(getButton('Select'))
    await user.press(getButton('Select all'))
    await user.press(getButton('Postpone'))
    await user.paste(screen.getByLabelText('Days to add'), '14')
    await user.paste(screen.getByLabelText('Flights to add'), '10')
    await user.press(getButton('Save'))

    expect(getButton('Check control linkages, Extra 330, in 14 days')).toBeOnTheScreen()
    expect(getButton('Grease main gear, Extra 330, in 12 flights')).toBeOnTheScreen()
  })
})

describe('reminders', () => {
  function renderWithPermission(permission) {
    const services = { reminders: createFakeReminders({ permission }) }
    return renderTab({ tasks: [buildTask({ remind: true })], isPremium: true, services })
  }

  it('link to the system settings while the permission is denied', async () => {
    const { user, services } = await renderWithPermission('denied')

    await user.press(getButton('Open settings'))

    expect(services.reminders.openSettingsCount).toBe(1)
    expect(queryHeading('Due')).toBeOnTheScreen()
  })

  it('have no banner once the permission is granted in the system settings', async () => {
    const { services } = await renderWithPermission('denied')

    services.reminders.setPermission('granted')
    await suspendApp()

    expect(queryButton('Open settings')).not.toBeOnTheScreen()
  })

  it('offer the permission prompt on a device that has never shown it', async () => {
    const { user, services } = await renderWithPermission('undetermined')

    await user.press(getButton('Allow notifications'))

    expect(await services.reminders.getPermission()).toBe('granted')
  })

  it('clear the aircraft filter when one is tapped', async () => {
    const { user, services } = await renderTab({
      aircraft: [buildAircraft({ name: 'ASW 28' })],
      tasks: [buildTask()],
    })
    await user.press(getButton('Filter by aircraft'))
    await user.press(getOption('ASW 28'))

    await act(async () => services.reminders.pressNotification())
    await advanceTime()

    expect(getButton(/^Check control linkages, /)).toBeOnTheScreen()
  })

  it('open the Maintenance tab from another screen when one is tapped', async () => {
    const { user, services } = await renderApp({ tasks: [buildTask()] })
    await user.press(getButton('Settings'))

    await act(async () => services.reminders.pressNotification())
    await advanceTime()

    expect(getButton(/^Check control linkages, /)).toBeOnTheScreen()
  })
})

describe('the aircraft detail with 200 repairs', () => {
  async function renderAircraftDetail() {
    const glider = buildAircraft({ name: 'ASW 28' })
    const app = await renderApp({
      aircraft: [glider],
      tasks: [buildTask(), buildTask({ title: 'Replace hinge tape', aircraftId: glider.id })],
      repairs: Array.from({ length: 200 }, () => buildRepair({ costCents: 150 })),
    })
    await app.user.press(getTab('Aircraft'))
    await app.user.press(getButton(/^Extra 330, /))
    return app
  }

  it('lists two of them and the cost of all', async () => {
    await renderAircraftDetail()

    expect(screen.getAllByRole('button', { name: /^New propeller, / })).toHaveLength(2)
    expect(screen.getByText('1 task · 200 repairs · €300.00 in total')).toBeOnTheScreen()
  })

  it('links to the Maintenance tab, filtered by that aircraft', async () => {
    const { user } = await renderAircraftDetail()

    await user.press(getButton('All tasks and repairs'))

    expect(getButton('Check control linkages, Extra 330, due today')).toBeOnTheScreen()
    expect(queryButton(/^Replace hinge tape, /)).not.toBeOnTheScreen()
  })
})
