import { useTranslation } from 'react-i18next'

import { useErrorValues } from '../../components/backup/useErrorValues'

import RestoreResult from './RestoreResult'

const PICTURES_BY_ERROR_CODE = {
  backupDamaged: { icon: 'file-alert-outline', tone: 'error' },
  notBackup: { icon: 'file-question-outline', tone: 'warning' },
  newerBackup: { icon: 'update', tone: 'warning' },
  backupTooLarge: { icon: 'weight', tone: 'warning' },
  insufficientSpace: { icon: 'harddisk', tone: 'warning' },
  unexpected: { icon: 'alert-circle-outline', tone: 'error' },
}

export default function RestoreFailure({ error, onChooseFile }) {
  const { t } = useTranslation('backup')
  const getErrorValues = useErrorValues()
  const explanation = t(`failures.${error.code}.message`, getErrorValues(error))

  return (
    <RestoreResult
      {...PICTURES_BY_ERROR_CODE[error.code]}
      title={t(`failures.${error.code}.title`)}
      message={`${explanation} ${t('restore.unchanged')}`}
      action={{
        icon: 'folder-open-outline',
        label: t('restore.chooseFile'),
        onPress: onChooseFile,
      }}
    />
  )
}
