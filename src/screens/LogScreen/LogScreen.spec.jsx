import { screen } from '@testing-library/react-native'

import {
  buildAircraft,
  buildBattery,
  buildFlight,
  NOW,
  subtractHours,
} from '../../../test/builders'
import { getFlightRows, listSavedFlights } from '../../../test/flightQueries'
import { getButton, getOption, getToast, queryButton } from '../../../test/queries'
import { advanceTime, renderApp, suspendApp } from '../../../test/renderApp'
import { DAY_MS } from '../../domain/time'

const TOAST_DELAY_MS = 600
const GLIDER = buildAircraft({ name: 'ASW 28', type: 'glider' })
const BATTERIES = ['4S #1', '4S #10', '4S #2'].map((label) => buildBattery({ label }))
const GLIDER_BATTERY = buildBattery({ label: '3S #1', cells: 3 })
const FLIGHTS = [
  buildFlight({
    batteryId: BATTERIES[0].id,
    startedAt: subtractHours(NOW, 1),
    site: 'North Field',
    conditions: 'Gusty',
    notes: 'Trimmed the elevator',
  }),
  buildFlight({ aircraftId: GLIDER.id, batteryId: GLIDER_BATTERY.id, durationSec: 1200 }),
]

function renderLog(overrides) {
  const batteries = [...BATTERIES, GLIDER_BATTERY]
  return renderApp({ aircraft: [GLIDER], batteries, flights: FLIGHTS, ...overrides })
}

function getChipLabels(state) {
  return screen
    .queryAllByRole('button', { name: /^\dS #/, ...state })
    .map((chip) => chip.props.accessibilityLabel)
}

describe('the Log tab', () => {
  it('resets the totals of today on the next day', async () => {
    await renderLog()
    expect(screen.getByLabelText('1 flight today')).toBeOnTheScreen()
    expect(screen.getByLabelText('6 minutes 12 seconds in the air')).toBeOnTheScreen()

    await suspendApp(DAY_MS)

    expect(screen.getByLabelText('0 flights today')).toBeOnTheScreen()
  })

  it('removes a flight that was deleted in its detail screen', async () => {
    const { user } = await renderLog()

    await user.press(getButton(/^ASW 28, /))
    await user.press(getButton('Delete'))
    await user.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1))

    expect(getToast()).toHaveTextContent('1 flight deleted')
    expect(getFlightRows()).toEqual([getButton(/^Extra 330, /)])
  })

  it('offers no new flight when every aircraft is archived', async () => {
    await renderApp({ aircraft: [buildAircraft({ archived: true })] })

    expect(screen.getByText('All your aircraft are archived')).toBeOnTheScreen()
    expect(queryButton('Log flight')).not.toBeOnTheScreen()
  })
})

