import { createHash } from 'node:crypto'

import { toText } from '../../../test/fakes/files'
import { startDevice } from '../../../test/startDevice'
import { startStore } from '../../../test/startStore'

import { buyPremium, checkEntitlement, restorePurchase, selectIsPremium } from '.'

async function isPremiumAfterOfflineLaunch(services) {
  services.billing.setScenario('unavailable')
  const { store } = await startStore(services)
  return selectIsPremium(store.getState())
}

describe('a purchase', () => {
  it('stores only the hash of its token', async () => {
    const { services, store, runUseCase } = await startDevice()
    const { purchaseToken } = services.billing

    await runUseCase(buyPremium)

    const databaseText = toText(await services.database.exportBytes())
    expect(databaseText).toContain(createHash('sha256').update(purchaseToken).digest('hex'))
    expect(databaseText).not.toContain(purchaseToken)
    expect(JSON.stringify(store.getState())).not.toContain(purchaseToken)
  })

  it('survives an offline launch', async () => {
    const { services, runUseCase } = await startDevice()

    await runUseCase(buyPremium)

    expect(await isPremiumAfterOfflineLaunch(services)).toBe(true)
  })

  it('unlocks despite a failed write, which the next check repeats', async () => {
    const { services, store, runUseCase } = await startDevice()
    services.database.failWrites()
    await runUseCase(buyPremium)
    expect(selectIsPremium(store.getState())).toBe(true)

    services.database.allowWrites()
    await runUseCase(checkEntitlement)

    expect(await isPremiumAfterOfflineLaunch(services)).toBe(true)
  })

  it('is not undone by an entitlement check that started before it', async () => {
    const { services, store, runUseCase } = await startDevice()
    services.billing.checkEntitlement = async () => {
      await runUseCase(buyPremium)
      return { status: 'notOwned' }
    }

    await runUseCase(checkEntitlement)

    expect(selectIsPremium(store.getState())).toBe(true)
  })
})

describe('owned Premium', () => {
  it.each([
    ['unavailable', 'check', checkEntitlement],
    ['unavailable', 'restore', restorePurchase],
    ['cancelled', 'restore', restorePurchase],
  ])('stays after the status %s for a %s', async (scenario, _name, sendRequest) => {
    const { services, store, runUseCase } = await startDevice({ isPremium: true })
    services.billing.setScenario(scenario)

    await runUseCase(sendRequest)

    expect(selectIsPremium(store.getState())).toBe(true)
    expect(await isPremiumAfterOfflineLaunch(services)).toBe(true)
  })

  it('does not return offline after a refund', async () => {
    const { services, runUseCase } = await startDevice({ isPremium: true })
    services.billing.setScenario('refunded')

    await runUseCase(checkEntitlement)

    expect(await isPremiumAfterOfflineLaunch(services)).toBe(false)
  })
})
