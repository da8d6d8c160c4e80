export const DEFAULT_LANGUAGE = 'en'

/** Each name is in its own language, so that a user can find it from any interface language. */
export const LANGUAGE_NAMES = { en: 'English', fr: 'Français', de: 'Deutsch' }

export const LANGUAGES = Object.keys(LANGUAGE_NAMES)

/** @param {string[]} languageCodes ISO 639-1 codes in order of preference. */
export function findSupportedLanguage(languageCodes) {
  return languageCodes.find((code) => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE
}
