import { NOW } from './builders'

/** Installs fake timers that start at `timestamp`. Microtasks stay real. */
export function installFakeClock(timestamp = NOW) {
  jest.useFakeTimers({ now: Date.parse(timestamp), doNotFake: ['nextTick', 'queueMicrotask'] })
}
