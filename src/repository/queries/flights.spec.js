import fc from 'fast-check'

import {
  buildAircraft,
  buildBattery,
  buildFlight,
  DEFAULT_AIRCRAFT,
  NOW,
  subtractHours,
} from '../../../test/builders'
import { createDevice } from '../../../test/createDevice'
import { createFakeDatabase } from '../../../test/fakes'
import { FLIGHT_SORT_ORDERS } from '../../domain/flights'
import { ignoreError } from '../../utils/async'
import { createRepository } from '..'
import { selectRows } from '../sql'

const getIds = (flights) => flights.map((flight) => flight.id)

async function listMatchingIds(records, filter) {
  const { repository } = await createDevice(records)
  return getIds(await repository.flights.listPage({ filter, limit: 10 }))
}

describe('flight filters', () => {
  it.each([
    ['notes', 'Sehr böig', 'BOIG'],
    ['site', 'Aérodrome', 'aero'],
    ['conditions', 'Gusty', 'gust'],
    ['notes', 'Moved the CG', 'cg'],
    ['notes', 'Landed at 20%', '%'],
    ['notes', 'See log_3', '_'],
    ['notes', `Pilot's "best"`, `'s "`],
  ])('finds the %s "%s" by the query %s', async (field, text, query) => {
    const flight = buildFlight({ [field]: text })

    const ids = await listMatchingIds(
      { flights: [flight, buildFlight({ notes: 'Calm' })] },
      { query },
    )

    expect(ids).toEqual([flight.id])
  })

  it('finds a flight by the new name of its aircraft', async () => {
    const flight = buildFlight()
    const { repository } = await createDevice({ flights: [flight] })
    await repository.aircraft.upsertRecord({ ...DEFAULT_AIRCRAFT, name: 'Möwe' })

    const flights = await repository.flights.listPage({ filter: { query: 'mowe' }, limit: 10 })

    expect(getIds(flights)).toEqual([flight.id])
  })

  it('matches a battery in the second position', async () => {
    const batteries = [buildBattery(), buildBattery()]
    const flight = buildFlight({ batteryId: batteries[0].id, secondBatteryId: batteries[1].id })

    const ids = await listMatchingIds(
      { batteries, flights: [flight, buildFlight()] },
      { batteryId: batteries[1].id },
    )

    expect(ids).toEqual([flight.id])
  })

  it('can exclude the flights of archived aircraft', async () => {
    const archived = buildAircraft({ archived: true })
    const flights = [buildFlight(), buildFlight({ aircraftId: archived.id })]

    const ids = await listMatchingIds({ aircraft: [archived], flights }, { excludesArchived: true })

    expect(ids).toEqual([flights[0].id])
  })

  it.each([
    ['2027-06-01T00:00:00+14:00', 1],
    ['2027-06-01T23:59:59-12:00', 1],
    ['2027-05-31T23:59:59-12:00', 0],
    ['2027-06-02T00:00:00+14:00', 0],
  ])('filters %s by its own local date', async (startedAt, expectedCount) => {
    setTimeZone('America/New_York')
    const filter = { fromDate: '2027-06-01', toDate: '2027-06-01' }

    const ids = await listMatchingIds({ flights: [buildFlight({ startedAt })] }, filter)

    expect(ids).toHaveLength(expectedCount)
  })
})

