import AsyncStorage from '@react-native-async-storage/async-storage'

/** @type {import('../ServicesContext').Preferences} */
export const preferences = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
}
