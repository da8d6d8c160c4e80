import { Platform, Vibration } from 'react-native'

// iOS fixes the length of a pulse at about this value.
const PULSE_MS = 400
const PAUSE_MS = 250

// An Android pattern alternates pauses and pulses. An iOS pattern holds the delay of each pulse.
const FIRST_PULSE_PATTERN = Platform.select({ android: [0, PULSE_MS], ios: [0] })
const NEXT_PULSE_PATTERN = Platform.select({
  android: [PAUSE_MS, PULSE_MS],
  ios: [PULSE_MS + PAUSE_MS],
})

export const vibration = {
  vibrate(pulseCount) {
    const nextPulses = Array(pulseCount - 1).fill(NEXT_PULSE_PATTERN)
    Vibration.vibrate([FIRST_PULSE_PATTERN, ...nextPulses].flat())
  },
}
