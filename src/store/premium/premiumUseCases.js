import { AppError } from '../../domain/AppError'
import { ignoreError, raceWithTimeout } from '../../utils/async'
import { hashText } from '../hashText'

import { entitlementReceived, selectIsPremium } from './premiumSlice'

const STORE_TIMEOUT_MS = 15_000

export function assertPremium({ getState }, feature) {
  if (!selectIsPremium(getState())) {
    throw new AppError('premiumRequired', `feature ${feature} requires Premium`, { feature })
  }
}

/** The only place where Premium changes. `cancelled` and `unavailable` change nothing. */
export async function applyBillingResult({ services, repository, dispatch }, { status, token }) {
  if (status === 'cancelled' || status === 'unavailable') return
  dispatch(entitlementReceived(status))
  if (status === 'pending') return

  const tokenHash = status === 'owned' ? hashText(services.hashing, token) : null
  // A failed write does not undo a purchase: the next entitlement check repeats the write.
  await repository.settings.setPurchase(tokenHash).catch(ignoreError)
}

export async function checkEntitlement(context) {
  const wasPremium = selectIsPremium(context.getState())
  const result = await context.services.billing.checkEntitlement()
  // Closing the store's sheet triggers this check, and the purchase can complete before it returns.
  const isOutdated = selectIsPremium(context.getState()) !== wasPremium
  if (!isOutdated) await applyBillingResult(context, result)
}

/** The timeout cancels nothing: a user can spend longer than that in the store's own sheet. */
async function waitForStoreStatus(context, request, onTimeout) {
  const timeoutId = setTimeout(() => onTimeout?.(), STORE_TIMEOUT_MS)
  const result = await request
  clearTimeout(timeoutId)
  await applyBillingResult(context, result)
  return result.status
}

/** Resolves the store's status, however late. Calls `onTimeout` after `STORE_TIMEOUT_MS`. */
export function buyPremium(context, onTimeout) {
  return waitForStoreStatus(context, context.services.billing.buy(), onTimeout)
}

/** Has the result and the timeout of `buyPremium`. */
export function restorePurchase(context, onTimeout) {
  return waitForStoreStatus(context, context.services.billing.restore(), onTimeout)
}

/** The store's localized price, or null if the store does not answer. */
export async function getPremiumPrice({ services }) {
  const { price } = await raceWithTimeout(services.billing.getProduct(), STORE_TIMEOUT_MS, {})
  return price ?? null
}
