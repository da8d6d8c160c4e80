import { View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { SPACING, useSizeClass, useStyles } from '../../../styles'
import {
  AirfieldPicture,
  Banner,
  Button,
  Card,
  Footer,
  Header,
  ScrollBody,
  SettingRow,
  Text,
} from '../../../ui'
import { useBackAction } from '../../hooks/useBackAction'
import { useImportMessages } from '../useImportMessages'

/** `error` is the `ImportError` that refused the last pick. */
export default function PickStep({ error, onPick }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('import')
  const { isShort, isNarrow } = useSizeClass()
  const { describeCause, describeLimits } = useImportMessages()
  const backAction = useBackAction()

  return (
    <>
      <Header title={t('title')} leading={backAction} />
      <ScrollBody key={error?.cause}>
        {error && (
          <Banner
            tone="error"
            message={[error.file, describeCause(error)].filter(Boolean).join('\n')}
          />
        )}
        <View style={styles.introduction}>
          {!error && !isShort && !isNarrow && <AirfieldPicture icon="file-import-outline" />}
          <Text variant="headline" role="heading" style={styles.centered}>
            {t('pick.title')}
          </Text>
          <Text color="onSurfaceVariant" style={styles.centered}>
            {t('pick.message')}
          </Text>
        </View>
        <Card isPadded={false}>
          <SettingRow icon="table" title={t('pick.sheets')} description={t('pick.sheetsHint')} />
          <SettingRow
            icon="micro-sd"
            title={t('pick.logs')}
            description={t('pick.logsHint')}
            style={styles.lastRow}
          />
        </Card>
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.centered}>
          {describeLimits()}
        </Text>
      </ScrollBody>
      <Footer>
        <Button
          variant="accent"
          icon="folder-open-outline"
          label={t('pick.choose')}
          onPress={onPick}
        />
      </Footer>
    </>
  )
}

function createStyles() {
  return {
    introduction: { alignItems: 'center', gap: SPACING.sm },
    centered: { textAlign: 'center' },
    lastRow: { borderBottomWidth: 0 },
  }
}
