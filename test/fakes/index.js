import { createFakeBilling } from '../../dev/services/shared/billing'
import { createHashing } from '../../dev/services/shared/hashing'
import { createFakeReminders } from '../../dev/services/shared/reminders'
import { createZip } from '../../dev/services/shared/zip'

import { createFakeDatabase } from './database'
import DateTimePicker from './DateTimePicker'
import {
  createFakeAppearance,
  createFakeBackgroundTimer,
  createFakeKeepAwake,
  createFakeLocale,
  createFakePreferences,
  createFakeSplashScreen,
  createFakeTimerNotification,
  createFakeVibration,
} from './device'
import { createFakeDocumentPicker } from './documentPicker'
import { createFakeFiles } from './files'
import { createFakeChartCapture, createFakePdf } from './pdf'
import { createFakePhotoPicker } from './photoPicker'
import { createFakeSharing } from './sharing'

export {
  createFakeBilling,
  createFakeDatabase,
  createFakeLocale,
  createFakePreferences,
  createFakeReminders,
}

/**
 * One simulated phone. Rendering the app again with the same services is a restart. The fakes
 * follow the stricter platform, and need neither Jest nor React Native.
 *
 * @param {object} [overrides] Replaces whole services by name.
 * @returns {import('../../src/ServicesContext').Services}
 */
export function createFakeServices(overrides = {}) {
  const files = overrides.files ?? createFakeFiles()
  return {
    database: createFakeDatabase(),
    preferences: createFakePreferences(),
    files,
    zip: createZip(files),
    hashing: createHashing(),
    sharing: createFakeSharing(files),
    documentPicker: createFakeDocumentPicker(files),
    photoPicker: createFakePhotoPicker(files),
    pdf: createFakePdf(files),
    chartCapture: createFakeChartCapture(),
    reminders: createFakeReminders(),
    timerNotification: createFakeTimerNotification(),
    billing: createFakeBilling(),
    locale: createFakeLocale(),
    backgroundTimer: createFakeBackgroundTimer(),
    keepAwake: createFakeKeepAwake(),
    vibration: createFakeVibration(),
    splashScreen: createFakeSplashScreen(),
    appearance: createFakeAppearance(),
    DateTimePicker,
    ...overrides,
  }
}
