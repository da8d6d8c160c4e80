import { api, defineSnapshotQuery } from '../api'

import { getPremiumPrice } from './premiumUseCases'

export const { useGetPremiumPriceQuery } = api.injectEndpoints({
  endpoints: (build) => ({ getPremiumPrice: defineSnapshotQuery(build, getPremiumPrice) }),
})

export {
  entitlementReceived,
  premiumSlice,
  selectIsPremium,
  selectIsPurchasePending,
} from './premiumSlice'
export {
  applyBillingResult,
  assertPremium,
  buyPremium,
  checkEntitlement,
  restorePurchase,
} from './premiumUseCases'
