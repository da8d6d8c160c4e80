import { useTranslation } from 'react-i18next'

import { Banner } from '../../ui'

/** The error state of a query that fills only a part of the screen. */
export default function QueryErrorBanner({ onRetry }) {
  const { t } = useTranslation('ui')

  return (
    <Banner
      tone="error"
      message={t('errorMessage')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  )
}
