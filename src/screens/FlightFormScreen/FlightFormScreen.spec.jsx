import { BackHandler } from 'react-native'
import { act, fireEvent, screen } from '@testing-library/react-native'

import {
  buildAircraft,
  buildBattery,
  buildFlight,
  DEFAULT_AIRCRAFT,
  NOW,
  subtractHours,
} from '../../../test/builders'
import { getFlightRows, listSavedFlights } from '../../../test/flightQueries'
import { getButton, getOption, getToast, queryButton } from '../../../test/queries'
import { advanceTime, renderApp } from '../../../test/renderApp'

const BATTERIES = [buildBattery({ label: '4S #1' }), buildBattery({ label: '4S #2' })]
const ARCHIVED_AIRCRAFT = buildAircraft({ name: 'Piper Cub', archived: true })
const ARCHIVED_BATTERY = buildBattery({ label: '3S #9', archived: true })

const getDurationField = () => screen.getByLabelText('Duration (mm:ss)')

async function openNewForm(records) {
  const app = await renderApp({ aircraft: [DEFAULT_AIRCRAFT], ...records })
  await app.user.press(getButton('Log flight'))
  return app
}

async function openEditForm(records) {
  const app = await renderApp(records)
  await app.user.press(getFlightRows()[0])
  await app.user.press(getButton('Edit'))
  return app
}

async function saveWithDuration(user, digits = '612') {
  await user.paste(getDurationField(), digits)
  await user.press(getButton('Save flight'))
}

afterEach(() => jest.spyOn(BackHandler, 'addEventListener').mockRestore())

describe('a new flight', () => {
  it('starts now and has no battery by default', async () => {
    const { user, repository } = await openNewForm({ batteries: BATTERIES })

    await saveWithDuration(user)

    expect(await listSavedFlights(repository)).toMatchObject([
      { aircraftName: 'Extra 330', startedAt: NOW, durationSec: 372, batteryLabel: null },
    ])
  })

  it('returns to the Log tab with a toast and the new row', async () => {
    const { user } = await openNewForm()

    await saveWithDuration(user)

    expect(getToast()).toHaveTextContent('Flight saved')
    expect(getButton('Extra 330, 6 minutes 12 seconds, 15:00')).toBeOnTheScreen()
  })

  it('takes a picked date with the UTC offset of that date', async () => {
    const { user, repository } = await openNewForm()

    await user.press(getButton('Date'))
    await fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2027, 0, 3))
    await saveWithDuration(user)

    expect(await listSavedFlights(repository)).toMatchObject([
      { startedAt: '2027-01-03T15:00:00+01:00' },
    ])
  })

  it('offers the 5 most recent distinct sites as chips', async () => {
    const flights = [...'BABCDEF'].map((letter, index) =>
      buildFlight({ site: `Field ${letter}`, startedAt: subtractHours(NOW, 24 + index) }),
    )
    await openNewForm({ flights })

    const chips = screen.getAllByRole('button', { name: /^Field/ })

    expect(chips.map((chip) => chip.props.accessibilityLabel.at(-1))).toEqual([...'BACDE'])
  })

  it('fills a field from its chip', async () => {
    const { user } = await openNewForm({ flights: [buildFlight({ conditions: 'Gusty' })] })

    await user.press(getButton('Gusty'))

    expect(screen.getByLabelText('Conditions')).toHaveDisplayValue('Gusty')
  })

  it.each([
    ['More aircraft', ARCHIVED_AIRCRAFT.name],
    ['More batteries', ARCHIVED_BATTERY.label],
  ])('omits archived records from the chips and from "%s"', async (pickerLabel, archivedName) => {
    const { user } = await openNewForm({
      aircraft: [DEFAULT_AIRCRAFT, ARCHIVED_AIRCRAFT],
      batteries: [...BATTERIES, ARCHIVED_BATTERY],
    })

    await user.press(getButton(pickerLabel))

    expect(screen.queryByText(archivedName)).not.toBeOnTheScreen()
  })
})

