import StoreBilling from 'store-billing'

// The non-consumable product in App Store Connect and the Play Console.
const PREMIUM_PRODUCT_ID = 'app.wingtally.premium'

const UNAVAILABLE_RESULT = { status: 'unavailable' }

/** @type {import('../ServicesContext').Billing} */
export const billing = {
  getProduct: () => callStore(queryProduct),
  buy: () => callStore(() => StoreBilling.buy(PREMIUM_PRODUCT_ID)),
  restore: () => callStore(() => StoreBilling.restore(PREMIUM_PRODUCT_ID)),
  checkEntitlement,

  subscribe(listener) {
    const subscription = StoreBilling.onPurchasesChange(async () => {
      listener(await checkEntitlement())
    })
    return () => subscription.remove()
  },
}

// `status` describes the entitlement, which can be unknown although the price is known.
async function queryProduct() {
  const price = await StoreBilling.getPrice(PREMIUM_PRODUCT_ID)
  return price ? { ...(await checkEntitlement()), price } : UNAVAILABLE_RESULT
}

function checkEntitlement() {
  return callStore(() => StoreBilling.checkEntitlement(PREMIUM_PRODUCT_ID))
}

async function callStore(sendRequest) {
  try {
    return await sendRequest()
  } catch {
    return UNAVAILABLE_RESULT
  }
}
