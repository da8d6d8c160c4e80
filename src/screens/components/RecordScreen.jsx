import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState, Header, Screen } from '../../ui'
import { useBackAction } from '../hooks/useBackAction'
import { useDetailPane } from '../hooks/usePanes'

import QueryResult from './QueryResult'

/**
 * Renders `children(record)`, or a whole screen for a record that is loading, failed to load or
 * no longer exists. The detail pane closes instead when its record is deleted.
 */
export default function RecordScreen({ query, children }) {
  const { t } = useTranslation()
  const backAction = useBackAction()
  const { isInPane, close } = useDetailPane()
  const isDeleted = query.data === null

  useEffect(() => {
    if (isInPane && isDeleted) close()
  }, [isInPane, isDeleted, close])

  if (query.data) return children(query.data)
  return (
    <Screen>
      <Header leading={backAction} />
      <QueryResult query={query}>
        {() => (
          <EmptyState
            icon="delete-outline"
            title={t('recordDeleted.title')}
            message={t('recordDeleted.message')}
            action={backAction && { label: t('recordDeleted.action'), onPress: backAction.onPress }}
          />
        )}
      </QueryResult>
    </Screen>
  )
}
