import { createFormatters, LANGUAGES } from '../../i18n'
import { ignoreError } from '../../utils/async'
import { selectDeviceLocale } from '../session'

import { selectLanguage, selectTheme, settingsChanged, THEMES } from './settingsSlice'

const PREFERENCE_VALUES = { theme: THEMES, language: LANGUAGES }

async function readPreference(preferences, key) {
  // An unreadable preference must not keep the logbook from opening.
  const value = await preferences.getItem(key).catch(ignoreError)
  return PREFERENCE_VALUES[key].includes(value) ? value : 'system'
}

/** Passes the current theme and language to the operating system and to i18next. */
export async function applyPreferences({ services, i18n, getState }) {
  services.appearance.setTheme(selectTheme(getState()))
  const language = selectLanguage(getState())
  if (i18n.language !== language) await i18n.changeLanguage(language)
}

export async function loadPreferences(context) {
  const [theme, language] = await Promise.all([
    readPreference(context.services.preferences, 'theme'),
    readPreference(context.services.preferences, 'language'),
  ])
  context.dispatch(settingsChanged({ theme, language }))
  await applyPreferences(context)
}

/** @param {{ key: 'theme' | 'language', value: string }} preference */
export async function savePreference(context, { key, value }) {
  await context.services.preferences.setItem(key, value)
  context.dispatch(settingsChanged({ [key]: value }))
  await applyPreferences(context)
}

/** The `t` of the current language, for text that is produced outside React. */
export function getTranslator({ i18n, getState }) {
  return i18n.getFixedT(selectLanguage(getState()))
}

/** The current language with its `t` and formatters. Creating the formatters is slow. */
export function getLocalization({ i18n, getState }) {
  const language = selectLanguage(getState())
  const t = getTranslator({ i18n, getState })
  const formatters = createFormatters({ ...selectDeviceLocale(getState()), t, language })
  return { language, t, formatters }
}
