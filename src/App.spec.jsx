import { Dimensions } from 'react-native'
import { act, screen } from '@testing-library/react-native'

import { buildFlight, DEFAULT_AIRCRAFT } from '../test/builders'
import { getButton, getTab, queryButton } from '../test/queries'
import { advanceTime, renderApp, restartApp, suspendApp } from '../test/renderApp'

import { DAY_MS, MINUTE_MS } from './domain/time'

const PORTRAIT = { width: 820, height: 1180 }
const LANDSCAPE = { width: 1180, height: 820 }

async function setWindowSize(size) {
  await act(async () => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }))
  await advanceTime()
}

describe('start-up', () => {
  async function launchWithUnreadableDatabase() {
    const app = await renderApp({ flights: [buildFlight()] })
    app.services.database.failOpen()
    app.services.splashScreen.isVisible = true
    await restartApp(app.services)
    return app
  }

  it('hides the launch screen', async () => {
    const { services } = await renderApp()

    expect(services.splashScreen.isVisible).toBe(false)
  })

  it('shows an error instead of an empty logbook when the database is unreadable', async () => {
    await launchWithUnreadableDatabase()

    expect(screen.getByText('Your logbook could not be opened')).toBeOnTheScreen()
    expect(queryButton('Add your first aircraft')).toBeNull()
  })

  it('hides the launch screen when the database is unreadable', async () => {
    const { services } = await launchWithUnreadableDatabase()

    expect(services.splashScreen.isVisible).toBe(false)
  })

  it('opens the logbook on Retry', async () => {
    const { services, user } = await launchWithUnreadableDatabase()
    services.database.allowOpen()

    await user.press(getButton('Retry'))

    expect(getButton(/^Extra 330, 6 minutes/)).toBeOnTheScreen()
  })

  it('asks for an update when the database has a newer version', async () => {
    const { services } = await renderApp()
    const connection = await services.database.open()
    await connection.execute('PRAGMA user_version = 999')

    await restartApp(services)

    expect(screen.getByText('Update Wingtally')).toBeOnTheScreen()
  })

  it('keeps the currency of the first launch', async () => {
    const { repository, services } = await renderApp()
    services.locale.setDeviceLocale({ currencyCode: 'USD' })

    await restartApp(services)

    expect(await repository.settings.getSettings()).toMatchObject({ currencyCode: 'EUR' })
  })
})

describe('a failed query', () => {
  it('loads on Retry', async () => {
    const { services, user } = await renderApp({ aircraft: [DEFAULT_AIRCRAFT] })
    services.database.failWrites(/SELECT/)
    await user.press(getTab('Aircraft'))
    services.database.allowWrites()

    await user.press(getButton('Retry'))

    expect(getButton(/^Extra 330, Airplane/)).toBeOnTheScreen()
  })
})

describe('the current day', () => {
  const lateFlight = buildFlight({ startedAt: '2027-06-12T21:00:00+02:00' })

  it('changes at midnight', async () => {
    await renderApp({ flights: [lateFlight], now: '2027-06-12T23:59:30+02:00' })

    await advanceTime(MINUTE_MS)

    expect(screen.getByLabelText('0 flights today')).toBeOnTheScreen()
  })

  it('changes on return to the foreground', async () => {
    await renderApp({ flights: [lateFlight], now: '2027-06-12T22:00:00+02:00' })

    await suspendApp(DAY_MS)

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen()
  })
})

describe('tablet', () => {
  async function openFlightInLandscape() {
    const app = await renderApp({ flights: [buildFlight({ notes: 'First loop' })] })
    await setWindowSize(LANDSCAPE)
    await app.user.press(getButton(/^Extra 330, 6 minutes/))
    return app
  }

  it('shows the detail beside the list', async () => {
    await openFlightInLandscape()

    expect(screen.getByText('First loop')).toBeOnTheScreen()
    expect(getButton('Log flight')).toBeOnTheScreen()
  })

  it('shows the first record until another is opened', async () => {
    await renderApp({ flights: [buildFlight({ notes: 'First loop' })] })

    await setWindowSize(LANDSCAPE)

    expect(screen.getByText('First loop')).toBeOnTheScreen()
  })

  it('opens no record without a detail pane', async () => {
    await renderApp({ flights: [buildFlight({ notes: 'First loop' })] })

    await setWindowSize(PORTRAIT)

    expect(screen.queryByText('First loop')).toBeNull()
  })

  it('shows the next record when the first is deleted', async () => {
    const earlierFlight = buildFlight({ startedAt: '2027-05-01T10:00:00+02:00', notes: 'Maiden' })
    const { user } = await renderApp({ flights: [buildFlight(), earlierFlight] })
    await setWindowSize(LANDSCAPE)

    await user.press(getButton('Delete'))
    await user.press(getButton('Delete'))

    expect(screen.getByText('Maiden')).toBeOnTheScreen()
  })

  it('empties the detail pane when the only record is deleted', async () => {
    const { user } = await openFlightInLandscape()

    await user.press(getButton('Delete'))
    await user.press(getButton('Delete'))

    expect(screen.getByText('Select a flight to see its details.')).toBeOnTheScreen()
  })

  it('keeps the selected record across rotation', async () => {
    await openFlightInLandscape()

    await setWindowSize(PORTRAIT)
    await setWindowSize(LANDSCAPE)

    expect(screen.getByText('First loop')).toBeOnTheScreen()
  })

  it('keeps a multi-selection across rotation', async () => {
    const { user } = await openFlightInLandscape()
    await user.press(getTab('History'))
    await user.longPress(getButton(/^Extra 330, 6 minutes/))

    await setWindowSize(PORTRAIT)

    expect(screen.getByRole('heading', { name: '1 selected' })).toBeOnTheScreen()
  })

  it('keeps a half-filled form across rotation', async () => {
    const { user } = await openFlightInLandscape()
    await user.press(getButton('Log flight'))
    await user.type(screen.getByLabelText('Site'), 'Quarry')

    await setWindowSize(PORTRAIT)

    expect(screen.getByLabelText('Site')).toHaveDisplayValue('Quarry')
  })
})
