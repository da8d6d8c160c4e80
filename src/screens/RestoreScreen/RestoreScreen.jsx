import { useTranslation } from 'react-i18next'

import { useCountRecordsQuery } from '../../store/backup'
import { EmptyState, Header, ProgressDialog, Screen } from '../../ui'
import QueryResult from '../components/QueryResult'
import { useBackAction } from '../hooks/useBackAction'
import { useSkipWhenUnfocused } from '../hooks/useSkipWhenUnfocused'

import RestoreConfirmation from './components/RestoreConfirmation'
import RestoreFailure from './components/RestoreFailure'
import RestoreResult from './components/RestoreResult'
import { useRestoreFlow } from './useRestoreFlow'

export default function RestoreScreen({ navigation }) {
  const { t } = useTranslation('backup')
  const backAction = useBackAction()
  const countsQuery = useCountRecordsQuery(undefined, useSkipWhenUnfocused())
  const { state, isRunning, fraction, chooseFile, confirmRestore, cancelRestore } = useRestoreFlow()
  const { status } = state

  return (
    <Screen>
      <Header title={t('export:rows.restore.title')} leading={backAction} />
      {status === 'idle' && (
        <EmptyState
          icon="backup-restore"
          title={t('restore.title')}
          message={t('restore.message')}
          action={{
            icon: 'folder-open-outline',
            label: t('restore.chooseFile'),
            onPress: chooseFile,
          }}
        />
      )}
      {status === 'verified' && (
        <QueryResult query={countsQuery}>
          {(currentCounts) => (
            <RestoreConfirmation
              backup={state.backup}
              fileName={state.fileName}
              currentCounts={currentCounts}
              onConfirm={confirmRestore}
              onCancel={cancelRestore}
            />
          )}
        </QueryResult>
      )}
      {status === 'failed' && <RestoreFailure error={state.error} onChooseFile={chooseFile} />}
      {status === 'restored' && (
        <RestoreResult
          icon="check-bold"
          tone="success"
          title={t('success.title')}
          message={t('success.message')}
          action={{
            label: t('success.action'),
            onPress: () => navigation.popTo('Main', { screen: 'Log' }),
          }}
        />
      )}
      <ProgressDialog
        isOpen={isRunning}
        title={t(status === 'verified' ? 'restore.restoring' : 'restore.checking')}
        // A spinner until the first step: copying and extracting report no progress.
        fraction={fraction > 0 ? fraction : undefined}
      />
    </Screen>
  )
}
