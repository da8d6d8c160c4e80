import times from 'lodash/times'

import { buildAircraft, buildFlight, buildPhoto } from '../../../test/builders'
import { installFakeClock } from '../../../test/clock'
import { createFakeDatabase } from '../../../test/fakes'
import { startDevice } from '../../../test/startDevice'
import { startStore } from '../../../test/startStore'
import { createId } from '../../utils/createId'
import { saveAircraft } from '../fleet/aircraftUseCases'
import { deleteFleetRecords } from '../fleet/fleetUseCases'
import { deleteFlights, saveFlight } from '../flights/flightWrites'

import { resolvePhotoPath } from './photoFiles'

const flightPhoto = buildPhoto()
const aircraftPhoto = buildPhoto()
const flight = buildFlight({ photoIds: [flightPhoto.id] })
const aircraft = buildAircraft({ photoIds: [aircraftPhoto.id] })
const SEEDED_IDS = [flightPhoto.id, aircraftPhoto.id]

let services, files, repository, runUseCase

async function startWithPhotos({ isPremium = true } = {}) {
  installFakeClock()
  const photos = [flightPhoto, aircraftPhoto]
  const device = await startDevice({ aircraft: [aircraft], flights: [flight], photos, isPremium })
  services = device.services
  files = services.files
  repository = device.repository
  runUseCase = device.runUseCase
}

/** Each file holds the id of its photo. */
async function readStoredIds() {
  return new Set(await Promise.all(files.listFilePaths(files.dataDirectory).map(files.readText)))
}

async function createPickedPhoto() {
  const id = createId()
  const temporaryPath = `${files.cacheDirectory}/${id}.jpg`
  await files.writeText(temporaryPath, id)
  return { id, temporaryPath, extension: 'jpg', width: 2048, height: 1536 }
}

const saveFlightPhotos = (photos) => runUseCase(saveFlight, { id: flight.id, photos })
const listFlightPhotos = () => repository.photos.listForOwner({ flightId: flight.id })

describe('saving photos', () => {
  beforeEach(() => startWithPhotos())

  it('keeps the order of 10 photos', async () => {
    const photos = await Promise.all(times(10, createPickedPhoto))

    await saveFlightPhotos(photos)

    expect(await listFlightPhotos()).toMatchObject(photos.map(({ id }) => ({ id })))
  })

  it('refuses an eleventh photo', async () => {
    const photos = [flightPhoto, ...(await Promise.all(times(10, createPickedPhoto)))]

    await expect(saveFlightPhotos(photos)).rejects.toThrow('photos.length 11 exceeds 10')
    expect(await readStoredIds()).toEqual(new Set(SEEDED_IDS))
  })

  it('stores a path that survives a move of the app’s container', async () => {
    const photo = await createPickedPhoto()
    await saveFlightPhotos([photo])

    files.moveRootDirectory()

    const [{ path }] = await listFlightPhotos()
    expect(await files.readText(resolvePhotoPath(files, path))).toBe(photo.id)
  })

  it('deletes the file of a replaced photo', async () => {
    const photo = await createPickedPhoto()

    await runUseCase(saveAircraft, { id: aircraft.id, photos: [photo] })

    expect(await readStoredIds()).toEqual(new Set([flightPhoto.id, photo.id]))
  })

  it('leaves the photos alone in an edit that omits them', async () => {
    await runUseCase(saveAircraft, { id: aircraft.id, targetDurationSec: 360 })

    expect(await repository.aircraft.findById(aircraft.id)).toMatchObject({
      photoPath: aircraftPhoto.path,
    })
  })

  it.each(['database', 'files'])('changes nothing if a write to %s fails', async (serviceName) => {
    const photo = await createPickedPhoto()
    services[serviceName].failWrites()

    await expect(saveFlightPhotos([photo])).rejects.toThrow(/IOERR|ENOSPC/)

    expect(await listFlightPhotos()).toMatchObject([flightPhoto])
    expect(await readStoredIds()).toEqual(new Set(SEEDED_IDS))
    expect(await files.exists(photo.temporaryPath)).toBe(true)
  })
})

describe('photos without Premium', () => {
  beforeEach(() => startWithPhotos({ isPremium: false }))

  it('cannot be added', async () => {
    await expect(saveFlightPhotos([await createPickedPhoto()])).rejects.toMatchObject({
      code: 'premiumRequired',
      details: { feature: 'photos' },
    })
  })

  it('stay when their flight is saved again', async () => {
    await saveFlightPhotos([flightPhoto])

    expect(await listFlightPhotos()).toMatchObject([flightPhoto])
    expect(await readStoredIds()).toEqual(new Set(SEEDED_IDS))
  })

  it('can be removed', async () => {
    await saveFlightPhotos([])

    expect(await readStoredIds()).toEqual(new Set([aircraftPhoto.id]))
  })
})

describe('deleting a record', () => {
  beforeEach(() => startWithPhotos())

  it('deletes a flight’s files', async () => {
    await runUseCase(deleteFlights, { ids: [flight.id] })

    expect(await readStoredIds()).toEqual(new Set([aircraftPhoto.id]))
  })

  it('deletes an aircraft’s file', async () => {
    await runUseCase(deleteFleetRecords, { kind: 'aircraft', ids: [aircraft.id] })

    expect(await readStoredIds()).toEqual(new Set([flightPhoto.id]))
  })

  it('keeps the files if the deletion fails', async () => {
    services.database.failWrites()

    await expect(runUseCase(deleteFlights, { ids: [flight.id] })).rejects.toThrow('IOERR')
    expect(await readStoredIds()).toEqual(new Set(SEEDED_IDS))
  })
})

describe('an orphan file at launch', () => {
  beforeEach(async () => {
    await startWithPhotos()
    await files.writeText(resolvePhotoPath(files, 'photos/orphan.jpg'), 'orphan')
  })

  function launchAfter(delayMs, serviceOverrides) {
    jest.setSystemTime(Date.now() + delayMs)
    return startStore({ ...services, ...serviceOverrides })
  }

  it('is deleted', async () => {
    await launchAfter(1000)

    expect(await readStoredIds()).toEqual(new Set(SEEDED_IDS))
  })

  it('stays if it is not older than the launch', async () => {
    await launchAfter(0)

    expect(await readStoredIds()).toContain('orphan')
  })

  it('stays if the query for references fails', async () => {
    services.database.failWrites(/photos\.path FROM photos/)

    await launchAfter(1000)

    expect(await readStoredIds()).toEqual(new Set([...SEEDED_IDS, 'orphan']))
  })

  it('stays beside a new database', async () => {
    await launchAfter(1000, { database: createFakeDatabase() })

    expect(await readStoredIds()).toEqual(new Set([...SEEDED_IDS, 'orphan']))
  })
})
