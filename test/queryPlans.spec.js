import { createSampleLogbook } from '../dev/sample'
import { api } from '../src/store/api'
import { exportCsv } from '../src/store/export'
import { fleetApi } from '../src/store/fleet'
import { flightsApi } from '../src/store/flights'
import { getInsights } from '../src/store/insights'

import { NOW } from './builders'
import { startDevice } from './startDevice'
import { subscribeToLogTab } from './subscribeToLogTab'

// Enough flights for WIDE_RANGE to match more than a page query sorts.
const logbook = createSampleLogbook(5500, Date.parse(NOW))
const aircraftId = logbook.aircraft[0].id
const batteryId = logbook.batteries[0].id
const NARROW_RANGE = { fromDate: '2026-01-01', toDate: '2026-12-31' }
const WIDE_RANGE = { fromDate: '2000-01-01', toDate: '2099-12-31' }

let device
beforeAll(async () => {
  device = await startDevice({ ...logbook, isPremium: true })
})
afterEach(() => device.store.dispatch(api.util.resetApiState()))

function runEndpoint(endpoint, argument) {
  return device.store.dispatch(endpoint.initiate(argument)).unwrap()
}

/** The plan steps of the statements that `operation` runs. */
async function explainStatements(operation) {
  const { database } = device.services
  const startIndex = database.executedStatements.length
  await operation()
  const connection = await database.open()
  const steps = []
  for (const { sql, params } of database.executedStatements.slice(startIndex)) {
    steps.push(...(await connection.execute(`EXPLAIN QUERY PLAN ${sql}`, params)).rows)
  }
  return steps
}

/** The details of the steps that read flights, except for lookups by row id. */
function listFlightReads(steps) {
  const details = steps.map(({ detail }) => detail)
  return details.filter((detail) => /^\w+ flights\b(?!.*PRIMARY KEY)/.test(detail))
}

function expectFlightReads(steps, expectedPattern) {
  const reads = listFlightReads(steps)
  expect(reads).not.toEqual([])
  expect(reads.filter((read) => !expectedPattern.test(read))).toEqual([])
}

describe('a History page', () => {
  const pageCases = [
    ['no filter', 'newest', {}, 'start'],
    ['no filter', 'longest', {}, 'duration'],
    ['archived aircraft hidden', 'oldest', { excludesArchived: true }, 'start'],
    ['archived aircraft hidden', 'shortest', { excludesArchived: true }, 'duration'],
    ['an aircraft', 'newest', { aircraftId }, 'aircraft_start'],
    ['an aircraft', 'longest', { aircraftId }, 'aircraft_duration'],
    ['a battery', 'oldest', { batteryId }, '(second_)?battery_start'],
    ['a battery', 'shortest', { batteryId }, '(second_)?battery_duration'],
    ['a date range', 'newest', WIDE_RANGE, 'start'],
    ['a date range', 'longest', WIDE_RANGE, '(start|duration)'],
  ]

  it.each(pageCases)(
    'with %s, sorted by %s, continues in index order',
    async (_name, sortOrder, filter, indexPattern) => {
      const { listPage } = device.repository.flights
      const [after] = await listPage({ sortOrder, limit: 1 })

      const steps = await explainStatements(() => listPage({ filter, sortOrder, limit: 50, after }))

      expectFlightReads(steps, new RegExp(`^SEARCH .* flights_by_${indexPattern} .*[<>]`))
      // Only the outer query, whose parent is 0, sorts: it holds the rows of one page.
      const sorts = steps.filter(({ detail }) => detail === 'USE TEMP B-TREE FOR ORDER BY')
      expect(sorts).toMatchObject([{ parent: 0 }])
    },
  )

  it('reads only a narrow date range to sort it by duration', async () => {
    const request = { filter: NARROW_RANGE, sortOrder: 'longest', limit: 50 }

    const steps = await explainStatements(() => device.repository.flights.listPage(request))

    expectFlightReads(steps, /^SEARCH flights USING COVERING INDEX flights_by_start /)
  })
})

describe('the Log tab and the flight form', () => {
  it('scan only the end of the start index for the Log tab', async () => {
    const steps = await explainStatements(() => subscribeToLogTab(device.store))

    const scans = steps.filter(({ detail }) => detail.startsWith('SCAN flights'))
    expect(scans).toMatchObject([{ detail: 'SCAN flights USING COVERING INDEX flights_by_start' }])
  })

  it('seek each distinct site for the recent values', async () => {
    const steps = await explainStatements(() =>
      runEndpoint(flightsApi.endpoints.listRecentValues, 'site'),
    )

    expectFlightReads(steps, /^SCAN .* flights_by_start$|^SEARCH .* flights_by_site /)
  })

  it('scan no flights for a save', async () => {
    const flight = { ...logbook.flights[0], aircraftId, photos: [] }

    const steps = await explainStatements(() =>
      runEndpoint(flightsApi.endpoints.saveFlight, flight),
    )

    expectFlightReads(steps, /^SEARCH/)
  })
})

describe('totals', () => {
  it.each([
    ['all flights', flightsApi.endpoints.getFlightTotals, {}],
    ['a date range', flightsApi.endpoints.getFlightTotals, NARROW_RANGE],
    ['active aircraft', flightsApi.endpoints.getFlightTotals, { excludesArchived: true }],
    ['the aircraft list', fleetApi.endpoints.listFleetWithTotals, 'aircraft'],
    ['the battery list', fleetApi.endpoints.listFleetWithTotals, 'batteries'],
  ])('of %s come from covering indexes', async (_name, endpoint, argument) => {
    expectFlightReads(await explainStatements(() => runEndpoint(endpoint, argument)), /COVERING/)
  })

  it.each([
    ['an aircraft', () => runEndpoint(fleetApi.endpoints.getAircraft, aircraftId)],
    ['a battery', () => runEndpoint(fleetApi.endpoints.getBattery, batteryId)],
    ['Insights', () => device.runUseCase(getInsights, { period: 2026 })],
    ["an aircraft's report", () => device.runUseCase(getInsights, { period: 2026, aircraftId })],
  ])('of %s come from ranges of covering indexes', async (_name, operation) => {
    expectFlightReads(await explainStatements(operation), /^SEARCH flights USING COVERING/)
  })
})

describe('a CSV export', () => {
  it('applies its filter once, however many chunks it writes', async () => {
    const request = { filter: WIDE_RANGE, sortOrder: 'longest' }

    const steps = await explainStatements(() => device.runUseCase(exportCsv, request))

    expect(listFlightReads(steps)).toHaveLength(1)
  })
})
