import { createContext, useCallback, useContext, useEffect, useState } from 'react'
import { useStore } from 'react-redux'

import { selectIsPremium } from '../../../store/premium'

import PremiumSheet from './PremiumSheet'
import { useEntitlementToasts } from './useEntitlementToasts'

const PremiumGateContext = createContext(null)

/**
 * Returns `requirePremium(feature)`. It resolves true at once with Premium. Otherwise it opens the
 * sheet for `feature`, a key of `premium:features`, and resolves whether the user unlocked it.
 */
export function useRequirePremium() {
  return useContext(PremiumGateContext)
}

export default function PremiumGateProvider({ children }) {
  const store = useStore()
  // `feature` outlives `resolve`, so that the sheet keeps its text while it closes.
  const [{ feature, resolve }, setRequest] = useState({})
  useEntitlementToasts()

  const requirePremium = useCallback(
    async (requestedFeature) => {
      if (selectIsPremium(store.getState())) return true
      const isUnlocked = await new Promise((resolveRequest) =>
        setRequest({ feature: requestedFeature, resolve: resolveRequest }),
      )
      setRequest({ feature: requestedFeature })
      return isUnlocked
    },
    [store],
  )

  // Watching the store also covers a purchase that completes after the timeout or an approval.
  useEffect(() => {
    if (!resolve) return undefined
    return store.subscribe(() => selectIsPremium(store.getState()) && resolve(true))
  }, [store, resolve])

  return (
    <PremiumGateContext value={requirePremium}>
      {children}
      {feature && (
        <PremiumSheet
          isOpen={Boolean(resolve)}
          feature={feature}
          onClose={() => resolve?.(false)}
        />
      )}
    </PremiumGateContext>
  )
}
