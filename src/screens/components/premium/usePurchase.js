import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useBoundUseCase } from '../../../store'
import {
  buyPremium,
  restorePurchase,
  selectIsPremium,
  selectIsPurchasePending,
  useGetPremiumPriceQuery,
} from '../../../store/premium'
import { useToast } from '../../../ui'

// StoreKit reports `pending` only in its reply, so the next entitlement check must not end that notice.
const SHARED_NOTICES = { unavailable: 'unavailable', pending: 'pending' }
/** The key of `premium:notices` for each request and store status. */
const NOTICES = {
  buy: { ...SHARED_NOTICES, cancelled: 'cancelled', notOwned: 'cancelled' },
  restore: { ...SHARED_NOTICES, notOwned: 'nothingToRestore' },
}

/**
 * The state of buying and restoring Premium. `activeRequest` is `buy`, `restore` or null, and
 * `notice` holds `Banner` props for the last outcome.
 */
export function usePurchase() {
  const { t } = useTranslation('premium')
  const showToast = useToast()
  const isPremium = useSelector(selectIsPremium)
  const isPending = useSelector(selectIsPurchasePending)
  const { data: price } = useGetPremiumPriceQuery(undefined, { skip: isPremium })
  const requests = { buy: useBoundUseCase(buyPremium), restore: useBoundUseCase(restorePurchase) }
  const [{ activeRequest, outcome }, setState] = useState({ activeRequest: null })

  async function sendRequest(request) {
    if (activeRequest) return
    function showOutcome(status) {
      setState({
        activeRequest: null,
        outcome: { noticeKey: NOTICES[request][status], wasPremium: isPremium },
      })
    }

    setState({ activeRequest: request })
    const status = await requests[request](() => showOutcome('unavailable'))
    showOutcome(status)
    if (status === 'owned') showToast({ message: t(`success.${request}`) })
  }

  const isUnlockedSinceOutcome = isPremium && !outcome?.wasPremium
  const noticeKey = !isUnlockedSinceOutcome && (outcome?.noticeKey || (isPending && 'pending'))
  return {
    price,
    activeRequest,
    notice: noticeKey && {
      tone: noticeKey === 'unavailable' ? 'error' : 'info',
      message: t(`notices.${noticeKey}`),
    },
    buy: () => sendRequest('buy'),
    restore: () => sendRequest('restore'),
  }
}
