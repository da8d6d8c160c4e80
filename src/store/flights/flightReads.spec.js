import {
  buildAircraft,
  buildFlight,
  buildFlights,
  DEFAULT_AIRCRAFT,
  NOW,
  subtractHours,
  TODAY,
} from '../../../test/builders'
import { installFakeClock } from '../../../test/clock'
import { createDevice } from '../../../test/createDevice'

import { getFlightDefaults, getLogOverview } from './flightReads'

beforeEach(() => installFakeClock())

describe('getLogOverview', () => {
  it('lists the 20 latest flights and counts all of the year', async () => {
    const flights = buildFlights(25)

    const overview = await getLogOverview(await createDevice({ flights }), TODAY)

    expect(overview).toMatchObject({
      recentFlights: flights.slice(0, 20).map(({ id }) => ({ id })),
      yearTotals: { flightCount: 25 },
    })
  })
})

describe('getFlightDefaults', () => {
  it('skips an archived aircraft, even if it is preferred and was flown last', async () => {
    const archived = buildAircraft({ archived: true })
    const flights = [buildFlight(), buildFlight({ aircraftId: archived.id, startedAt: NOW })]
    const context = await createDevice({ aircraft: [archived], flights })

    expect(await getFlightDefaults(context, archived.id)).toMatchObject({
      aircraftId: DEFAULT_AIRCRAFT.id,
    })
  })

  it('ignores the site of a flight that is dated in the future', async () => {
    const flights = [
      buildFlight({ site: 'Quarry', startedAt: subtractHours(NOW, -24) }),
      buildFlight({ site: 'North Field', startedAt: subtractHours(NOW, 1) }),
    ]

    expect(await getFlightDefaults(await createDevice({ flights }), null)).toMatchObject({
      site: 'North Field',
    })
  })
})
