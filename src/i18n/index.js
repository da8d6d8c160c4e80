export { createI18n } from './createI18n'
export { createFormatters } from './formatters'
export { default as I18nProvider, useFormatters } from './I18nProvider'
export { findSupportedLanguage, LANGUAGE_NAMES, LANGUAGES } from './languages'
