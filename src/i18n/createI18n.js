// Hermes lacks Intl.PluralRules, and without it i18next applies English rules to every language.
import 'intl-pluralrules'
import { createInstance } from 'i18next'

import { DEFAULT_LANGUAGE, LANGUAGES } from './languages'
import resources from './resources'

/** Returns a new i18next instance that is ready for use. */
export function createI18n(language) {
  const i18n = createInstance()
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    supportedLngs: LANGUAGES,
    resources,
    ns: Object.keys(resources[DEFAULT_LANGUAGE]),
    defaultNS: 'common',
    initAsync: false,
    // React Native renders no HTML. The report builder escapes its own values.
    interpolation: { escapeValue: false },
  })
  return i18n
}
