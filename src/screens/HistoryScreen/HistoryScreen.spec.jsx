import { fireEvent, screen } from '@testing-library/react-native'

import { buildAircraft, buildBattery, buildFlight } from '../../../test/builders'
import { getFlightLabels } from '../../../test/flightQueries'
import { getButton, getOption, getTab } from '../../../test/queries'
import { advanceTime, renderApp } from '../../../test/renderApp'

const GLIDER = buildAircraft({ name: 'ASW 28', type: 'glider' })
const ARCHIVED_AIRCRAFT = buildAircraft({ name: 'Piper Cub', archived: true })
const BATTERIES = [buildBattery({ label: '4S #4' }), buildBattery({ label: '4S #5' })]
const LOGBOOK = {
  aircraft: [GLIDER, ARCHIVED_AIRCRAFT],
  batteries: BATTERIES,
  flights: [
    buildFlight({
      startedAt: '2027-06-12T10:00:00+02:00',
      durationSec: 300,
      batteryId: BATTERIES[0].id,
      conditions: 'Böig, 4 Bft',
      notes: 'Landed at 30%',
    }),
    buildFlight({
      aircraftId: GLIDER.id,
      startedAt: '2027-05-20T10:00:00+02:00',
      durationSec: 1200,
      site: "Devil's Dyke",
      notes: 'Long climb over the ridge, then tried "crow" braking',
    }),
    buildFlight({
      aircraftId: ARCHIVED_AIRCRAFT.id,
      startedAt: '2026-08-01T10:00:00+02:00',
      durationSec: 120,
      batteryId: BATTERIES[1].id,
      secondBatteryId: BATTERIES[0].id,
      notes: 'mix_2',
    }),
  ],
}

const getAircraftNames = () => getFlightLabels().map((label) => label.split(',')[0])

async function openHistory(records = LOGBOOK) {
  const app = await renderApp(records)
  await app.user.press(getTab('History'))
  return app
}

describe('the search', () => {
  it.each([
    ['BOIG', 'Extra 330'],
    ['asw', 'ASW 28'],
    ['%', 'Extra 330'],
    ['_', 'Piper Cub'],
    ["'", 'ASW 28'],
    ['"', 'ASW 28'],
  ])('matches the query %s only in the flight of %s', async (query, expectedName) => {
    const { user } = await openHistory()

    await user.paste(screen.getByRole('searchbox'), query)

    expect(getAircraftNames()).toEqual([expectedName])
  })

  it.each([
    ['boig', 'Böig', '4S #4 · Böig, 4 Bft'],
    ['4', '4', 'Böig, 4 Bft'],
    ['crow', 'crow', '…then tried "crow" braking'],
  ])('shows where the query %s matched', async (query, expectedMatch, expectedLine) => {
    const { user } = await openHistory()

    await user.paste(screen.getByRole('searchbox'), query)

    expect(screen.getByText(expectedLine)).toContainElement(screen.getByText(expectedMatch))
  })

  it('queries only the final text of fast typing', async () => {
    const { services } = await openHistory()

    for (const text of ['cr', 'cro', 'crow']) {
      await fireEvent.changeText(screen.getByRole('searchbox'), text)
      await advanceTime(100)
    }
    await advanceTime()

    const params = services.database.executedStatements.flatMap((statement) => statement.params)
    expect(new Set(params.filter((param) => /^cr/.test(param)))).toEqual(new Set(['crow']))
  })

  it('offers to show all flights when nothing matches', async () => {
    const { user } = await openHistory()

    await user.paste(screen.getByRole('searchbox'), 'zeppelin')
    await user.press(getButton('Show all flights'))

    expect(getAircraftNames()).toHaveLength(3)
  })
})

