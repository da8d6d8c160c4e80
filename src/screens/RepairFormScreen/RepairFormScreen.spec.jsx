import { fireEvent, screen } from '@testing-library/react-native'

import {
  buildFlights,
  buildRepair,
  buildTask,
  DEFAULT_AIRCRAFT,
  TODAY,
} from '../../../test/builders'
import { getButton, getTab, getToast, queryButton } from '../../../test/queries'
import { advanceTime, renderApp } from '../../../test/renderApp'

async function renderAndPress(buttonName, options) {
  const app = await renderApp({ aircraft: [DEFAULT_AIRCRAFT], ...options })
  await app.user.press(getTab(/^Maintenance/))
  await app.user.press(getButton(buttonName))
  return app
}

describe('Mark done', () => {
  const tasks = [buildTask({ dueDate: '2027-06-01', recurEveryDays: 30 })]

  it('proposes the due date plus the interval, and saves a changed date', async () => {
    const { user, repository } = await renderAndPress(/^Mark done: /, { tasks, isPremium: true })
    expect(getButton('Next due date')).toHaveAccessibilityValue({ text: '1 July 2027' })

    await user.press(getButton('Next due date'))
    await fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2027, 7, 15))
    await user.press(getButton('Mark done'))

    expect(await repository.tasks.listOpen()).toMatchObject([
      { dueDate: '2027-08-15', recurEveryDays: 30 },
    ])
  })

  it('counts a changed number of flights from the current count', async () => {
    const task = buildTask({ trigger: 'flights', dueFlightCount: 2, recurEveryFlights: 25 })
    const { user } = await renderAndPress(/^Mark done: /, {
      tasks: [task],
      flights: buildFlights(5),
      isPremium: true,
    })

    await user.paste(screen.getByLabelText('Next due in'), '10')
    await user.press(getButton('Mark done'))

    expect(getToast()).toHaveTextContent(/Next due at 15 flights/)
  })

  it('says that the task will not repeat without Premium', async () => {
    await renderAndPress(/^Mark done: /, { tasks })

    expect(screen.getByText('Without Premium, this task will not repeat.')).toBeOnTheScreen()
    expect(queryButton('Next due date')).not.toBeOnTheScreen()
  })

  it('keeps the entered values after a failed write', async () => {
    const { user, services } = await renderAndPress(/^Mark done: /, { tasks })
    await user.paste(screen.getByLabelText('Notes'), 'New clevis')
    services.database.failWrites()

    await user.press(getButton('Mark done'))

    expect(getToast()).toHaveTextContent(/could not be saved/)
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('New clevis')
  })

  it('returns from the task detail to the list', async () => {
    const { user } = await renderAndPress(/^Check control linkages, /, { tasks })

    await user.press(getButton('Mark done'))
    await user.press(getButton('Mark done'))
    await advanceTime()

    expect(screen.getByRole('heading', { name: 'Done' })).toBeOnTheScreen()
  })
})

describe('a repair without a task', () => {
  it('is saved with its cost', async () => {
    const { user, repository } = await renderAndPress('Record repair')

    await user.paste(screen.getByLabelText('Repair'), 'New turbine')
    await user.paste(screen.getByLabelText('Cost (optional)'), '1,234.50')
    await user.press(getButton('Save repair'))

    expect(await repository.repairs.listAll()).toMatchObject([
      { title: 'New turbine', taskId: null, date: TODAY, costCents: 123_450 },
    ])
  })

  it('is refused with an ambiguous cost', async () => {
    const { user, repository } = await renderAndPress('Record repair')

    await user.paste(screen.getByLabelText('Repair'), 'New turbine')
    await user.paste(screen.getByLabelText('Cost (optional)'), '1.234')
    await user.press(getButton('Save repair'))

    expect(screen.getByText(/^Enter an amount/)).toBeOnTheScreen()
    expect(await repository.repairs.listAll()).toEqual([])
  })

  it('keeps its cost when its notes are edited', async () => {
    const { user } = await renderAndPress(/^New propeller, /, {
      repairs: [buildRepair({ costCents: 805 })],
    })

    await user.press(getButton('Edit'))
    await user.paste(screen.getByLabelText('Notes'), 'Gust on final')
    await user.press(getButton('Save repair'))

    expect(screen.getByText('Gust on final')).toBeOnTheScreen()
    expect(screen.getByText('€8.05')).toBeOnTheScreen()
  })

  it('is deleted from its detail screen', async () => {
    const { user } = await renderAndPress(/^New propeller, /, { repairs: [buildRepair()] })

    await user.press(getButton('Delete'))
    await user.press(getButton('Delete'))

    expect(screen.getByRole('heading', { name: 'Keep track of the workshop' })).toBeOnTheScreen()
  })
})
