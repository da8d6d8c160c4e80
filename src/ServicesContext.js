import { createContext, useContext } from 'react'

/**
 * Everything that needs a phone. `index.js` passes the native adapters to `App`; the browser
 * preview and the tests pass stand-ins. Every path is absolute and has no URL scheme.
 *
 * @typedef {object} Services
 * @property {Database} database
 * @property {Preferences} preferences
 * @property {Files} files
 * @property {Zip} zip
 * @property {Hashing} hashing
 * @property {Sharing} sharing
 * @property {DocumentPicker} documentPicker
 * @property {PhotoPicker} photoPicker
 * @property {Pdf} pdf
 * @property {ChartCapture} chartCapture
 * @property {Reminders} reminders
 * @property {TimerNotification} timerNotification
 * @property {Billing} billing
 * @property {Locale} locale
 * @property {BackgroundTimer} backgroundTimer
 * @property {{ activate: () => void, deactivate: () => void }} keepAwake Not reference-counted.
 * @property {{ vibrate: (pulseCount: number) => void }} vibration
 * @property {{ hide: () => void }} splashScreen
 * @property {{ setTheme: (theme: 'system' | 'light' | 'dark') => void }} appearance Themes the
 *   dialogs that the operating system draws.
 * @property {import('react').ComponentType<DateTimePickerProps>} DateTimePicker
 */

/**
 * @typedef {object} Database
 * @property {() => Promise<Connection>} open Opens the logbook file, creating it if it is missing.
 *
 * @typedef {object} Connection
 * @property {(sql: string, params?: unknown[]) => Promise<{ rows: object[] }>} execute Runs one
 *   statement.
 * @property {() => Promise<void>} close
 */

/**
 * @typedef {object} Preferences
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 */

/**
 * @typedef {object} Files Writes and copies require an existing parent directory.
 * @property {string} dataDirectory Permanent and app-private. It can change between launches.
 * @property {string} cacheDirectory Temporary. `Sharing` serves files only from here.
 * @property {(path: string) => Promise<void>} createDirectory Recursive; accepts an existing one.
 * @property {(path: string) => Promise<void>} remove Recursive; accepts a missing path.
 * @property {(path: string) => Promise<boolean>} exists
 * @property {(path: string) => Promise<DirectoryEntry[]>} listDirectory Rejects if it is missing.
 * @property {(sourcePath: string, targetPath: string) => Promise<void>} copyFile Rejects if
 *   `targetPath` exists.
 * @property {(path: string, text: string) => Promise<void>} writeText UTF-8; replaces the file.
 * @property {(path: string, text: string) => Promise<void>} appendText UTF-8; the file must exist.
 * @property {(path: string) => Promise<Uint8Array>} readBytes
 * @property {() => Promise<number>} getFreeByteCount
 * @property {(path: string) => Promise<string | null>} getImageUri Source for `Image`; null if the
 *   file is missing.
 *
 * @typedef {{ name: string, byteCount: number, modifiedAtMs: number }} DirectoryEntry
 */

/**
 * @typedef {object} Zip `listEntries` and `extractArchive` reject for any unreadable archive.
 * @property {(sourceDirectory: string, archivePath: string) => Promise<void>} createArchive The
 *   directory's contents become the archive root. `archivePath` must not exist.
 * @property {(archivePath: string) => Promise<ZipEntry[]>} listEntries Files only.
 * @property {(archivePath: string, outputDirectory: string) => Promise<void>} extractArchive
 *
 * @typedef {{ path: string, byteCount: number }} ZipEntry `path` is relative to the archive root.
 *   `byteCount` is the declared uncompressed size.
 */

/**
 * @typedef {object} Hashing
 * @property {() => Sha256} createSha256
 *
 * @typedef {{ update: (data: Uint8Array | string) => void, digestHex: () => string }} Sha256
 *   A string is hashed as UTF-8.
 */

/**
 * @typedef {object} Sharing The base name of `path` is the name that the user sees.
 * @property {(file: OutputFile) => Promise<'completed' | 'cancelled'>} shareFile
 * @property {(file: OutputFile) => Promise<'completed' | 'cancelled'>} saveFile
 *
 * @typedef {{ path: string, mimeType: string }} OutputFile
 */

