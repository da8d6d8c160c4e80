import { Platform } from 'react-native'

import BackgroundTimer from 'react-native-background-timer'

/** @type {import('../ServicesContext').BackgroundTimer} */
export const backgroundTimer = Platform.select({
  android: {
    setInterval: (callback, intervalMs) => BackgroundTimer.setInterval(callback, intervalMs),
    clearInterval: (id) => BackgroundTimer.clearInterval(id),
  },
  // The library would start a background task for each tick, and iOS suspends the app regardless.
  ios: {
    setInterval: (callback, intervalMs) => setInterval(callback, intervalMs),
    clearInterval: (id) => clearInterval(id),
  },
})