describe('listPage', () => {
  // Few distinct values, so that most pages end inside a run of equal sort keys.
  const flightsArbitrary = fc.array(
    fc
      .record({ hourCount: fc.nat(3), durationSec: fc.integer({ min: 1, max: 3 }) })
      .map(({ hourCount, durationSec }) =>
        buildFlight({ startedAt: subtractHours(NOW, hourCount), durationSec }),
      ),
    { minLength: 1, maxLength: 12 },
  )

  it('sorts by the instant, not by the local time', async () => {
    const sydney = buildFlight({ startedAt: '2027-06-02T08:00:00+10:00' })
    const newYork = buildFlight({ startedAt: '2027-06-01T20:00:00-04:00' })

    expect(await listMatchingIds({ flights: [sydney, newYork] }, {})).toEqual([
      newYork.id,
      sydney.id,
    ])
  })

  it.each(FLIGHT_SORT_ORDERS)(
    'merges both battery positions in the order %s',
    async (sortOrder) => {
      const batteries = [buildBattery(), buildBattery()]
      const flights = [3, 1, 2, 2, 5, 4].map((value, index) =>
        buildFlight({
          batteryId: batteries[index % 2].id,
          secondBatteryId: batteries[1 - (index % 2)].id,
          startedAt: subtractHours(NOW, value),
          durationSec: value,
        }),
      )
      const { repository } = await createDevice({ batteries, flights })
      const allFlights = await repository.flights.listPage({ sortOrder, limit: 99 })
      const request = { filter: { batteryId: batteries[0].id }, sortOrder, limit: 3 }

      const after = await repository.flights.listPage({ ...request, after: allFlights[0] })
      const before = await repository.flights.listPage({ ...request, before: allFlights[5] })

      expect([after, before]).toEqual([allFlights.slice(1, 4), allFlights.slice(2, 5)])
    },
  )

  it.each(FLIGHT_SORT_ORDERS)(
    'returns the neighbours of any cursor in the order %s',
    async (sortOrder) => {
      const property = fc.asyncProperty(flightsArbitrary, fc.nat(), async (flights, seedIndex) => {
        const { repository } = await createDevice({ flights })
        const allFlights = await repository.flights.listPage({ sortOrder, limit: 99 })
        const index = seedIndex % flights.length
        const cursor = allFlights[index]

        const before = await repository.flights.listPage({ sortOrder, limit: 3, before: cursor })
        const after = await repository.flights.listPage({ sortOrder, limit: 3, after: cursor })

        expect([...before, cursor, ...after]).toEqual(
          allFlights.slice(Math.max(0, index - 3), index + 4),
        )
      })

      await fc.assert(property, { seed: 1, numRuns: 20 })
    },
  )
})

describe('findLatest', () => {
  it('skips a flight in the future', async () => {
    const flights = [
      buildFlight({ site: 'Past' }),
      buildFlight({ site: 'Future', startedAt: subtractHours(NOW, -1) }),
    ]
    const { repository } = await createDevice({ flights })

    expect(await repository.flights.findLatest({}, Date.parse(NOW))).toMatchObject({ site: 'Past' })
  })
})

describe('listRecentValues', () => {
  it('returns distinct non-empty values, most recent first', async () => {
    const flights = ['B', '', 'A', 'B', 'C', 'D'].map((site, index) =>
      buildFlight({ site, startedAt: subtractHours(NOW, index) }),
    )
    const { repository } = await createDevice({ flights })

    expect(await repository.flights.listRecentValues('site', 3)).toEqual(['B', 'A', 'C'])
  })

  it('finds the values that precede a long run of one value', async () => {
    const flights = [...Array(250).fill('B'), 'C', '', 'A', 'C', 'D'].map((site, index) =>
      buildFlight({ site, startedAt: subtractHours(NOW, index) }),
    )
    const { repository } = await createDevice({ flights })

    expect(await repository.flights.listRecentValues('site', 3)).toEqual(['B', 'C', 'A'])
  })
})

describe('runWithoutIndexes', () => {
  async function listIndexes(database) {
    await createRepository(database).open()
    const connection = await database.open()
    return selectRows(
      connection,
      `SELECT sql FROM sqlite_schema WHERE type = 'index' ORDER BY name`,
    )
  }

  it.each([
    ['succeeds', () => Promise.resolve()],
    ['fails', () => Promise.reject(new Error('SQLITE_FULL'))],
  ])('leaves every index of the schema if the write %s', async (_outcome, write) => {
    const { repository, services } = await createDevice({ flights: [buildFlight()] })

    await repository
      .transaction((transaction) => transaction.flights.runWithoutIndexes(write))
      .catch(ignoreError)

    expect(await listIndexes(services.database)).toEqual(await listIndexes(createFakeDatabase()))
  })
})
