import { createContext, useContext, useMemo } from 'react'
import { I18nextProvider, useTranslation } from 'react-i18next'

import { createFormatters } from './formatters'

const FormattersContext = createContext(null)

export default function I18nProvider({ i18n, deviceLocale, children }) {
  const { t } = useTranslation('format', { i18n })
  const language = i18n.resolvedLanguage
  const { countryCode, uses24HourClock } = deviceLocale
  const formatters = useMemo(
    () => createFormatters({ t, language, countryCode, uses24HourClock }),
    [t, language, countryCode, uses24HourClock],
  )

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  )
}

/** The result of `createFormatters`. Its identity changes only with the language or the locale. */
export function useFormatters() {
  return useContext(FormattersContext)
}
