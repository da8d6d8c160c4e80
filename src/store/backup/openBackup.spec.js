import mapKeys from 'lodash/mapKeys'
import omit from 'lodash/omit'
import set from 'lodash/set'
import cloneDeep from 'lodash/cloneDeep'
import times from 'lodash/times'

import {
  buildBackupFiles,
  buildLinkedLogbook,
  readContents,
  restoreDocument,
  toContents,
  toZipDocument,
} from '../../../test/backups'
import { toBytes } from '../../../test/fakes/files'
import { startDevice } from '../../../test/startDevice'
import { BACKUP_LIMITS } from '../../formats/backup'
import { createId } from '../../utils/createId'

const CURRENT_LOGBOOK = buildLinkedLogbook()
const LOGBOOK = buildLinkedLogbook()
const FILES = buildBackupFiles(LOGBOOK)
const DOCUMENT = toZipDocument(FILES)
const [PHOTO] = LOGBOOK.photos

function replaceFile(path, content) {
  return toZipDocument({ ...FILES, [path]: toBytes(content) })
}

/** A backup with a correct checksum, in whose data.json one value is changed. */
function replaceValue(propertyPath, value) {
  const data = set(cloneDeep(LOGBOOK), propertyPath, value)
  return toZipDocument(buildBackupFiles(data, { photos: LOGBOOK.photos }))
}

function replaceManifestFields(manifest) {
  return toZipDocument(buildBackupFiles(LOGBOOK, { manifest }))
}

async function expectRefusal(device, queuedDocument, expectedError) {
  const { files } = device.services
  await expect(restoreDocument(device, queuedDocument)).rejects.toMatchObject(expectedError)
  expect(await readContents(device.services)).toEqual(toContents(CURRENT_LOGBOOK))
  expect(files.listFilePaths(files.cacheDirectory)).toEqual([])
}

