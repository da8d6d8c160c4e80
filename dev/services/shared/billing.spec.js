import { createFakeBilling } from './billing'

describe('fake billing', () => {
  it.each([
    ['available', 'owned', 'owned'],
    ['cancelled', 'cancelled', 'notOwned'],
    ['unavailable', 'unavailable', 'unavailable'],
    ['pending', 'pending', 'pending'],
  ])('answers a purchase in scenario %s with %s', async (scenario, status, entitlementStatus) => {
    const billing = createFakeBilling({ scenario })

    expect(await billing.buy()).toMatchObject({ status })
    expect(await billing.checkEntitlement()).toMatchObject({ status: entitlementStatus })
  })

  it('reports an approved purchase to subscribers', () => {
    const billing = createFakeBilling({ status: 'pending' })
    const listener = jest.fn()
    billing.subscribe(listener)

    billing.approvePurchase()

    expect(listener).toHaveBeenCalledWith({ status: 'owned', token: billing.purchaseToken })
  })

  it('revokes an earlier purchase in scenario refunded', async () => {
    const billing = createFakeBilling({ scenario: 'refunded', status: 'owned' })

    expect(await billing.restore()).toEqual({ status: 'notOwned' })
  })
})
