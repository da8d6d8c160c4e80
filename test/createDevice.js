import { createRepository } from '../src/repository'

import { buildLogbook } from './builders'
import { createFakeServices } from './fakes'

/**
 * Fake services with a seeded logbook, and a repository through which a test reads it.
 *
 * @param {object} [options] Record arrays as in `Logbook`. Each photo's file holds its id.
 * @param {boolean} [options.isPremium]
 * @param {object} [options.services] Replaces whole fake services by name.
 */
export async function createDevice({ isPremium = false, services: overrides, ...records } = {}) {
  const services = createFakeServices(overrides)
  const { billing, database, files } = services
  const logbook = buildLogbook(records)
  const repository = createRepository(database)
  await repository.open()
  await repository.transaction((transaction) => transaction.logbook.replaceAll(logbook))

  for (const photo of logbook.photos) {
    await files.createDirectory(`${files.dataDirectory}/photos`)
    await files.writeText(`${files.dataDirectory}/${photo.path}`, photo.id)
  }
  if (isPremium) {
    billing.setScenario('owned')
    await repository.settings.setPurchase('seeded-token-hash')
  }
  return { services, repository }
}
