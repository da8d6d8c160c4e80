import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsPremium } from '../../store/premium'
import { Header, Screen, ScrollBody, SectionHeader, SettingRow } from '../../ui'
import { useBackAction } from '../hooks/useBackAction'

export default function ExportScreen({ navigation }) {
  const { t } = useTranslation('export')
  const backAction = useBackAction()
  const isPremium = useSelector(selectIsPremium)
  const premiumBadge = isPremium ? undefined : t('settings:sections.premium')

  function getRowProps(key, screenName) {
    return {
      title: t(`rows.${key}.title`),
      description: t(`rows.${key}.description`),
      onPress: screenName && (() => navigation.navigate(screenName)),
    }
  }

  return (
    <Screen>
      <Header title={t('settings:export.title')} leading={backAction} />
      <ScrollBody isPadded={false}>
        <SectionHeader title={t('sections.flights')} />
        <SettingRow icon="file-delimited-outline" {...getRowProps('csv', 'CsvExport')} />
        <SettingRow icon="file-pdf-box" badge={premiumBadge} {...getRowProps('report', 'Report')} />
        <SettingRow icon="file-import-outline" {...getRowProps('import', 'Import')} />

        <SectionHeader title={t('sections.logbook')} />
        <SettingRow
          icon="content-save-outline"
          badge={premiumBadge}
          {...getRowProps('backup', 'Backup')}
        />
        <SettingRow icon="backup-restore" {...getRowProps('restore', 'Restore')} />

        <SectionHeader title={t('sections.newPhone')} />
        <SettingRow icon="cloud-off-outline" {...getRowProps('systemBackup')} />
        <SettingRow icon="cellphone-arrow-down" {...getRowProps('moveWithBackup')} />
        {!isPremium && <SettingRow icon="table-arrow-right" {...getRowProps('moveWithCsv')} />}
      </ScrollBody>
    </Screen>
  )
}
