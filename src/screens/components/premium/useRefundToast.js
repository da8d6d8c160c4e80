import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsPremium } from '../../../store/premium'
import { useToast } from '../../../ui'

/** Tells the user when the store has turned Premium off. */
export function useRefundToast() {
  const { t } = useTranslation('premium')
  const showToast = useToast()
  const isPremium = useSelector(selectIsPremium)
  const wasPremiumRef = useRef(isPremium)

  useEffect(() => {
    if (wasPremiumRef.current && !isPremium) showToast({ message: t('revoked') })
    wasPremiumRef.current = isPremium
  }, [isPremium, showToast, t])
}
