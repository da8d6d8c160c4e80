import fc from 'fast-check'

import { readContents, restoreDocument, toContents } from '../../../test/backups'
import {
  buildAircraft,
  buildBattery,
  buildFlight,
  buildPhoto,
  buildRepair,
  buildTask,
} from '../../../test/builders'
import { startDevice } from '../../../test/startDevice'
import { AIRCRAFT_TYPES, BATTERY_CHEMISTRIES, TASK_TRIGGERS } from '../../domain/schemas'
import { getLocalDate, toTimestamp } from '../../domain/time'

import { createBackup } from './createBackup'

const SPECIAL_TEXTS = ['"', "'", '\\', '\n', '\r\n', '\u2028', '\ufeff', ',', '%', '🛩️', '👨‍✈️', 'ö']

const integerBetween = (min, max) => fc.integer({ min, max })
const listOf = (fields, minLength = 0) => fc.array(fc.record(fields), { minLength, maxLength: 5 })
const character = fc.oneof(
  fc.constantFrom(...SPECIAL_TEXTS),
  fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 1 }),
)
const text = fc.string({ unit: character, maxLength: 8 })
const requiredText = text.filter((value) => value.trim() !== '')
const timestamp = fc
  .tuple(integerBetween(0, 2e9), integerBetween(-48, 56))
  .map(([epochSec, quarterHours]) => toTimestamp(epochSec * 1000, quarterHours * 15))
const date = timestamp.map(getLocalDate)
const photoList = listOf({ width: integerBetween(1, 4096), height: integerBetween(1, 4096) })

const fieldsByType = fc.record({
  aircraft: listOf(
    {
      name: requiredText,
      type: fc.constantFrom(...AIRCRAFT_TYPES),
      notes: text,
      archived: fc.boolean(),
      createdAt: timestamp,
      targetDurationSec: fc.option(integerBetween(1, 86_400)),
      startingFlightCount: fc.nat(999_999),
      startingDurationSec: fc.nat(999_999),
      photoList,
    },
    1,
  ),
  batteries: listOf({
    label: requiredText,
    cells: integerBetween(1, 14),
    capacityMah: integerBetween(50, 50_000),
    chemistry: fc.constantFrom(...BATTERY_CHEMISTRIES),
    purchaseDate: fc.option(date),
    cycleOffset: fc.nat(999),
    notes: text,
    archived: fc.boolean(),
  }),
  flights: listOf({
    aircraftIndex: fc.nat(),
    batteryIndex: fc.nat(4),
    startedAt: timestamp,
    durationSec: integerBetween(1, 86_400),
    site: text,
    conditions: text,
    notes: text,
    createdAt: timestamp,
    updatedAt: timestamp,
    photoList,
  }),
  tasks: listOf({
    aircraftIndex: fc.nat(),
    title: requiredText,
    trigger: fc.constantFrom(...TASK_TRIGGERS),
    dueDate: date,
    dueFlightCount: fc.nat(),
    recurEveryDays: fc.option(integerBetween(1, 9999)),
    recurEveryFlights: fc.option(integerBetween(1, 9999)),
    remind: fc.boolean(),
    status: fc.constantFrom('open', 'done'),
    startDate: fc.option(date),
    startFlightCount: fc.option(fc.nat()),
  }),
  repairs: listOf({
    aircraftIndex: fc.nat(),
    taskIndex: fc.nat(4),
    title: text,
    date,
    notes: text,
    costCents: fc.option(fc.nat(999_999_999)),
  }),
})

/** Gives the records their ids, and converts each index to a reference. */
function linkRecords(generated) {
  const photos = []
  function addPhotos(fields) {
    const ownedPhotos = fields.photoList.map(buildPhoto)
    photos.push(...ownedPhotos)
    return { ...fields, photoIds: ownedPhotos.map((photo) => photo.id) }
  }

  const aircraft = generated.aircraft.map(addPhotos).map(buildAircraft)
  const linkAircraft = (fields) => ({
    ...fields,
    aircraftId: aircraft[fields.aircraftIndex % aircraft.length].id,
  })
  const batteries = generated.batteries.map(buildBattery)
  const flights = generated.flights.map(addPhotos).map((fields) =>
    buildFlight({
      ...linkAircraft(fields),
      batteryId: batteries[fields.batteryIndex]?.id,
      secondBatteryId: batteries[fields.batteryIndex + 1]?.id,
    }),
  )
  const tasks = generated.tasks.map(linkAircraft).map(buildTask)
  const repairs = generated.repairs.map((fields) =>
    buildRepair({ ...linkAircraft(fields), taskId: tasks[fields.taskIndex]?.id }),
  )
  return { aircraft, batteries, flights, tasks, repairs, photos }
}

describe('backup and restore', () => {
  it('reproduce any logbook on another device', async () => {
    const property = fc.asyncProperty(fieldsByType.map(linkRecords), async (logbook) => {
      const source = await startDevice({ ...logbook, isPremium: true })
      const target = await startDevice()

      const { path } = await source.runUseCase(createBackup)
      const content = await source.services.files.readBytes(path)
      await restoreDocument(target, { name: 'backup.zip', content })

      expect(await readContents(target.services)).toEqual(toContents(logbook))
    })

    await fc.assert(property, { seed: 330, numRuns: 30 })
  })
})
