import { screen } from '@testing-library/react-native'

import {
  buildAircraft,
  buildBattery,
  buildFlight,
  DEFAULT_AIRCRAFT,
  NOW,
  subtractHours,
} from '../../../test/builders'
import { listSavedFlights } from '../../../test/flightQueries'
import { getButton, getOption, getToast } from '../../../test/queries'
import { renderApp, restartApp, suspendApp } from '../../../test/renderApp'
import { HOUR_MS } from '../../domain/time'

const getReadout = () => screen.getByRole('timer')
const getDurationField = () => screen.getByLabelText('Duration (mm:ss)')

async function runTimer(durationMs, records) {
  const app = await renderApp({ aircraft: [DEFAULT_AIRCRAFT], ...records })
  await app.user.press(getButton('Start timer'))
  await suspendApp(durationMs)
  return app
}

describe('the timer', () => {
  it('names the chosen battery and the recent site', async () => {
    const flights = [buildFlight({ site: 'North Field', startedAt: subtractHours(NOW, 1) })]
    const { user } = await renderApp({ flights, batteries: [buildBattery()] })

    await user.press(getButton('4S #1'))
    await user.press(getButton('Start timer'))

    expect(screen.getByText('4S #1 · North Field')).toBeOnTheScreen()
  })

  it('does not count the time between Pause and Resume', async () => {
    const { user } = await runTimer(60_000)

    await user.press(getButton('Pause'))
    await suspendApp(600_000)
    await user.press(getButton('Resume'))
    await suspendApp(30_000)

    // The presses advance the clock by up to a second in total.
    expect(getReadout()).toHaveTextContent(/^0:01:3[01]$/)
  })

  it('keeps running when discarding is cancelled', async () => {
    const { user } = await runTimer(60_000)

    await user.press(getButton('Discard timer'))
    await user.press(getButton('Cancel'))

    expect(screen.getByText('Flying')).toBeOnTheScreen()
  })

  it('closes and logs no flight when it is discarded', async () => {
    const { user, repository } = await runTimer(60_000)

    await user.press(getButton('Discard timer'))
    await user.press(getButton('Discard'))

    expect(getButton('Start timer')).toBeOnTheScreen()
    expect(await listSavedFlights(repository)).toEqual([])
  })

  it('keeps counting while the app is killed', async () => {
    const { services } = await runTimer(60_000)

    await restartApp(services, 120_000)

    expect(screen.getByText('Flying · Extra 330')).toBeOnTheScreen()
    expect(getReadout()).toHaveTextContent('0:03:00')
  })

  it('stays on the Log tab when the only aircraft is deleted', async () => {
    const { services, repository } = await runTimer(60_000)

    await repository.aircraft.deleteByIds([DEFAULT_AIRCRAFT.id])
    await restartApp(services)

    expect(getButton('Open timer')).toBeOnTheScreen()
  })

  it('keeps running when the write of Stop fails', async () => {
    const { user, services } = await runTimer(60_000)

    services.database.failWrites()
    await user.press(getButton('Stop'))

    expect(getToast()).toHaveTextContent(/could not be saved/)
    expect(screen.getByText('Flying')).toBeOnTheScreen()
  })
})

describe('a stopped timer', () => {
  it('keeps its value across a restart', async () => {
    const { user, services } = await runTimer(90_000)
    await user.press(getButton('Stop'))

    await restartApp(services, HOUR_MS)
    await user.press(getButton('Save'))

    expect(getDurationField()).toHaveDisplayValue('01:30')
  })

  it('is cleared when its flight is saved', async () => {
    const { user } = await runTimer(90_000)

    await user.press(getButton('Stop'))
    await user.press(getButton('Save flight'))

    expect(getButton('Start timer')).toBeOnTheScreen()
  })

  it('is discarded with its form, after a prompt that names its time', async () => {
    const { user } = await runTimer(90_000)
    await user.press(getButton('Stop'))

    await user.press(getButton('Close'))
    expect(screen.getByText(/its time of 0:01:30/)).toBeOnTheScreen()
    await user.press(getButton('Discard'))

    expect(getButton('Start timer')).toBeOnTheScreen()
  })

  it('asks for the duration past 24 hours', async () => {
    const { user } = await runTimer(25 * HOUR_MS)

    await user.press(getButton('Stop'))

    expect(getDurationField()).toHaveDisplayValue('')
    expect(screen.getByText(/ran for more than 24 hours/)).toBeOnTheScreen()
  })
})

describe('"Use timer" in the flight form', () => {
  it('returns to the form with its typed text', async () => {
    const { user, repository } = await renderApp({ aircraft: [DEFAULT_AIRCRAFT] })
    await user.press(getButton('Log flight'))
    await user.paste(screen.getByLabelText('Notes'), 'Maiden flight')

    await user.press(getButton('Use timer'))
    await suspendApp(90_000)
    await user.press(getButton('Stop'))
    await user.press(getButton('Save flight'))

    expect(await listSavedFlights(repository)).toMatchObject([
      { notes: 'Maiden flight', durationSec: 90 },
    ])
    expect(getButton('Start timer')).toBeOnTheScreen()
  })

  it('names the site that was typed in the form', async () => {
    const { user } = await renderApp({ aircraft: [DEFAULT_AIRCRAFT] })
    await user.press(getButton('Log flight'))
    await user.paste(screen.getByLabelText('Site'), 'Quarry')

    await user.press(getButton('Use timer'))

    expect(screen.getByText('Quarry')).toBeOnTheScreen()
  })

  it('takes the battery of a timer that is already running', async () => {
    const { user } = await renderApp({ aircraft: [DEFAULT_AIRCRAFT], batteries: [buildBattery()] })
    await user.press(getButton('4S #1'))
    await user.press(getButton('Start timer'))
    await user.press(getButton('Minimize timer'))

    await user.press(getButton('Log flight'))
    expect(getButton('4S #1')).not.toBeSelected()
    await user.press(getButton('Use timer'))
    await user.press(getButton('Stop'))

    expect(getButton('4S #1')).toBeSelected()
  })

  it('keeps an aircraft that was corrected while the timer ran', async () => {
    const { user } = await renderApp({
      aircraft: [buildAircraft({ name: 'ASW 28' })],
      flights: [buildFlight()],
    })
    await user.press(getButton('Log flight'))
    await user.press(getButton('Use timer'))

    await user.press(getButton('Minimize timer'))
    await user.press(getOption('ASW 28'))
    await user.press(getButton('Use timer'))
    await user.press(getButton('Stop'))

    expect(getOption('ASW 28')).toBeChecked()
  })
})
