import { unzip, zip } from 'fflate'
import { captureRef } from 'react-native-view-shot'

import { createBilling } from './billing'
import { createDatabase } from './database'
import DateTimePicker from './DateTimePicker'
import {
  appearance,
  backgroundTimer,
  createPreferences,
  keepAwake,
  locale,
  splashScreen,
  timerNotification,
  vibration,
} from './device'
import { createFiles } from './files'
import { createPdf } from './pdf'
import { createDocumentPicker, createPhotoPicker } from './pickers'
import { createHashing } from './shared/hashing'
import { createFakeReminders } from './shared/reminders'
import { createZip } from './shared/zip'
import { createSharing } from './sharing'

function promisify(operation) {
  return (...args) =>
    new Promise((resolve, reject) =>
      operation(...args, (error, result) => (error ? reject(error) : resolve(result))),
    )
}

// All flight counts share one name, because op-sqlite's web build holds at most five databases.
function getStorageName(sample) {
  if (!sample) return 'wingtally'
  return sample === 'demo' ? 'wingtally-demo' : 'wingtally-large'
}

/**
 * @param {object} parameters The preview's query parameters.
 * @param {string} [parameters.sample] `demo` or a flight count.
 * @param {string} [parameters.billing] A scenario of `createFakeBilling`.
 * @param {string} [parameters.notifications] The notification permission, such as `denied`.
 * @returns {Promise<import('../../src/ServicesContext').Services>}
 */
export async function createBrowserServices({ sample, billing, notifications }) {
  const storageName = getStorageName(sample)
  const files = await createFiles(storageName)
  const preferences = createPreferences(storageName)
  return {
    database: createDatabase(storageName),
    preferences,
    files,
    // fflate uses workers, as a phone uses a native thread.
    zip: createZip(files, { zip: promisify(zip), unzip: promisify(unzip) }),
    hashing: createHashing(),
    sharing: createSharing(files),
    documentPicker: createDocumentPicker(files),
    photoPicker: createPhotoPicker(files),
    pdf: createPdf(files),
    chartCapture: {
      captureView: async (viewRef) => captureRef(viewRef, { format: 'png', result: 'data-uri' }),
    },
    reminders: createFakeReminders({ permission: notifications }),
    timerNotification,
    billing: await createBilling(preferences, {
      scenario: billing,
      defaultStatus: sample ? 'owned' : 'notOwned',
    }),
    locale,
    backgroundTimer,
    keepAwake,
    vibration,
    splashScreen,
    appearance,
    DateTimePicker,
  }
}
