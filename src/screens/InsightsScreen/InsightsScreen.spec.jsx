import { screen } from '@testing-library/react-native'

import { buildAircraft, buildFlight, DEFAULT_AIRCRAFT } from '../../../test/builders'
import { getButton, getOption } from '../../../test/queries'
import { renderApp } from '../../../test/renderApp'
import { fireLayoutEvents } from '../../../test/setup/fireLayoutEvents'

const FLIGHTS = [
  buildFlight({ startedAt: '2027-05-02T10:00:00+02:00', durationSec: 1500 }),
  buildFlight({ startedAt: '2027-06-05T10:00:00+02:00', durationSec: 300 }),
  buildFlight({ startedAt: '2027-06-05T11:00:00+02:00', durationSec: 360 }),
]

async function openInsights(options) {
  const app = await renderApp({ isPremium: true, flights: FLIGHTS, ...options })
  await app.user.press(getButton('Insights'))
  return app
}

function queryChart(name) {
  return screen.queryByRole('img', { name })
}

describe('InsightsScreen', () => {
  it('gives each chart a spoken summary', async () => {
    await openInsights()

    expect(
      queryChart('Flights per month. May 2027: 1 flight. June 2027: 2 flights'),
    ).toBeOnTheScreen()
    expect(queryChart('Extra 330, 36 minutes')).toBeOnTheScreen()
    expect(
      queryChart('2 flying days. The busiest was 5 June 2027, with 2 flights.'),
    ).toBeOnTheScreen()
  })

  it('shows the highlights of the period', async () => {
    await openInsights()

    expect(screen.getByLabelText('Longest flight, 25 minutes, Extra 330')).toBeOnTheScreen()
    expect(screen.getByLabelText('Best month, 25 minutes, May 2027')).toBeOnTheScreen()
    expect(screen.getByLabelText('Favorite day, Saturday, 67% of your flights')).toBeOnTheScreen()
  })

  it('labels the bars with minutes on request', async () => {
    const { user } = await openInsights()
    await fireLayoutEvents()

    await user.press(getOption('Minutes'))

    expect(screen.getByText('25', { hidden: true })).toBeOnTheScreen()
    expect(screen.getByText('11', { hidden: true })).toBeOnTheScreen()
  })

  it('lists the aircraft beyond the top five on request', async () => {
    const aircraft = [1, 2, 3, 4, 5, 6].map((number) => buildAircraft({ name: `Model ${number}` }))
    const flights = aircraft.map(({ id }) => buildFlight({ aircraftId: id }))
    const { user } = await openInsights({ aircraft, flights })
    expect(queryChart(/^Model 6/)).toBeNull()

    await user.press(getButton('Show all 6'))

    expect(queryChart(/^Model 6/)).toBeOnTheScreen()
  })

  it('shows the empty state without flights', async () => {
    await openInsights({ aircraft: [DEFAULT_AIRCRAFT], flights: [] })

    expect(screen.getByRole('heading', { name: 'Your season starts here' })).toBeOnTheScreen()
  })

  it('offers all time when the period has no flights', async () => {
    const { user } = await openInsights({
      flights: [buildFlight({ startedAt: '2020-05-02T10:00:00+02:00' })],
    })

    await user.press(getButton('Show all time'))

    expect(queryChart('Flights per month. May 2020: 1 flight')).toBeOnTheScreen()
  })

  it('is locked until Premium is bought', async () => {
    const { user } = await openInsights({ isPremium: false })
    expect(screen.getByRole('heading', { name: 'See your season' })).toBeOnTheScreen()
    expect(queryChart(/^Flights per month/)).toBeNull()

    await user.press(getButton('Buy Premium'))
    await user.press(getButton(/^Unlock Premium/))

    expect(queryChart(/^Flights per month/)).toBeOnTheScreen()
  })

  it('retries a failed query', async () => {
    const { user, services } = await openInsights()
    services.database.failWrites(/GROUP BY local_date/)
    await user.press(getOption('All time'))
    services.database.allowWrites()

    await user.press(getButton('Retry'))

    expect(queryChart(/^Flights per month/)).toBeOnTheScreen()
  })
})
