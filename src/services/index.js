import { appearance } from './appearance'
import { backgroundTimer } from './backgroundTimer'
import { billing } from './billing'
import { chartCapture } from './chartCapture'
import { createDatabase } from './database'
import DateTimePicker from './DateTimePicker'
import { createDocumentPicker, saveFile } from './documents'
import { createFiles, prepareDataDirectory } from './files'
import { hashing } from './hashing'
import { keepAwake } from './keepAwake'
import { locale } from './locale'
import { createReminders, createTimerNotification } from './notifications'
import { createPdfService } from './pdf'
import { createPhotoPicker } from './photoPicker'
import { preferences } from './preferences'
import { shareFile } from './sharing'
import { splashScreen } from './splashScreen'
import { vibration } from './vibration'
import { zip } from './zip'

/** @returns {import('../ServicesContext').Services} */
export function createNativeServices() {
  const files = createFiles()
  return {
    database: createDatabase(prepareDataDirectory),
    preferences,
    files,
    zip,
    hashing,
    sharing: { shareFile, saveFile },
    documentPicker: createDocumentPicker(files),
    photoPicker: createPhotoPicker(files),
    pdf: createPdfService(files),
    chartCapture,
    reminders: createReminders(),
    timerNotification: createTimerNotification(),
    billing,
    locale,
    backgroundTimer,
    keepAwake,
    vibration,
    splashScreen,
    appearance,
    DateTimePicker,
  }
}
