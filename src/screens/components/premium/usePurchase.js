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

const FAILURE_NOTICES = { unavailable: 'unavailable', timeout: 'unavailable' }
/** The key of `premium:notices` for each request and store status. */
const NOTICES = {
  buy: { ...FAILURE_NOTICES, cancelled: 'cancelled', notOwned: 'cancelled' },
  restore: { ...FAILURE_NOTICES, notOwned: 'nothingToRestore' },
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
    setState({ activeRequest: request })
    const status = await requests[request]()
    setState({ activeRequest: null, outcome: { request, status } })
    if (status === 'owned') showToast({ message: t(`success.${request}`) })
  }

  function getNoticeKey() {
    // A purchase that completes after the timeout makes its failure notice obsolete.
    const isObsolete = isPremium && outcome?.request === 'buy'
    const outcomeKey = outcome && !isObsolete && NOTICES[outcome.request][outcome.status]
    return outcomeKey || (isPending && 'pending')
  }

  const noticeKey = getNoticeKey()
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
