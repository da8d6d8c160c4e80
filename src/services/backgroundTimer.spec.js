import { Platform } from 'react-native'

import BackgroundTimer from 'react-native-background-timer'

import { backgroundTimer } from './backgroundTimer'

jest.mock('react-native-background-timer', () => ({
  setInterval: jest.fn((callback, intervalMs) => setInterval(callback, intervalMs)),
  clearInterval: (id) => clearInterval(id),
}))
jest.useFakeTimers()

it('ticks until it is cleared, through the library on Android only', () => {
  const callback = jest.fn()

  const id = backgroundTimer.setInterval(callback, 1000)
  jest.advanceTimersByTime(2000)
  backgroundTimer.clearInterval(id)
  jest.advanceTimersByTime(2000)

  expect(callback).toHaveBeenCalledTimes(2)
  expect(BackgroundTimer.setInterval).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }))
})
