import fc from 'fast-check'

import { buildAircraft, buildBattery, buildFlight } from '../../../test/builders'
import { startImport } from '../../../test/startImport'
import { MAX_FLIGHT_DURATION_SEC } from '../../domain/duration'
import { AIRCRAFT_TYPES } from '../../domain/schemas'
import { toTimestamp } from '../../domain/time'
import { formatCsvHeader, formatCsvRows } from '../../formats/csv'

const AIRCRAFT = ['Möwe', '=Cub, "J-3"', '-Viper; Jet', '450'].map((name, index) =>
  buildAircraft({ name, type: AIRCRAFT_TYPES[index] }),
)
const BATTERIES = ['4S #1', '+6S', "'old'"].map((label) => buildBattery({ label }))

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'",;\t\n\'=+-@# aé7', '🚁'),
  maxLength: 8,
})
const flightArbitrary = fc.record({
  aircraftId: fc.constantFrom(...AIRCRAFT.map(({ id }) => id)),
  batteries: fc.shuffledSubarray(BATTERIES, { maxLength: 2 }),
  startedAt: fc
    .tuple(fc.integer({ min: 0, max: 4e12 }), fc.integer({ min: -720, max: 840 }))
    .map(([epochMs, offsetMinutes]) => toTimestamp(epochMs, offsetMinutes)),
  durationSec: fc.integer({ min: 1, max: MAX_FLIGHT_DURATION_SEC }),
  site: textArbitrary,
  conditions: textArbitrary,
  notes: textArbitrary,
  copyCount: fc.integer({ min: 1, max: 2 }),
})

function buildCopies({ batteries: [battery, secondBattery], copyCount, ...values }) {
  const batteryIds = { batteryId: battery?.id, secondBatteryId: secondBattery?.id }
  return Array.from({ length: copyCount }, () => buildFlight({ ...values, ...batteryIds }))
}

describe('an export that is imported into another logbook', () => {
  it('gives the same flights, and a second import adds nothing', async () => {
    const property = fc.asyncProperty(
      fc.array(flightArbitrary, { minLength: 1 }),
      fc.constantFrom(',', ';'),
      async (samples, separator) => {
        const source = await startImport({
          aircraft: AIRCRAFT,
          batteries: BATTERIES,
          flights: samples.flatMap(buildCopies),
        })
        const expectedFlights = await source.listFlights()
        const text = formatCsvHeader(separator) + formatCsvRows(expectedFlights, separator)
        const target = await startImport({ batteries: BATTERIES })

        await target.importTexts([text])
        await target.importTexts([text])

        expect(await target.listFlights()).toEqual(
          expectedFlights.map((flight) => ({ ...flight, rowId: expect.any(Number) })),
        )
      },
    )
    await fc.assert(property, { seed: 2027, numRuns: 25 })
  })
})
