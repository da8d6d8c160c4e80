import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useCountRecordsQuery } from '../../store/backup'
import { selectIsPremium } from '../../store/premium'
import { Header, Screen } from '../../ui'
import LockedFeature from '../components/premium/LockedFeature'
import QueryResult from '../components/QueryResult'
import { useBackAction } from '../hooks/useBackAction'
import { useSkipWhenUnfocused } from '../hooks/useSkipWhenUnfocused'

import BackupPanel from './components/BackupPanel'

export default function BackupScreen() {
  const { t } = useTranslation('export')
  const backAction = useBackAction()
  const isPremium = useSelector(selectIsPremium)
  const countsQuery = useCountRecordsQuery(undefined, useSkipWhenUnfocused())

  return (
    <Screen>
      <Header title={t('rows.backup.title')} leading={backAction} />
      {isPremium ? (
        <QueryResult query={countsQuery}>
          {(recordCounts) => <BackupPanel recordCounts={recordCounts} />}
        </QueryResult>
      ) : (
        <LockedFeature feature="backup" />
      )}
    </Screen>
  )
}
