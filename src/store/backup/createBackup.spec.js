import { createHash } from 'node:crypto'
import { unzipSync } from 'fflate'

import { buildLinkedLogbook, readContents, restoreDocument } from '../../../test/backups'
import { buildFlight, buildFlights, buildPhoto } from '../../../test/builders'
import { toText } from '../../../test/fakes/files'
import { startDevice } from '../../../test/startDevice'
import { BACKUP_LIMITS } from '../../formats/backup'

import { createBackup } from './createBackup'

const LOGBOOK = buildLinkedLogbook()

function startPremiumDevice(records = LOGBOOK) {
  return startDevice({ ...records, isPremium: true })
}

async function createAndUnzipBackup({ services, runUseCase }, request) {
  const { path } = await runUseCase(createBackup, request)
  return unzipSync(await services.files.readBytes(path))
}

describe('createBackup', () => {
  it('requires Premium', async () => {
    const { runUseCase } = await startDevice(LOGBOOK)

    await expect(runUseCase(createBackup)).rejects.toMatchObject({ code: 'premiumRequired' })
  })

  it('hashes data.json and then the photos in code-unit order of file name', async () => {
    const photos = ['b', 'a', 'Z'].map((name) => buildPhoto({ path: `photos/${name}.jpg` }))
    const flights = [buildFlight({ photoIds: photos.map((photo) => photo.id) })]

    const files = await createAndUnzipBackup(await startPremiumDevice({ flights, photos }))

    const expectedOrder = ['data.json', 'photos/Z.jpg', 'photos/a.jpg', 'photos/b.jpg']
    const bytes = Buffer.concat(expectedOrder.map((path) => files[path]))
    expect(JSON.parse(toText(files['manifest.json']))).toEqual({
      schemaVersion: 1,
      createdAt: expect.any(String),
      sha256: createHash('sha256').update(bytes).digest('hex'),
    })
  })

  it('writes the records and the currency, and nothing about Premium', async () => {
    const files = await createAndUnzipBackup(await startPremiumDevice())

    expect(JSON.parse(toText(files['data.json']))).toEqual({ ...LOGBOOK, currencyCode: 'EUR' })
  })

  it.each([1000, 1001])('writes each of %i flights across several chunks', async (flightCount) => {
    const flights = buildFlights(flightCount)

    const files = await createAndUnzipBackup(await startPremiumDevice({ flights }))

    expect(JSON.parse(toText(files['data.json'])).flights).toEqual(flights)
  })

  it('reports progress that never decreases and ends at 1', async () => {
    const fractions = []
    const onProgress = (fraction) => fractions.push(fraction)

    await createAndUnzipBackup(await startPremiumDevice(), { onProgress })

    expect(fractions).toEqual([...fractions].sort((first, second) => first - second))
    expect(fractions.at(-1)).toBe(1)
  })

  it('reports a missing photo file and writes a backup that restores', async () => {
    const { services, runUseCase } = await startPremiumDevice()
    const [aircraftPhoto, missingPhoto, flightPhoto] = LOGBOOK.photos
    await services.files.remove(`${services.files.dataDirectory}/${missingPhoto.path}`)
    const target = await startDevice()

    const { path, missingPhotoCount } = await runUseCase(createBackup)
    await restoreDocument(target, { name: 'a.zip', content: await services.files.readBytes(path) })

    const { photos } = await readContents(target.services)
    expect(missingPhotoCount).toBe(1)
    expect(photos.map((photo) => photo.content)).toEqual([aircraftPhoto.id, flightPhoto.id])
  })

  it.each(Object.keys(BACKUP_LIMITS))('refuses a logbook past the %s limit', async (limitName) => {
    const { runUseCase } = await startPremiumDevice()
    const replacedLimit = jest.replaceProperty(BACKUP_LIMITS, limitName, 1)

    const result = runUseCase(createBackup).finally(replacedLimit.restore)

    await expect(result).rejects.toMatchObject({ code: 'backupTooLarge' })
  })

  it('refuses with too little free space and leaves no file', async () => {
    const { services, runUseCase } = await startPremiumDevice()
    services.files.setFreeByteCount(1000)

    await expect(runUseCase(createBackup)).rejects.toMatchObject({ code: 'insufficientSpace' })
    expect(services.files.listFilePaths(services.files.cacheDirectory)).toEqual([])
  })

  it('leaves only the archive in the cache', async () => {
    const { services, runUseCase } = await startPremiumDevice()

    const { path } = await runUseCase(createBackup)

    expect(services.files.listFilePaths(services.files.cacheDirectory)).toEqual([path])
  })
})
