import { View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { getLocalDate, getLocalTime } from '../../../domain/time'
import { useFormatters } from '../../../i18n'
import { SPACING, useStyles } from '../../../styles'
import { Avatar, Banner, Button, Footer, ScrollBody, Text } from '../../../ui'
import { hasRecords } from '../../components/backup/hasRecords'
import RecordCountTable from '../../components/backup/RecordCountTable'

export default function RestoreConfirmation({
  backup,
  fileName,
  currentCounts,
  onConfirm,
  onCancel,
}) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('backup')
  const { formatDate, formatTime } = useFormatters()
  const isDestructive = hasRecords(currentCounts)

  return (
    <>
      <ScrollBody>
        <View style={styles.summary}>
          <Avatar icon="file-check-outline" tone="success" />
          <View style={styles.summaryText}>
            <Text variant="section" role="heading">
              {t('confirmation.title', {
                date: formatDate(getLocalDate(backup.createdAt)),
                time: formatTime(getLocalTime(backup.createdAt)),
              })}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
              {fileName}
            </Text>
          </View>
        </View>
        {isDestructive && <Banner tone="warning" message={t('confirmation.warning')} />}
        <RecordCountTable
          columns={[
            { title: t('columns.current'), recordCounts: currentCounts },
            { title: t('columns.backup'), recordCounts: backup.recordCounts },
          ]}
        />
      </ScrollBody>
      <Footer>
        <View style={styles.actions}>
          <Button variant="text" label={t('ui:cancel')} onPress={onCancel} style={styles.cancel} />
          <Button
            variant={isDestructive ? 'danger' : 'accent'}
            label={t(isDestructive ? 'confirmation.replace' : 'confirmation.restore')}
            onPress={onConfirm}
            style={styles.confirm}
          />
        </View>
      </Footer>
    </>
  )
}

function createStyles() {
  return {
    summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    summaryText: { flex: 1 },
    actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
    cancel: { flexGrow: 1 },
    confirm: { flexGrow: 2 },
  }
}
