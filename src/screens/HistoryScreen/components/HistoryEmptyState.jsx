import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../../ui'

export default function HistoryEmptyState({ isLogbookEmpty, onReset }) {
  const { t } = useTranslation('history')
  const navigation = useNavigation()

  if (!isLogbookEmpty) {
    return (
      <EmptyState
        icon="magnify"
        title={t('noResults.title')}
        message={t('noResults.message')}
        secondaryActions={[{ label: t('noResults.action'), onPress: onReset }]}
      />
    )
  }

  return (
    <EmptyState
      icon="history"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => navigation.navigate('Log') }}
      secondaryActions={[
        { label: t('log:importFlights'), onPress: () => navigation.navigate('Import') },
      ]}
    />
  )
}
