import StoreBilling from 'store-billing'

import { billing } from './billing'

jest.mock('store-billing', () => ({
  buy: jest.fn(),
  checkEntitlement: jest.fn(),
  getPrice: jest.fn(),
  onPurchasesChange: jest.fn(),
  restore: jest.fn(),
}))

beforeEach(() => jest.resetAllMocks())

describe.each(['buy', 'restore', 'checkEntitlement'])('%s', (methodName) => {
  it.each([
    { status: 'owned', token: 'token' },
    { status: 'notOwned' },
    { status: 'pending' },
    { status: 'cancelled' },
  ])('resolves the status $status of the Premium product', async (result) => {
    StoreBilling[methodName].mockResolvedValue(result)

    expect(await billing[methodName]()).toEqual(result)
    expect(StoreBilling[methodName]).toHaveBeenCalledWith('app.wingtally.premium')
  })

  it('resolves a native error as unavailable', async () => {
    StoreBilling[methodName].mockRejectedValue(new Error('Service disconnected'))

    expect(await billing[methodName]()).toEqual({ status: 'unavailable' })
  })
})

describe('getProduct', () => {
  it('resolves the localized price', async () => {
    StoreBilling.getPrice.mockResolvedValue('9,99 €')

    expect(await billing.getProduct()).toMatchObject({ price: '9,99 €' })
  })

  it('is unavailable if the store has no price', async () => {
    StoreBilling.getPrice.mockResolvedValue(null)

    expect(await billing.getProduct()).toEqual({ status: 'unavailable' })
  })
})

describe('subscribe', () => {
  it('reports the entitlement after each change in the store', async () => {
    const listener = jest.fn()
    StoreBilling.checkEntitlement.mockResolvedValue({ status: 'notOwned' })
    billing.subscribe(listener)

    await StoreBilling.onPurchasesChange.mock.lastCall[0]()

    expect(listener).toHaveBeenCalledWith({ status: 'notOwned' })
  })

  it('removes the native subscription on unsubscribe', () => {
    const remove = jest.fn()
    StoreBilling.onPurchasesChange.mockReturnValue({ remove })
    const unsubscribe = billing.subscribe(jest.fn())

    unsubscribe()

    expect(remove).toHaveBeenCalled()
  })
})
