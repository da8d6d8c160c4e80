import { getLocalDate, toTimestamp } from '../../src/domain/time'
import { createRepository } from '../../src/repository'

import { createDemoSample } from './demoSample'
import { createLargeSample } from './largeSample'
import { createMaintenance } from './maintenance'
import { createRandom } from './random'

const SEED = 330
const FLIGHT_COUNT_PATTERN = /^\d{1,6}$/

/**
 * The same arguments and time zone give the same records.
 *
 * @param {string | number} sample `demo` or a flight count.
 * @returns {import('../../src/repository/queries/logbook').Logbook}
 */
export function createSampleLogbook(sample, nowMs = Date.now()) {
  if (sample !== 'demo' && !FLIGHT_COUNT_PATTERN.test(sample)) {
    throw new RangeError(`sample "${sample}" is neither "demo" nor a flight count below 1000000`)
  }
  const today = getLocalDate(toTimestamp(nowMs))
  const random = createRandom(SEED)
  const { models, batteries, flights } =
    sample === 'demo'
      ? createDemoSample({ today, nowMs, random })
      : createLargeSample({ flightCount: Number(sample), today, random })

  return {
    aircraft: models.map(({ aircraft }) => aircraft),
    batteries,
    flights,
    ...createMaintenance({ models, flights, today, random }),
    photos: [],
  }
}

/** Replaces the records in `database`, over a connection that it closes again. */
export async function writeLogbook(database, logbook) {
  const connection = await database.open()
  const repository = createRepository({ open: async () => connection })
  await repository.open()
  await repository.transaction((transaction) => transaction.logbook.replaceAll(logbook))
  await connection.close()
}
