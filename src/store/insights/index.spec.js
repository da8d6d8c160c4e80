import {
  buildAircraft,
  buildBattery,
  buildFlight,
  buildFlights,
  DEFAULT_AIRCRAFT,
} from '../../../test/builders'
import { installFakeClock } from '../../../test/clock'
import { createDevice } from '../../../test/createDevice'
import { startStore } from '../../../test/startStore'

import { getInsights } from '.'

async function loadInsights(deviceOptions, period = 'last12Months') {
  const { services } = await createDevice({ isPremium: true, ...deviceOptions })
  const { runUseCase } = await startStore(services)
  return runUseCase(getInsights, { period })
}

function buildFlightsOn(...dates) {
  return dates.map((date) => buildFlight({ startedAt: `${date}T10:00:00+02:00`, durationSec: 60 }))
}

beforeEach(() => installFakeClock())

describe('getInsights', () => {
  it('requires Premium', async () => {
    await expect(loadInsights({ isPremium: false })).rejects.toMatchObject({
      code: 'premiumRequired',
    })
  })

  it('covers the current month and the 11 before it, empty ones included', async () => {
    const flights = buildFlightsOn('2026-06-30', '2026-07-01', '2027-06-01', '2027-06-12')

    const { buckets } = (await loadInsights({ flights })).timeline

    expect([buckets[0].id, buckets[11].id]).toEqual(['2026-07', '2027-06'])
    expect(buckets.map((month) => month.flightCount)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2])
  })

  it('totals the flights and flying days of one year', async () => {
    const flights = buildFlightsOn(
      '2024-12-31',
      '2025-01-01',
      '2025-12-31',
      '2025-12-31',
      '2026-01-01',
    )

    const { totals } = await loadInsights({ flights }, 2025)

    expect(totals).toEqual({ flightCount: 3, totalDurationSec: 180, dayCount: 2 })
  })

  it.each([
    ['month', '2025-04-01'],
    ['year', '2025-03-31'],
  ])('charts all time by %s for flights from %s to March 2026', async (expectedUnit, firstDate) => {
    const { timeline } = await loadInsights(
      { flights: buildFlightsOn(firstDate, '2026-03-15') },
      'allTime',
    )

    expect(timeline.unit).toBe(expectedUnit)
    expect(timeline.buckets.filter((bucket) => bucket.flightCount === 1)).toHaveLength(2)
  })

  it('keeps the day, month and year of a Sydney flight on a device in New York', async () => {
    setTimeZone('America/New_York')
    const flights = [buildFlight({ startedAt: '2027-01-01T06:00:00+11:00' })]

    const insights = await loadInsights({ flights }, 2027)

    expect(insights).toMatchObject({ days: [{ id: '2027-01-01' }], months: [{ id: '2027-01' }] })
    expect((await loadInsights({ flights }, 2026)).totals.flightCount).toBe(0)
  })

  it('averages the flights of a battery from both battery columns', async () => {
    const batteries = [buildBattery({ label: 'A' }), buildBattery({ label: 'B' })]
    const [firstId, secondId] = batteries.map((battery) => battery.id)
    const flights = [
      buildFlight({ batteryId: firstId, secondBatteryId: secondId, durationSec: 200 }),
      buildFlight({ batteryId: secondId, durationSec: 400 }),
      buildFlight({ durationSec: 900 }),
    ]

    expect((await loadInsights({ batteries, flights })).batteries).toMatchObject([
      { label: 'B', flightCount: 2, totalDurationSec: 600 },
      { label: 'A', flightCount: 1, totalDurationSec: 200 },
    ])
  })

  it('ranks aircraft by logged time, without their starting totals', async () => {
    const veteran = buildAircraft({ name: 'Piper Cub', startingDurationSec: 36000 })
    const flights = [
      ...buildFlights(2, { aircraftId: veteran.id, durationSec: 100 }),
      buildFlight({ durationSec: 300 }),
    ]

    expect((await loadInsights({ aircraft: [veteran], flights })).aircraft).toMatchObject([
      { aircraftName: 'Extra 330', totalDurationSec: 300 },
      { aircraftName: 'Piper Cub', totalDurationSec: 200 },
    ])
  })

  it.each([
    ['the last 12 months', { period: 'last12Months' }],
    ['all time', { period: 'allTime' }],
  ])('aggregates %s from covering indexes', async (_, scope) => {
    const { services } = await createDevice({ isPremium: true, aircraft: [DEFAULT_AIRCRAFT] })
    const { runUseCase } = await startStore(services)
    const { executedStatements } = services.database
    executedStatements.length = 0
    await runUseCase(getInsights, scope)

    const connection = await services.database.open()
    const plans = await Promise.all(
      executedStatements
        .filter(({ sql }) => sql.includes('GROUP BY'))
        .map(({ sql, params }) => connection.execute(`EXPLAIN QUERY PLAN ${sql}`, params)),
    )
    const flightReads = plans
      .flatMap(({ rows }) => rows.map((row) => row.detail))
      .filter((detail) => /^(SCAN|SEARCH) flights\b/.test(detail))

    expect(flightReads).toEqual(Array(4).fill(expect.stringContaining('COVERING INDEX')))
  })
})
