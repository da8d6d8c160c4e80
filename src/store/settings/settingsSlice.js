import { createSlice } from '@reduxjs/toolkit'

import { findSupportedLanguage } from '../../i18n'
import { appStarted, selectDeviceLocale } from '../session'

export const THEMES = ['system', 'light', 'dark']

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { theme: 'system', language: 'system', currencyCode: null },
  reducers: {
    settingsChanged: (state, action) => ({ ...state, ...action.payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(appStarted, (state, action) => {
      state.currencyCode = action.payload.currencyCode
    }),
  selectors: {
    selectTheme: (state) => state.theme,
    /** A language code, or `system` to follow the device. */
    selectLanguagePreference: (state) => state.language,
    selectCurrencyCode: (state) => state.currencyCode,
  },
})

export const { settingsChanged } = settingsSlice.actions
export const { selectCurrencyCode, selectLanguagePreference, selectTheme } = settingsSlice.selectors

export function selectLanguage(state) {
  const preference = selectLanguagePreference(state)
  return preference === 'system'
    ? findSupportedLanguage(selectDeviceLocale(state).languageCodes)
    : preference
}
