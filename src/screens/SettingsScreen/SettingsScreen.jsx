import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { version } from '../../../package.json'
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n'
import { selectLanguagePreference, selectTheme, THEMES } from '../../store/settings'
import { Header, Screen, ScrollBody, SectionHeader, SettingRow } from '../../ui'
import { useBackAction } from '../hooks/useBackAction'

import PreferenceRow from './components/PreferenceRow'
import PremiumSection from './components/PremiumSection'

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings')
  const backAction = useBackAction()
  const theme = useSelector(selectTheme)
  const language = useSelector(selectLanguagePreference)

  return (
    <Screen>
      <Header title={t('title')} leading={backAction} />
      <ScrollBody isPadded={false}>
        <SectionHeader title={t('sections.general')} />
        <PreferenceRow
          preferenceKey="theme"
          icon="theme-light-dark"
          value={theme}
          options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
        />
        <PreferenceRow
          preferenceKey="language"
          icon="translate"
          value={language}
          options={[
            { value: 'system', label: t('deviceLanguage') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
        />
        <SettingRow
          icon="export-variant"
          title={t('export.title')}
          description={t('export.description')}
          onPress={() => navigation.navigate('Export')}
        />

        <SectionHeader title={t('sections.premium')} />
        <PremiumSection />

        <SectionHeader title={t('sections.about')} />
        <SettingRow
          icon="shield-lock-outline"
          title={t('privacy.title')}
          description={t('privacy.text')}
        />
        <SettingRow
          icon="scale-balance"
          title={t('disclaimer.title')}
          description={t('disclaimer.text')}
        />
        <SettingRow icon="information-outline" title={t('version')} value={version} />
      </ScrollBody>
    </Screen>
  )
}
