import { createFakeBilling } from './shared/billing'

const STATUS_KEY = 'preview.billingStatus'
const APPROVAL_DELAY_MS = 8000

/** The fake store, with an account that persists and that approves a pending purchase by itself. */
export async function createBilling(preferences, { scenario, defaultStatus }) {
  function scheduleApproval(status) {
    if (status === 'pending') setTimeout(() => billing.approvePurchase(), APPROVAL_DELAY_MS)
  }

  const billing = createFakeBilling({
    scenario,
    status: (await preferences.getItem(STATUS_KEY)) ?? defaultStatus,
    onStatusChange(status) {
      preferences.setItem(STATUS_KEY, status)
      scheduleApproval(status)
    },
  })
  scheduleApproval((await billing.checkEntitlement()).status)
  return billing
}
