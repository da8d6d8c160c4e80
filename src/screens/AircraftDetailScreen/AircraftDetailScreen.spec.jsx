import { screen } from '@testing-library/react-native'
import times from 'lodash/times'

import {
  buildAircraft,
  buildFlight,
  buildFlights,
  buildRepair,
  buildTask,
  DEFAULT_AIRCRAFT,
} from '../../../test/builders'
import { getButton, getOption, getTab, getToast, queryButton } from '../../../test/queries'
import { renderApp } from '../../../test/renderApp'

async function renderDetail({ aircraft = [DEFAULT_AIRCRAFT], ...options } = {}) {
  const app = await renderApp({ aircraft, ...options })
  await app.user.press(getTab('Aircraft'))
  if (aircraft[0].archived) await app.user.press(getTab(/^Archived/))
  await app.user.press(getButton(/^Extra 330, /))
  return app
}

async function pressMenuItem(user, label) {
  await user.press(getButton('More options'))
  await user.press(getButton(label))
}

it('opens the PDF report of this aircraft from the menu', async () => {
  const { user } = await renderDetail({ flights: [buildFlight()], isPremium: true })

  await pressMenuItem(user, 'PDF report')

  expect(screen.getByRole('heading', { name: 'PDF report' })).toBeOnTheScreen()
  expect(getButton('Aircraft, Extra 330')).toBeOnTheScreen()
})

describe('editing an aircraft', () => {
  it('shows the new name, type and target time', async () => {
    const { user } = await renderDetail()

    await user.press(getButton('Edit'))
    await user.paste(screen.getByLabelText('Name'), 'ASW 28')
    await user.press(getOption('Glider'))
    await user.paste(screen.getByLabelText(/^Target time/), '630')
    await user.press(getButton('Save aircraft'))

    expect(screen.getByRole('heading', { name: 'ASW 28' })).toBeOnTheScreen()
    expect(screen.getByText('0:06:30')).toBeOnTheScreen()
    await user.press(getButton('Back'))
    expect(getButton(/^ASW 28, Glider, /)).toBeOnTheScreen()
  })

  it('adds starting totals to the count and the time, but not to the average', async () => {
    const { user } = await renderDetail({ flights: buildFlights(2, { durationSec: 300 }) })

    await user.press(getButton('Edit'))
    await user.paste(screen.getByLabelText('Earlier flights'), '412')
    await user.paste(screen.getByLabelText('Hours'), '40')
    await user.press(getButton('Save aircraft'))

    expect(screen.getByLabelText('414 flights')).toBeOnTheScreen()
    expect(screen.getByLabelText(/total time$/)).toHaveTextContent(/^40:10:00/)
    expect(screen.getByLabelText(/average$/)).toHaveTextContent(/^0:05:00/)
  })

  it('shows an error at an empty name', async () => {
    const { user } = await renderDetail()

    await user.press(getButton('Edit'))
    await user.clear(screen.getByLabelText('Name'))
    await user.press(getButton('Save aircraft'))

    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen()
  })

  it('keeps the form open after a failed write', async () => {
    const { user, services } = await renderDetail()
    await user.press(getButton('Edit'))
    await user.paste(screen.getByLabelText('Name'), 'Edge 540')
    services.database.failWrites()

    await user.press(getButton('Save aircraft'))

    expect(getToast()).toHaveTextContent(/could not be saved/)
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Edge 540')
  })
})

describe('deleting an aircraft', () => {
  it('names its tasks and repairs, an untitled one by its date', async () => {
    const repairs = [buildRepair(), buildRepair({ title: '', date: '2027-05-23' })]
    const { user } = await renderDetail({ tasks: [buildTask()], repairs })

    await pressMenuItem(user, 'Delete')

    expect(screen.getByText(/1 task: Check control linkages\./)).toBeOnTheScreen()
    expect(screen.getByText(/2 repairs: New propeller, 23 May 2027\./)).toBeOnTheScreen()
  })

  it('returns to the list after the confirmation', async () => {
    const { user } = await renderDetail()

    await pressMenuItem(user, 'Delete')
    await user.press(getButton('Delete'))

    expect(screen.getByText('Your hangar is empty')).toBeOnTheScreen()
  })

  it('keeps it if the confirmation is cancelled', async () => {
    const { user, repository } = await renderDetail()

    await pressMenuItem(user, 'Delete')
    await user.press(getButton('Cancel'))

    expect(await repository.aircraft.listAll()).toHaveLength(1)
  })

  it('offers to archive one that has flights', async () => {
    const { user } = await renderDetail({ flights: [buildFlight()] })

    await pressMenuItem(user, 'Delete')
    expect(screen.getByText(/^Extra 330 has flights, so it cannot be deleted/)).toBeOnTheScreen()
    await user.press(getButton('Archive'))

    expect(screen.getByText(/^This aircraft is archived/)).toBeOnTheScreen()
  })
})

describe('an archived aircraft', () => {
  const archivedAircraft = { ...DEFAULT_AIRCRAFT, archived: true }

  it('offers "Log flight" only once it is unarchived', async () => {
    const { user } = await renderDetail({ aircraft: [archivedAircraft] })
    expect(queryButton('Log flight')).not.toBeOnTheScreen()

    await user.press(getButton('Unarchive'))

    expect(getButton('Log flight')).toBeOnTheScreen()
  })

  it('stays archived at the free limit', async () => {
    const activeAircraft = times(3, () => buildAircraft({ name: 'ASW 28' }))
    const { user } = await renderDetail({ aircraft: [archivedAircraft, ...activeAircraft] })

    await user.press(getButton('Unarchive'))
    await user.press(getButton('Not now'))

    expect(screen.getByText(/^This aircraft is archived/)).toBeOnTheScreen()
  })
})
