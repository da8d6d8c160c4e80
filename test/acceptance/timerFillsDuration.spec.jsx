import { screen } from '@testing-library/react-native'

import { DEFAULT_AIRCRAFT, NOW } from '../builders'
import { listSavedFlights } from '../flightQueries'
import { getButton } from '../queries'
import { renderApp, restartApp, suspendApp } from '../renderApp'

describe('Timer fills duration', () => {
  it('fills in 01:30 after 90 seconds in the background', async () => {
    const { user } = await renderApp({ aircraft: [DEFAULT_AIRCRAFT] })

    await user.press(getButton('Start timer'))
    await suspendApp(90_000)
    await user.press(getButton('Stop'))

    expect(screen.getByLabelText('Duration (mm:ss)')).toHaveDisplayValue('01:30')
  })

  it('lists the timed flight after a restart, with the time of its start', async () => {
    const { user, services, repository } = await renderApp({ aircraft: [DEFAULT_AIRCRAFT] })

    await user.press(getButton('Start timer'))
    await suspendApp(90_000)
    await user.press(getButton('Stop'))
    await user.press(getButton('Save flight'))
    await restartApp(services)

    expect(getButton('Extra 330, 1 minute 30 seconds, 15:00')).toBeOnTheScreen()
    expect(await listSavedFlights(repository)).toMatchObject([{ startedAt: NOW }])
  })
})
