import { Platform, Vibration } from 'react-native'

import { vibration } from './vibration'

it.each([
  [1, { android: [0, 400], ios: [0] }],
  [3, { android: [0, 400, 250, 400, 250, 400], ios: [0, 650, 650] }],
])("builds the platform's pattern for a pulseCount of %i", (pulseCount, expectedPatterns) => {
  vibration.vibrate(pulseCount)

  expect(Vibration.vibrate).toHaveBeenLastCalledWith(Platform.select(expectedPatterns))
})
