const PRICE = '€9.99'
const PURCHASE_TOKEN = 'fake-purchase-token'
const SCENARIOS = ['available', 'owned', 'cancelled', 'unavailable', 'slow', 'pending', 'refunded']

// Exceeds the app's 15 s timeout.
const SLOW_RESPONSE_MS = 20_000

/**
 * A fake store that implements `Billing`.
 *
 * | Scenario      | Behaviour                                           |
 * | ------------- | --------------------------------------------------- |
 * | `available`   | `buy` succeeds.                                     |
 * | `owned`       | The account already owns Premium.                   |
 * | `cancelled`   | `buy` and `restore` are cancelled.                  |
 * | `unavailable` | Every call has the status `unavailable`.            |
 * | `slow`        | `buy` and `restore` respond after 20 s.             |
 * | `pending`     | `buy` stays pending until `approvePurchase`.        |
 * | `refunded`    | An earlier purchase is revoked, and `buy` succeeds. |
 *
 * @param {object} [options]
 * @param {string} [options.scenario]
 * @param {'owned' | 'notOwned' | 'pending'} [options.status] The account's initial entitlement.
 * @param {(status: string) => void} [options.onStatusChange]
 */
export function createFakeBilling(options = {}) {
  const listeners = new Set()
  let status = options.status ?? 'notOwned'
  let scenario

  function setStatus(nextStatus) {
    status = nextStatus
    options.onStatusChange?.(status)
  }

  /** Emits no event, like a change that happens while the app is closed. */
  function setScenario(nextScenario) {
    if (!SCENARIOS.includes(nextScenario)) {
      throw new RangeError(`scenario "${nextScenario}" is not one of ${SCENARIOS.join(', ')}`)
    }
    scenario = nextScenario
    if (scenario === 'owned') setStatus('owned')
    if (scenario === 'refunded') setStatus('notOwned')
  }

  function getResult() {
    if (scenario === 'unavailable') return { status: 'unavailable' }
    return status === 'owned' ? { status, token: PURCHASE_TOKEN } : { status }
  }

  function emitStatus(nextStatus) {
    setStatus(nextStatus)
    listeners.forEach((listener) => listener(getResult()))
  }

  async function waitForResponse() {
    if (scenario === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS))
  }

  setScenario(options.scenario ?? 'available')

  return {
    async getProduct() {
      return scenario === 'unavailable' ? getResult() : { ...getResult(), price: PRICE }
    },

    async buy() {
      await waitForResponse()
      if (scenario === 'cancelled') return { status: 'cancelled' }
      if (scenario !== 'unavailable' && status !== 'owned') {
        setStatus(scenario === 'pending' ? 'pending' : 'owned')
      }
      return getResult()
    },

    async restore() {
      await waitForResponse()
      return scenario === 'cancelled' ? { status: 'cancelled' } : getResult()
    },

    checkEntitlement: async () => getResult(),

    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    purchaseToken: PURCHASE_TOKEN,
    setScenario,
    approvePurchase: () => emitStatus('owned'),
    refundPurchase: () => emitStatus('notOwned'),
  }
}
