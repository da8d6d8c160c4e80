import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ErrorState, Header } from '../../../ui'
import { useBackAction } from '../../hooks/useBackAction'

/**
 * Parses the files again after a correction. The correction's own handler cannot do that: its
 * closure would keep the previous review in memory beside the new one.
 */
export default function ReparseStep({ onReparse }) {
  const { t } = useTranslation('import')
  const backAction = useBackAction()
  const [hasFailed, setHasFailed] = useState(false)
  const reparseFiles = () => onReparse().catch(() => setHasFailed(true))
  const reparseOnMount = useEffectEvent(reparseFiles)
  useEffect(() => {
    reparseOnMount()
  }, [])

  return (
    <>
      <Header title={t('title')} leading={backAction} />
      {hasFailed && <ErrorState onRetry={reparseFiles} />}
    </>
  )
}