/**
 * @typedef {object} DocumentPicker
 * @property {(kind: 'csv' | 'zip') => Promise<PickedDocument[]>} pickDocuments Several files for
 *   `csv`, one for `zip`. Empty when cancelled.
 * @property {(picked: PickedDocument, targetPath: string) => Promise<void>} copyDocument Call it
 *   at most once per document.
 *
 * @typedef {{ uri: string, name: string, byteCount: number | null }} PickedDocument
 */

/**
 * @typedef {object} PhotoPicker
 * @property {(request: { source: 'camera' | 'library', maxCount: number }) => Promise<PhotoPick>}
 *   pickPhotos
 *
 * @typedef {object} PhotoPick
 * @property {'picked' | 'cancelled' | 'denied' | 'unavailable' | 'failed'} status
 * @property {{ path: string, extension: string, width: number, height: number }[]} photos Resized
 *   temporary files that the caller removes. `extension` is `jpg`, `png` or `gif`.
 */

/**
 * @typedef {object} Pdf
 * @property {boolean} needsCssMargin True if the HTML must set the page margin with `@page`.
 * @property {(request: PdfRequest) => Promise<void>} createPdf
 *
 * @typedef {object} PdfRequest
 * @property {string} html
 * @property {{ widthPt: number, heightPt: number, marginPt: number }} page
 * @property {string} outputPath Must not exist.
 *
 * @typedef {{ captureView: (viewRef: object) => Promise<string> }} ChartCapture Resolves a PNG
 *   data URI.
 */

/**
 * @typedef {object} Reminders Local notifications for maintenance tasks.
 * @property {() => Promise<NotificationPermission>} getPermission
 * @property {() => Promise<NotificationPermission>} requestPermission
 * @property {(taskId: string, when: Date, text: NotificationText) => Promise<string>} schedule
 *   Replaces the task's pending reminder and resolves the notification id. A `when` that is not in
 *   the future is displayed immediately.
 * @property {(id: string) => Promise<void>} cancel Cancels a pending reminder.
 * @property {() => Promise<string[]>} listScheduledIds
 * @property {(listener: () => void) => () => void} subscribeToPress Also reports the press that
 *   launched or resumed the app. Returns the unsubscribe function.
 * @property {() => Promise<void>} openSettings
 *
 * @typedef {'granted' | 'denied' | 'undetermined'} NotificationPermission
 * @typedef {{ title: string, body: string, channelName: string }} NotificationText
 */

/**
 * @typedef {object} TimerNotification Android's ongoing notification. It does nothing on iOS or
 *   without permission.
 * @property {(text: NotificationText, chronometerStartMs: number | null) => Promise<void>} show
 *   A null `chronometerStartMs` displays static text.
 * @property {() => Promise<void>} hide
 * @property {() => Promise<void>} requestPermission
 */

/**
 * @typedef {object} Billing No method rejects: a failure has the status `unavailable`.
 * @property {() => Promise<BillingResult & { price?: string }>} getProduct
 * @property {() => Promise<BillingResult>} buy
 * @property {() => Promise<BillingResult>} restore Can ask the user to sign in.
 * @property {() => Promise<BillingResult>} checkEntitlement Never shows store UI.
 * @property {(listener: (result: BillingResult) => void) => () => void} subscribe Reports deferred
 *   purchases and refunds. Returns the unsubscribe function.
 *
 * @typedef {object} BillingResult
 * @property {'owned' | 'notOwned' | 'pending' | 'cancelled' | 'unavailable'} status
 * @property {string} [token] Present when `status` is `owned`.
 */

/**
 * @typedef {{ getDeviceLocale: () => DeviceLocale }} Locale
 *
 * @typedef {object} DeviceLocale
 * @property {string[]} languageCodes ISO 639-1 codes in order of preference.
 * @property {string} countryCode ISO 3166-1 alpha-2.
 * @property {string} currencyCode ISO 4217.
 * @property {boolean} uses24HourClock
 */

/**
 * @typedef {object} BackgroundTimer Intervals that continue while the Android activity is paused.
 * @property {(callback: () => void, intervalMs: number) => number} setInterval
 * @property {(id: number) => void} clearInterval
 */

/**
 * @typedef {object} DateTimePickerProps The picker is open while the component is mounted.
 * @property {'date' | 'time'} mode
 * @property {Date} value
 * @property {string} language
 * @property {boolean} isDark
 * @property {string} confirmLabel
 * @property {string} cancelLabel
 * @property {(value: Date) => void} onConfirm
 * @property {() => void} onCancel
 */

export const ServicesContext = createContext(null)

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext)
}
