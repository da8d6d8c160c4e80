import { readFileSync } from 'node:fs'
import { strToU8, zipSync } from 'fflate'

const BACKUP_BYTES = readFileSync(
  new URL('../../../test/fixtures/schema1/backup.zip', import.meta.url),
)
const EXCESSIVE_PHOTO_COUNT = 10_001

async function openExport({ t, openApp, press }, query) {
  await openApp(query)
  await press(t('settings:title'))
  await press(t('settings:export.title'))
}

function chooseFile({ t, press, pickFiles }, bytes) {
  const file = {
    name: 'wingtally-backup-2027-06-12.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  }
  return pickFiles(() => press(t('backup:restore.chooseFile')), [file])
}

function zipTexts(entries) {
  return zipSync(Object.fromEntries(entries.map(([path, text]) => [path, strToU8(text)])), {
    level: 0,
  })
}

export async function captureFreeExport(driver) {
  const { t, page, press, locate, capture } = driver
  await openExport(driver)
  await capture('export-free')
  await page.getByText(t('export:rows.moveWithCsv.description')).scrollIntoViewIfNeeded()
  await capture('export-new-phone')
  await press(t('export:rows.csv.title'))
  await capture('csv-empty')
  await press(t('back'))
  await press(t('export:rows.backup.title'))
  await capture('backup-locked')
  await press(t('premium:buy'))
  await press(new RegExp(`^${t('premium:unlock')}`))
  await locate('heading', t('backup:create.empty.title')).waitFor()
  await capture('backup-empty')
}

export async function captureExports({ t, openApp, openTab, press, page, capture }) {
  await openApp('sample=demo')
  await openTab('History')
  await page.getByText(t('history:hideArchived')).click()
  await press(t('history:export'))
  await capture('csv-filtered')
  await press(t('settings:export.title'))
  await capture('export-premium')
  await press(t('export:rows.backup.title'))
  await capture('backup')
}

export async function captureRestore(driver) {
  const { t, page, press, locate, capture } = driver
  await openExport(driver, 'sample=demo')
  await press(t('export:rows.restore.title'))
  await capture('restore')
  await chooseFile(driver, BACKUP_BYTES)
  await locate('button', t('backup:confirmation.replace')).waitFor()
  await capture('restore-confirmation')
  await press(t('backup:confirmation.replace'))
  await locate('heading', t('backup:success.title')).waitFor()
  await capture('restore-success')

  // The preview keeps its files, and so the restored photos, in IndexedDB.
  await page.evaluate(
    'indexedDB.databases().then((all) => all.forEach(({ name }) => indexedDB.deleteDatabase(name)))',
  )
  await openExport(driver, 'sample=demo')
  await press(t('export:rows.backup.title'))
  await press(t('save'))
  await page.getByText(t('fileExport.saved')).waitFor()
  await capture('backup-missing-photos')
}

export async function captureRefusals(driver) {
  const { t, page, openApp, press, locate, capture } = driver
  async function captureRefusal(errorCode, bytes) {
    await chooseFile(driver, bytes)
    await locate('heading', t(`backup:failures.${errorCode}.title`)).waitFor()
    await capture(`restore-${errorCode}`)
  }
  const photoEntries = Array.from({ length: EXCESSIVE_PHOTO_COUNT }, (_, index) => [
    `photos/${index}.jpg`,
    '',
  ])

  await openApp()
  await press(t('log:firstLaunch.restore'))
  await captureRefusal('backupDamaged', BACKUP_BYTES.subarray(0, -100))
  await captureRefusal('notBackup', zipTexts([['notes.txt', 'Notes']]))
  await captureRefusal('newerBackup', zipTexts([['manifest.json', '{"schemaVersion":999}']]))
  await captureRefusal('backupTooLarge', zipTexts([['manifest.json', '{}'], ...photoEntries]))

  // The preview reads a picked file with `fetch`, and the free space with `estimate`.
  await page.evaluate('fetch = () => Promise.reject(new Error("Read failed")); null')
  await captureRefusal('unexpected', BACKUP_BYTES)
  await page.evaluate('navigator.storage.estimate = async () => ({ quota: 0, usage: 0 }); null')
  await captureRefusal('insufficientSpace', BACKUP_BYTES)
  await page.evaluate('navigator.storage.estimate = () => new Promise(() => {}); null')
  await chooseFile(driver, BACKUP_BYTES)
  await capture('restore-progress')
}
