import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useBoundUseCase } from '../../../store'
import { createBackup } from '../../../store/backup'
import { Banner, EmptyState, ScrollBody, Text } from '../../../ui'
import { hasRecords } from '../../components/backup/hasRecords'
import RecordCountTable from '../../components/backup/RecordCountTable'
import { useErrorValues } from '../../components/backup/useErrorValues'
import FileExportFooter from '../../components/FileExportFooter'

const REFUSAL_CODES = ['backupTooLarge', 'insufficientSpace']

export default function BackupPanel({ recordCounts }) {
  const { t } = useTranslation('backup')
  const navigation = useNavigation()
  const getErrorValues = useErrorValues()
  const runCreateBackup = useBoundUseCase(createBackup)
  const [missingPhotoCount, setMissingPhotoCount] = useState(0)

  async function createFile(onProgress) {
    const file = await runCreateBackup({ onProgress })
    setMissingPhotoCount(file.missingPhotoCount)
    return file
  }

  function describeError(error) {
    if (!REFUSAL_CODES.includes(error.code)) return undefined
    return t(`create.errors.${error.code}`, getErrorValues(error))
  }

  if (!hasRecords(recordCounts)) {
    return (
      <EmptyState
        icon="content-save-outline"
        title={t('create.empty.title')}
        message={t('create.empty.message')}
        action={{
          label: t('export:rows.restore.title'),
          onPress: () => navigation.replace('Restore'),
        }}
      />
    )
  }

  return (
    <>
      {/* A new key resets the scroll offset, which brings the warning into view. */}
      <ScrollBody key={missingPhotoCount}>
        {missingPhotoCount > 0 && (
          <Banner
            tone="warning"
            message={t('create.missingPhotos', { count: missingPhotoCount })}
          />
        )}
        <Text>{t('create.introduction')}</Text>
        <RecordCountTable columns={[{ title: t('columns.backup'), recordCounts }]} />
        <Banner icon="lock-open-variant-outline" message={t('create.privacy')} />
      </ScrollBody>
      <FileExportFooter
        createFile={createFile}
        progressTitle={t('create.progress')}
        describeError={describeError}
      />
    </>
  )
}
