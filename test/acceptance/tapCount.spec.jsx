import { screen } from '@testing-library/react-native'

import { buildBattery, buildFlight } from '../builders'
import { listSavedFlights } from '../flightQueries'
import { getButton } from '../queries'
import { renderApp, suspendApp } from '../renderApp'

/** Runs `logFlight(user)` from the Log tab. Resolves its presses and the flights that it added. */
async function countTaps(logFlight) {
  const batteries = [buildBattery({ label: '4S #1' }), buildBattery({ label: '4S #2' })]
  const lastFlight = buildFlight({ batteryId: batteries[0].id, durationSec: 372 })
  const { user, repository } = await renderApp({ batteries, flights: [lastFlight] })
  const press = jest.spyOn(user, 'press')

  await logFlight(user)

  const flights = await listSavedFlights(repository)
  return {
    tapCount: press.mock.calls.length,
    addedFlights: flights.filter((flight) => flight.id !== lastFlight.id),
  }
}

describe('Tap count', () => {
  it('repeats a flight with a battery in 2 taps', async () => {
    const result = await countTaps(async (user) => {
      await user.press(getButton('4S #2'))
      await user.press(getButton(/^Repeat/))
    })

    expect(result).toMatchObject({
      tapCount: 2,
      addedFlights: [{ batteryLabel: '4S #2', durationSec: 372 }],
    })
  })

  it('logs a typed flight with a battery in 3 taps plus digits', async () => {
    const result = await countTaps(async (user) => {
      await user.press(getButton('4S #2'))
      await user.press(getButton('Log flight'))
      const durationField = screen.getByLabelText('Duration (mm:ss)')
      if (!durationField.props.autoFocus) await user.press(durationField)
      await user.type(durationField, '545', { skipPress: true })
      await user.press(getButton('Save flight'))
    })

    expect(result).toMatchObject({
      tapCount: 3,
      addedFlights: [{ batteryLabel: '4S #2', durationSec: 345 }],
    })
  })

  it.each([
    { batteryLabel: null, tapCount: 3 },
    { batteryLabel: '4S #2', tapCount: 4 },
  ])('logs a timed flight with battery $batteryLabel in $tapCount taps', async (expected) => {
    const { batteryLabel, tapCount } = expected

    const result = await countTaps(async (user) => {
      if (batteryLabel) await user.press(getButton(batteryLabel))
      await user.press(getButton('Start timer'))
      await suspendApp(300_000)
      await user.press(getButton('Stop'))
      await user.press(getButton('Save flight'))
    })

    expect(result).toMatchObject({ tapCount, addedFlights: [{ batteryLabel, durationSec: 300 }] })
  })
})
