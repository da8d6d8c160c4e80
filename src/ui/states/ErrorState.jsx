import { useTranslation } from 'react-i18next'

import EmptyState from './EmptyState'

export default function ErrorState({ title, message, onRetry }) {
  const { t } = useTranslation('ui')
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title ?? t('errorTitle')}
      message={message ?? t('errorMessage')}
      action={onRetry && { icon: 'refresh', label: t('retry'), onPress: () => onRetry() }}
    />
  )
}