describe('the Next flight card', () => {
  it('lists the batteries of the last aircraft, those flown today last and marked', async () => {
    await renderLog()

    expect(getButton('Next flight: Extra 330')).toBeOnTheScreen()
    expect(getChipLabels()).toEqual(['4S #2', '4S #10', '4S #1, flown today'])
  })

  it('selects no battery until one is tapped, and then only one', async () => {
    const { user } = await renderLog()
    expect(getChipLabels({ selected: true })).toEqual([])

    await user.press(getButton('4S #2'))
    await user.press(getButton('4S #10'))

    expect(getChipLabels({ selected: true })).toEqual(['4S #10'])
  })

  it('selects two batteries if the last flight had a pair', async () => {
    const flight = buildFlight({ batteryId: BATTERIES[0].id, secondBatteryId: BATTERIES[1].id })
    const { user } = await renderLog({ flights: [flight] })

    await user.press(getButton('4S #2'))
    await user.press(getButton('4S #10'))
    await user.press(getButton(/^Repeat/))

    expect(getButton(/^Extra 330, .*4S #2 \+ 4S #10$/)).toBeOnTheScreen()
  })

  it('shows the batteries and last duration of another aircraft', async () => {
    const { user } = await renderLog()
    await user.press(getButton('4S #2'))

    await user.press(getButton('Next flight: Extra 330'))
    await user.press(getOption('ASW 28'))

    expect(getChipLabels()).toEqual(['3S #1'])
    expect(getButton('Repeat 20 minutes')).toBeOnTheScreen()
  })

  it('finds one of 60 batteries by search', async () => {
    const batteries = Array.from({ length: 60 }, (_, index) =>
      buildBattery({ label: `6S #${index + 1}` }),
    )
    const { user } = await renderLog({ batteries, flights: [] })

    await user.press(getButton('More batteries'))
    await user.paste(screen.getByRole('searchbox'), '#47')
    await user.press(getOption('6S #47'))

    expect(getChipLabels({ selected: true })).toEqual(['6S #47'])
  })

  it('keeps the battery when the form is cancelled', async () => {
    const { user } = await renderLog()
    await user.press(getButton('4S #2'))

    await user.press(getButton('Log flight'))
    await user.press(getButton('Close'))

    expect(getChipLabels({ selected: true })).toEqual(['4S #2'])
  })

  it('clears the battery each time the form saves a flight', async () => {
    const { user } = await renderLog()

    for (const label of ['4S #2', '4S #10']) {
      await user.press(getButton(label))
      await user.press(getButton('Log flight'))
      await user.paste(screen.getByLabelText('Duration (mm:ss)'), '500')
      await user.press(getButton('Save flight'))

      expect(getButton(`${label}, flown today`)).not.toBeSelected()
    }
  })
})

describe('Repeat', () => {
  it('is not offered for an aircraft without flights', async () => {
    await renderLog({ flights: [] })

    expect(queryButton(/^Repeat/)).not.toBeOnTheScreen()
  })

  it('copies the duration, site and conditions, but not the battery or notes', async () => {
    const { user, repository } = await renderLog()

    await user.press(getButton(/^Repeat/))

    const [flight] = await listSavedFlights(repository)
    expect(flight).toMatchObject({
      startedAt: NOW,
      durationSec: 372,
      site: 'North Field',
      conditions: 'Gusty',
      batteryLabel: null,
      notes: '',
    })
  })

  it('marks and deselects the flown battery', async () => {
    const { user } = await renderLog()

    await user.press(getButton('4S #2'))
    await user.press(getButton(/^Repeat/))

    expect(getButton('4S #2, flown today')).not.toBeSelected()
  })

  it('removes only the latest flight on Undo', async () => {
    const { user, repository } = await renderLog()
    await user.press(getButton(/^Repeat/))
    await advanceTime(TOAST_DELAY_MS)
    const expectedFlights = await listSavedFlights(repository)

    await user.press(getButton(/^Repeat/))
    await advanceTime(TOAST_DELAY_MS)
    await user.press(getButton('Undo'))

    expect(getToast()).toHaveTextContent('Flight removed')
    expect(await listSavedFlights(repository)).toEqual(expectedFlights)
  })

  it('saves one flight on a double tap, and shows no Undo that the second tap could hit', async () => {
    const { user, repository } = await renderLog()

    await user.press(getButton(/^Repeat/))
    expect(queryButton('Undo')).not.toBeOnTheScreen()
    await user.press(getButton(/^Repeat/))

    expect(await listSavedFlights(repository)).toHaveLength(FLIGHTS.length + 1)
  })

  it('keeps the battery for a retry after a failed write', async () => {
    const { user, services } = await renderLog()
    await user.press(getButton('4S #2'))

    services.database.failWrites()
    await user.press(getButton(/^Repeat/))
    expect(getToast()).toHaveTextContent(/could not be saved/)
    services.database.allowWrites()
    await user.press(getButton(/^Repeat/))

    expect(getButton(/^Extra 330, .*15:00, 4S #2/)).toBeOnTheScreen()
  })
})
