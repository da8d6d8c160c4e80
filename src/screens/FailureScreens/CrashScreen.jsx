import { useTranslation } from 'react-i18next'

import { ErrorState, Header, Screen } from '../../ui'

export default function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation('errors')
  return (
    <Screen>
      <Header title={t('common:appName')} />
      <ErrorState message={t('crash')} onRetry={resetErrorBoundary} />
    </Screen>
  )
}
