import { useTranslation } from 'react-i18next'

import { useToast } from '../../ui'
import { useRequirePremium } from '../components/premium/PremiumGateProvider'

/**
 * Returns `runWrite(trigger, argument)` for the trigger of a mutation hook. It resolves `{ data }`
 * on success and null otherwise. A failure shows an error toast. A write that needs Premium offers
 * it, and runs again after the purchase.
 */
export function useWrite() {
  const { t } = useTranslation('errors')
  const showToast = useToast()
  const requirePremium = useRequirePremium()

  return async function runWrite(trigger, argument) {
    const { data, error } = await trigger(argument)
    if (!error) return { data }
    if (error.code === 'premiumRequired') {
      return (await requirePremium(error.details.feature)) ? runWrite(trigger, argument) : null
    }
    showToast({ message: t('writeFailed'), tone: 'error' })
    return null
  }
}
