import omit from 'lodash/omit'

import {
  buildBackupFiles,
  buildLinkedLogbook,
  readContents,
  restoreDocument,
  toContents,
  toZipDocument,
} from '../../../test/backups'
import { NOW } from '../../../test/builders'
import { startDevice } from '../../../test/startDevice'
import { IDLE_TIMER } from '../../domain/timer'
import { yieldToEventLoop } from '../../utils/async'
import { selectCurrencyCode } from '../settings'

const LOGBOOK = buildLinkedLogbook()
const DOCUMENT = toZipDocument(buildBackupFiles({ ...LOGBOOK, currencyCode: 'CHF' }))

describe('restoreBackup', () => {
  it('replaces every record', async () => {
    const device = await startDevice(buildLinkedLogbook())

    await restoreDocument(device, DOCUMENT)

    expect(await readContents(device.services)).toEqual(toContents(LOGBOOK))
  })

  it('gives photos new paths and removes the previous files', async () => {
    const device = await startDevice(LOGBOOK)
    const { files } = device.services
    const previousPaths = files.listFilePaths(files.dataDirectory)

    await restoreDocument(device, DOCUMENT)

    const paths = files.listFilePaths(files.dataDirectory)
    expect(paths).toHaveLength(LOGBOOK.photos.length)
    expect(paths.filter((path) => previousPaths.includes(path))).toEqual([])
  })

  it('sets the currency in the database and in the store', async () => {
    const device = await startDevice()

    await restoreDocument(device, DOCUMENT)

    expect(await device.repository.settings.getSettings()).toMatchObject({ currencyCode: 'CHF' })
    expect(selectCurrencyCode(device.store.getState())).toBe('CHF')
  })

  it('keeps the currency if the backup has none', async () => {
    const device = await startDevice()

    await restoreDocument(device, toZipDocument(buildBackupFiles(LOGBOOK)))

    expect(await device.repository.settings.getSettings()).toMatchObject({ currencyCode: 'EUR' })
    expect(selectCurrencyCode(device.store.getState())).toBe('EUR')
  })

  it.each([true, false])('leaves isPremium at %s, whatever the backup says', async (isPremium) => {
    const device = await startDevice({ isPremium })
    const data = { ...LOGBOOK, premium: !isPremium, settings: { premium: !isPremium } }

    await restoreDocument(device, toZipDocument(buildBackupFiles(data)))

    expect(await device.repository.settings.getSettings()).toMatchObject({ isPremium })
  })

  it('keeps the timer running and clears only its aircraft', async () => {
    const currentLogbook = buildLinkedLogbook()
    const device = await startDevice(currentLogbook)
    const timer = { ...IDLE_TIMER, running: true, startedAt: NOW, accumulatedSec: 90 }
    await device.repository.timer.setTimer({ ...timer, aircraftId: currentLogbook.aircraft[0].id })

    await restoreDocument(device, DOCUMENT)

    expect(await device.repository.timer.getTimer()).toMatchObject(timer)
  })

  it('replaces the scheduled reminders', async () => {
    const device = await startDevice({ ...buildLinkedLogbook(), isPremium: true })

    await restoreDocument(device, DOCUMENT)
    await yieldToEventLoop()

    expect(await device.services.reminders.listScheduledIds()).toEqual([LOGBOOK.tasks[0].id])
  })

  it('defaults the optional fields and ignores notificationId', async () => {
    const device = await startDevice()
    const omitFields = (records, fields) => records.map((record) => omit(record, fields))
    const data = {
      ...LOGBOOK,
      aircraft: omitFields(LOGBOOK.aircraft, [
        'targetDurationSec',
        'startingFlightCount',
        'startingDurationSec',
      ]),
      flights: omitFields(LOGBOOK.flights, ['secondBatteryId']),
      tasks: omitFields(
        [{ ...LOGBOOK.tasks[0], notificationId: '17' }],
        ['startDate', 'startFlightCount'],
      ),
      repairs: omitFields(LOGBOOK.repairs, ['title']),
    }

    await restoreDocument(device, toZipDocument(buildBackupFiles(data)))

    expect(await readContents(device.services)).toEqual({
      ...toContents(LOGBOOK),
      flights: LOGBOOK.flights.map((flight) => ({ ...flight, secondBatteryId: null })),
      repairs: [{ ...LOGBOOK.repairs[0], title: '' }],
    })
  })
})
