import { AppState, Dimensions } from 'react-native'
import { act, render, screen, userEvent } from '@testing-library/react-native'

import App from '../src/App'

import { installFakeClock } from './clock'
import { createDevice } from './createDevice'

// Covers the search debounce and the closing of a sheet.
const SETTLE_DURATION_MS = 250
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 }
const USER_ACTIONS = ['press', 'longPress', 'type', 'paste', 'clear']

const appStateListeners = new Set()

/** Advances the clock and flushes the timers, queries and renders that follow. */
export function advanceTime(durationMs = SETTLE_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

function createUser() {
  const user = userEvent.setup()
  const entries = USER_ACTIONS.map((action) => [
    action,
    async (...args) => {
      await user[action](...args)
      await advanceTime()
    },
  ])
  return Object.fromEntries(entries)
}

async function mountApp(services) {
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener)
    return { remove: () => appStateListeners.delete(listener) }
  })
  await render(<App services={services} />)
  await advanceTime()
}

/**
 * Launches the real app, store and SQL on a fake device. Each `user` action waits until the app is
 * idle.
 *
 * @param {object} [options] Those of `createDevice`, and the timestamp `now`.
 */
export async function renderApp({ now, ...deviceOptions } = {}) {
  installFakeClock(now)
  Dimensions.set({ window: PHONE_WINDOW })
  const device = await createDevice(deviceOptions)
  await mountApp(device.services)
  return { ...device, user: createUser() }
}

/** Kills the app, and launches it again `delayMs` later. */
export async function restartApp(services, delayMs = 1000) {
  await screen.unmount()
  jest.setSystemTime(Date.now() + delayMs)
  await mountApp(services)
}

/** Sends the app to the background, where no timer fires, and returns after `durationMs`. */
export async function suspendApp(durationMs = 1000) {
  await act(async () => appStateListeners.forEach((listener) => listener('background')))
  jest.setSystemTime(Date.now() + durationMs)
  await act(async () => appStateListeners.forEach((listener) => listener('active')))
  await advanceTime()
}
