import noop from 'lodash/noop'

// A browser does not report the region's currency.
const CURRENCY_CODES = { AU: 'AUD', CA: 'CAD', CH: 'CHF', GB: 'GBP', NZ: 'NZD', US: 'USD' }
const DEFAULT_CURRENCY_CODE = 'EUR'

export function createPreferences(storageName) {
  return {
    getItem: async (key) => localStorage.getItem(`${storageName}/${key}`),
    setItem: async (key, value) => localStorage.setItem(`${storageName}/${key}`, value),
  }
}

export const locale = {
  getDeviceLocale() {
    const countryCode = new Intl.Locale(navigator.language).maximize().region
    const timeFormat = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' })
    return {
      languageCodes: navigator.languages.map((tag) => new Intl.Locale(tag).language),
      countryCode,
      currencyCode: CURRENCY_CODES[countryCode] ?? DEFAULT_CURRENCY_CODE,
      uses24HourClock: !timeFormat.resolvedOptions().hour12,
    }
  },
}

export const backgroundTimer = {
  setInterval: (callback, intervalMs) => setInterval(callback, intervalMs),
  clearInterval: (id) => clearInterval(id),
}

export const appearance = {
  setTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme
  },
}

// These have no visible effect in a desktop browser.
export const keepAwake = { activate: noop, deactivate: noop }
export const vibration = { vibrate: noop }
export const splashScreen = { hide: noop }
export const timerNotification = { async show() {}, async hide() {}, async requestPermission() {} }
