export function createFakePreferences(initialValues = {}) {
  const values = new Map(Object.entries(initialValues))
  return {
    getItem: async (key) => values.get(key) ?? null,

    async setItem(key, value) {
      if (typeof value !== 'string') throw new TypeError(`value of "${key}" is not a string`)
      values.set(key, value)
    },
  }
}

export function createFakeLocale(overrides = {}) {
  const deviceLocale = {
    languageCodes: ['en'],
    countryCode: 'GB',
    currencyCode: 'EUR',
    uses24HourClock: true,
    ...overrides,
  }
  return {
    getDeviceLocale: () => ({ ...deviceLocale }),

    setDeviceLocale(changes) {
      Object.assign(deviceLocale, changes)
    },
  }
}

export function createFakeBackgroundTimer() {
  const activeIds = new Set()
  return {
    activeIds,

    setInterval(callback, intervalMs) {
      const id = Number(setInterval(callback, intervalMs))
      activeIds.add(id)
      return id
    },

    clearInterval(id) {
      activeIds.delete(id)
      clearInterval(id)
    },
  }
}

export function createFakeTimerNotification() {
  const timerNotification = {
    /** @type {{ text: object, chronometerStartMs: number | null } | null} */
    displayed: null,
    permissionRequestCount: 0,

    async show(text, chronometerStartMs) {
      timerNotification.displayed = { text, chronometerStartMs }
    },

    async hide() {
      timerNotification.displayed = null
    },

    async requestPermission() {
      timerNotification.permissionRequestCount += 1
    },
  }
  return timerNotification
}

export function createFakeKeepAwake() {
  const keepAwake = {
    isActive: false,

    activate() {
      keepAwake.isActive = true
    },

    deactivate() {
      keepAwake.isActive = false
    },
  }
  return keepAwake
}

export function createFakeVibration() {
  const pulseCounts = []
  return {
    pulseCounts,

    vibrate(pulseCount) {
      pulseCounts.push(pulseCount)
    },
  }
}

export function createFakeSplashScreen() {
  const splashScreen = {
    isVisible: true,

    hide() {
      splashScreen.isVisible = false
    },
  }
  return splashScreen
}

export function createFakeAppearance() {
  const appearance = {
    theme: 'system',

    setTheme(theme) {
      appearance.theme = theme
    },
  }
  return appearance
}