describe('saving', () => {
  it.each([
    ['0', 'Enter how long the flight lasted.'],
    ['675', 'The last two digits are seconds, from 00 to 59.'],
    ['144001', 'The limit is 24 hours (1440:00).'],
  ])('rejects the duration digits %s at the field', async (digits, expectedMessage) => {
    const { user, repository } = await openNewForm()

    await saveWithDuration(user, digits)

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(await listSavedFlights(repository)).toEqual([])
  })

  it('keeps the form open after a failed write, so that a retry saves its values', async () => {
    const { user, services, repository } = await openNewForm()
    await user.paste(screen.getByLabelText('Notes'), 'Maiden flight')

    services.database.failWrites()
    await saveWithDuration(user)
    expect(getToast()).toHaveTextContent(/could not be saved/)
    services.database.allowWrites()
    await user.press(getButton('Save flight'))

    expect(await listSavedFlights(repository)).toMatchObject([{ notes: 'Maiden flight' }])
  })

  it('writes one flight on a double tap', async () => {
    const { user, repository } = await openNewForm()
    await user.paste(getDurationField(), '612')
    const { onClick } = getButton('Save flight').props

    // One act scope, so that no render disables the button between the presses.
    await act(async () => [onClick({}), onClick({})])
    await advanceTime()

    expect(await listSavedFlights(repository)).toHaveLength(1)
  })
})

describe('closing', () => {
  it('does not prompt when nothing has changed', async () => {
    const { user } = await openNewForm()

    await user.press(getButton('Close'))

    expect(getButton('Start timer')).toBeOnTheScreen()
  })

  it('keeps the typed values after "Keep editing"', async () => {
    const { user } = await openNewForm()
    await user.paste(getDurationField(), '612')

    await user.press(getButton('Close'))
    await user.press(getButton('Keep editing'))

    expect(getDurationField()).toHaveDisplayValue('06:12')
  })

  it('saves nothing after "Discard"', async () => {
    const { user } = await openNewForm()
    await user.paste(getDurationField(), '612')

    await user.press(getButton('Close'))
    await user.press(getButton('Discard'))

    expect(screen.getByRole('heading', { name: 'No flights yet' })).toBeOnTheScreen()
  })

  it('prompts on the Android back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener')
    const { user } = await openNewForm()
    await user.paste(getDurationField(), '612')
    const [, handleBackPress] = addEventListener.mock.lastCall

    await act(async () => handleBackPress())

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
  })
})

describe('editing', () => {
  it('shows the change in the flight detail', async () => {
    const { user } = await openEditForm({ flights: [buildFlight({ site: 'Quarry' })] })

    await user.paste(screen.getByLabelText('Site'), 'Lakeside')
    await user.press(getButton('Save flight'))

    expect(getButton('Edit')).toBeOnTheScreen()
    expect(screen.getByText('Lakeside')).toBeOnTheScreen()
  })

  it('keeps an archived aircraft and battery', async () => {
    const flight = buildFlight({ aircraftId: ARCHIVED_AIRCRAFT.id, batteryId: ARCHIVED_BATTERY.id })
    const { user, repository } = await openEditForm({
      aircraft: [DEFAULT_AIRCRAFT, ARCHIVED_AIRCRAFT],
      batteries: [ARCHIVED_BATTERY],
      flights: [flight],
    })
    expect(getOption('Piper Cub')).toBeChecked()
    expect(getButton('3S #9')).toBeSelected()

    await saveWithDuration(user, '100')

    expect(await listSavedFlights(repository)).toMatchObject([
      { id: flight.id, aircraftName: 'Piper Cub', batteryLabel: '3S #9', durationSec: 60 },
    ])
  })
})

describe('the second battery', () => {
  it('is not offered until a first battery is chosen', async () => {
    await openNewForm({ batteries: BATTERIES })

    expect(queryButton('Second battery')).not.toBeOnTheScreen()
  })

  it('is saved with the first', async () => {
    const { user } = await openNewForm({ batteries: BATTERIES })

    await user.press(getButton('4S #1'))
    await user.press(getButton('Second battery'))
    await user.press(screen.getAllByRole('button', { name: '4S #2' }).at(-1))
    await saveWithDuration(user)

    expect(getButton(/^Extra 330, .*4S #1 \+ 4S #2$/)).toBeOnTheScreen()
  })

  it('becomes the only battery when the first is deselected', async () => {
    const flight = buildFlight({ batteryId: BATTERIES[0].id, secondBatteryId: BATTERIES[1].id })
    const { user, repository } = await openEditForm({ batteries: BATTERIES, flights: [flight] })

    await user.press(getButton('4S #1'))
    await user.press(getButton('Save flight'))

    expect(await listSavedFlights(repository)).toMatchObject([
      { batteryLabel: '4S #2', secondBatteryLabel: null },
    ])
  })
})