describe('openBackup', () => {
  let device
  beforeEach(async () => {
    device = await startDevice(CURRENT_LOGBOOK)
  })

  it.each([
    ['a changed photo', replaceFile(PHOTO.path, 'changed'), 'sha256'],
    ['an added photo', replaceFile('photos/added.jpg', 'added'), 'sha256'],
    ['a missing photo', toZipDocument(omit(FILES, [PHOTO.path])), 'sha256'],
    ['no data.json', toZipDocument(omit(FILES, ['data.json'])), 'no data.json'],
    ['no manifest', toZipDocument(omit(FILES, ['manifest.json'])), '0 entries'],
    ['a truncated manifest', replaceFile('manifest.json', '{"schemaV'), 'not UTF-8 JSON'],
    ['a textual version', replaceManifestFields({ schemaVersion: '2' }), 'schemaVersion'],
    ['an invalid date', replaceManifestFields({ createdAt: 'yesterday' }), 'createdAt'],
    ['a truncated zip', { ...DOCUMENT, content: DOCUMENT.content.slice(0, -40) }, 'readable'],
    ['no bytes', { ...DOCUMENT, content: '' }, 'byteCount is 0'],
  ])('refuses an archive with %s as damaged', async (_, queuedDocument, expectedText) => {
    const message = expect.stringContaining(expectedText)

    await expectRefusal(device, queuedDocument, { code: 'backupDamaged', message })
  })

  it.each([
    ['an invalid record', 'flights[1].durationSec', 0, 'flights[1] is invalid: durationSec'],
    ['a null record', 'tasks[0]', null, 'tasks[0] is invalid'],
    ['no flights array', 'flights', undefined, 'data.json is invalid: flights'],
    ['an invalid currency', 'currencyCode', 'euro', 'currencyCode'],
    ['a duplicate id', 'flights[1].id', LOGBOOK.flights[0].id, 'not unique'],
    ['a flight of a missing aircraft', 'flights[0].aircraftId', createId(), 'flights.aircraftId'],
    ['a missing battery', 'flights[0].batteryId', createId(), 'flights.batteryId'],
    ['a missing second battery', 'flights[0].secondBatteryId', createId(), 'secondBatteryId'],
    ['a task of a missing aircraft', 'tasks[0].aircraftId', createId(), 'tasks.aircraftId'],
    ['a repair of a missing aircraft', 'repairs[0].aircraftId', createId(), 'repairs.aircraftId'],
    ['a repair of a missing task', 'repairs[0].taskId', createId(), 'repairs.taskId'],
    ['a missing photo record', 'flights[1].photoIds', [createId()], 'not in photos'],
    ['a photo with no owner', 'aircraft[0].photoIds', [], 'not in photoIds'],
    ['a photo with two owners', 'flights[1].photoIds', [PHOTO.id], 'not unique'],
    ['two photos with one file', 'photos[1].path', PHOTO.path, 'not unique'],
    ['a photo with no file', 'photos[0].path', 'photos/missing.jpg', 'not in the archive'],
    ['a photo outside photos/', 'photos[0].path', 'photos/../x.jpg', 'photos[0] is invalid: path'],
  ])('refuses data with %s as damaged', async (_, propertyPath, value, expectedText) => {
    const expectedError = { code: 'backupDamaged', message: expect.stringContaining(expectedText) }

    await expectRefusal(device, replaceValue(propertyPath, value), expectedError)
  })

  it.each([
    ['a CSV file', { name: 'flights.csv', content: 'date,model\r\n2027-06-12,ASW 28\r\n' }],
    ['an unrelated archive', toZipDocument({ 'plan.pdf': toBytes('%PDF') })],
    ['an unrelated manifest', toZipDocument({ 'manifest.json': toBytes('{"name":"Theme"}') })],
  ])('refuses %s as not a backup', async (_, queuedDocument) => {
    await expectRefusal(device, queuedDocument, { code: 'notBackup' })
  })

  it('reports a newer version before any other fault', async () => {
    const queuedDocument = toZipDocument({ 'manifest.json': toBytes('{"schemaVersion":2}') })

    await expectRefusal(device, queuedDocument, { code: 'newerBackup' })
  })

  it('refuses too many flights before validating them', async () => {
    const flights = Array(BACKUP_LIMITS.flightCount + 1).fill(0)

    await expectRefusal(device, replaceValue('flights', flights), { code: 'backupTooLarge' })
  })

  it.each([
    ['fileByteCount', 1, BACKUP_LIMITS.fileByteCount + 1],
    ['photoCount', BACKUP_LIMITS.photoCount + 1, 1],
    ['entryCount', BACKUP_LIMITS.entryCount, 1],
  ])('refuses a listing past %s without extracting', async (limitName, photoCount, byteCount) => {
    const { zip } = device.services
    const entries = times(photoCount, (index) => ({ path: `a/photos/${index}.jpg`, byteCount }))
    jest.spyOn(zip, 'listEntries').mockResolvedValue([{ path: 'a/manifest.json' }, ...entries])
    jest.spyOn(zip, 'extractArchive')

    const message = expect.stringContaining(limitName)
    await expectRefusal(device, DOCUMENT, { code: 'backupTooLarge', message })
    expect(zip.extractArchive).not.toHaveBeenCalled()
  })

  it('refuses contents that exceed the free space without extracting', async () => {
    const { files, zip } = device.services
    files.setFreeByteCount(50e6)
    jest.spyOn(zip, 'listEntries').mockResolvedValue([{ path: 'manifest.json', byteCount: 60e6 }])
    jest.spyOn(zip, 'extractArchive')

    await expectRefusal(device, DOCUMENT, { code: 'insufficientSpace' })
    expect(zip.extractArchive).not.toHaveBeenCalled()
  })

  it.each([
    [
      'Finder',
      [
        '__MACOSX/My backup/._manifest.json',
        '__MACOSX/My backup/photos/._a.jpg',
        'My backup/.DS_Store',
        'My backup/photos/.DS_Store',
      ],
    ],
    ['Explorer', ['My backup/desktop.ini', 'My backup/photos/Thumbs.db']],
  ])('accepts a backup that %s zipped again', async (_, addedPaths) => {
    const queuedDocument = toZipDocument({
      'My backup/': toBytes(''),
      ...mapKeys(FILES, (_bytes, path) => `My backup/${path}`),
      ...Object.fromEntries(addedPaths.map((path) => [path, toBytes('metadata')])),
    })

    await restoreDocument(device, queuedDocument)

    expect(await readContents(device.services)).toEqual(toContents(LOGBOOK))
  })
})
