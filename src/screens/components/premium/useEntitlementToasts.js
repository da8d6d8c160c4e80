import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsPremium, selectIsPurchasePending } from '../../../store/premium'
import { useToast } from '../../../ui'

/** Announces the changes that the store makes without a request: a refund and an approval. */
export function useEntitlementToasts() {
  const { t } = useTranslation('premium')
  const showToast = useToast()
  const isPremium = useSelector(selectIsPremium)
  const isPending = useSelector(selectIsPurchasePending)
  const previousRef = useRef({ isPremium, isPending })

  useEffect(() => {
    const previous = previousRef.current
    previousRef.current = { isPremium, isPending }
    if (isPremium === previous.isPremium) return
    if (!isPremium) showToast({ message: t('revoked') })
    else if (previous.isPending) showToast({ message: t('success.buy') })
  }, [isPremium, isPending, showToast, t])
}
