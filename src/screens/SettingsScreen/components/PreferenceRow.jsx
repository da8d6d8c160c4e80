import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useBoundUseCase } from '../../../store'
import { savePreference } from '../../../store/settings'
import { OptionSheet, SettingRow, useToast } from '../../../ui'

export default function PreferenceRow({ preferenceKey, icon, options, value }) {
  const { t } = useTranslation('settings')
  const showToast = useToast()
  const writePreference = useBoundUseCase(savePreference)
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function selectValue(nextValue) {
    writePreference({ key: preferenceKey, value: nextValue }).catch(() =>
      showToast({ message: t('errors:writeFailed'), tone: 'error' }),
    )
  }

  return (
    <>
      <SettingRow
        icon={icon}
        title={t(preferenceKey)}
        value={options.find((option) => option.value === value).label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t(preferenceKey)}
        options={options}
        value={value}
        onSelect={selectValue}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