describe('filters and sort orders', () => {
  it.each([
    ['Aircraft', 'Piper Cub', ['Piper Cub']],
    ['Battery', '4S #4', ['Extra 330', 'Piper Cub']],
    ['Date', 'Today', ['Extra 330']],
    ['Date', 'Last 30 days', ['Extra 330', 'ASW 28']],
    ['Date', 'Last year', ['Piper Cub']],
    ['Sort', 'Newest first', ['Extra 330', 'ASW 28', 'Piper Cub']],
    ['Sort', 'Oldest first', ['Piper Cub', 'ASW 28', 'Extra 330']],
    ['Sort', 'Longest first', ['ASW 28', 'Extra 330', 'Piper Cub']],
    ['Sort', 'Shortest first', ['Piper Cub', 'Extra 330', 'ASW 28']],
  ])('applies %s: %s', async (buttonLabel, optionLabel, expectedNames) => {
    const { user } = await openHistory()

    await user.press(getButton(buttonLabel))
    await user.press(getOption(optionLabel))

    expect(getAircraftNames()).toEqual(expectedNames)
  })

  it('includes the last day of a custom date range', async () => {
    const { user } = await openHistory()

    await user.press(getButton('Date'))
    await user.press(getOption('Choose dates…'))
    await user.press(getButton('To'))
    await fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2027, 4, 20))
    await user.press(getButton('Apply'))

    expect(getAircraftNames()).toEqual(['ASW 28'])
  })

  it('drops the filter of an aircraft that is deleted', async () => {
    const { user } = await openHistory({ aircraft: [GLIDER], flights: [buildFlight()] })
    await user.press(getButton('Aircraft'))
    await user.press(getOption(/^ASW 28/))

    await user.press(getTab('Aircraft'))
    await user.longPress(getButton(/^ASW 28, /))
    await user.press(getButton('Delete'))
    await user.press(getButton('Delete'))
    await user.press(getTab('History'))

    expect(getAircraftNames()).toEqual(['Extra 330'])
  })

  it('hides the flights of archived aircraft from the rows and the totals', async () => {
    const { user } = await openHistory()
    expect(screen.getByText('3 flights · 0:27:00')).toBeOnTheScreen()

    await user.press(getButton('Hide archived'))

    expect(getAircraftNames()).toEqual(['Extra 330', 'ASW 28'])
    expect(screen.getByText('2 flights · 0:25:00')).toBeOnTheScreen()
  })

  it('keeps the time, day and month of a Sydney flight on a device in New York', async () => {
    setTimeZone('America/New_York')
    const { user } = await openHistory({
      flights: [buildFlight({ startedAt: '2027-06-01T07:30:00+10:00' })],
    })

    await user.press(getButton('Date'))
    await user.press(getOption('This month'))

    expect(screen.getByRole('heading', { name: /^Tue,? 1 June$/ })).toBeOnTheScreen()
    expect(getFlightLabels()).toEqual(['Extra 330, 6 minutes 12 seconds, 07:30'])
  })
})

describe('loading', () => {
  it('loads the rows and the totals on Retry after a failed read', async () => {
    const { user, services } = await renderApp(LOGBOOK)
    services.database.failWrites(/FROM flights/)
    await user.press(getTab('History'))

    services.database.allowWrites()
    await user.press(getButton('Retry'))

    expect(getAircraftNames()).toHaveLength(3)
    expect(screen.getByText('3 flights · 0:27:00')).toBeOnTheScreen()
  })

  it('shows an edit after going back to the list', async () => {
    const { user } = await openHistory()

    await user.press(getButton(/^ASW 28, /))
    await user.press(getButton('Edit'))
    await user.paste(screen.getByLabelText('Duration (mm:ss)'), '3000')
    await user.press(getButton('Save flight'))
    await user.press(getButton('Back'))

    expect(getButton(/^ASW 28, 30 minutes/)).toBeOnTheScreen()
    expect(screen.getByText('3 flights · 0:37:00')).toBeOnTheScreen()
  })

  it('ends a selection when another tab could have changed its flights', async () => {
    const { user } = await openHistory()
    await user.longPress(getButton(/^ASW 28, /))

    await user.press(getTab('Log'))
    await user.press(getTab('History'))

    expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen()
  })

  it('runs no queries for hidden tabs after a save', async () => {
    const { user, services } = await renderApp(LOGBOOK)
    const { executedStatements } = services.database
    async function recordSaveStatements() {
      const startIndex = executedStatements.length
      await user.press(getButton(/^Repeat/))
      await advanceTime(1000)
      return executedStatements
        .slice(startIndex)
        .map(({ sql }) => sql)
        .sort()
    }
    const expectedStatements = await recordSaveStatements()

    for (const tabName of ['History', 'Aircraft', 'Batteries', 'Maintenance', 'Log']) {
      await user.press(getTab(tabName))
    }

    expect(await recordSaveStatements()).toEqual(expectedStatements)
  })
})
