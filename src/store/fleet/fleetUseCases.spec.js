import times from 'lodash/times'

import {
  buildAircraft,
  buildBattery,
  buildFlight,
  buildRepair,
  buildTask,
  DEFAULT_AIRCRAFT,
  NOW,
} from '../../../test/builders'
import { startDevice } from '../../../test/startDevice'
import { IDLE_TIMER, startTimer } from '../../domain/timer'
import { saveFlight } from '../flights/flightWrites'

import { saveAircraft } from './aircraftUseCases'
import { saveBattery } from './batteryUseCases'
import { deleteFleetRecords, previewFleetDeletion, setFleetArchived } from './fleetUseCases'

const getIds = (records) => records.map((record) => record.id)

describe.each([
  { kind: 'aircraft', limit: 3, buildRecord: buildAircraft, saveRecord: saveAircraft },
  { kind: 'batteries', limit: 6, buildRecord: buildBattery, saveRecord: saveBattery },
])('free limit of $limit $kind', ({ kind, limit, buildRecord, saveRecord }) => {
  const LIMIT_ERROR = { code: 'premiumRequired', details: { feature: kind } }

  async function startWithFleet({ activeCount, archivedCount = 0, isPremium }) {
    const active = times(activeCount, () => buildRecord())
    const archived = times(archivedCount, () => buildRecord({ archived: true }))
    const device = await startDevice({ [kind]: [...active, ...archived], isPremium })
    return {
      ...device,
      active,
      addRecord: () => device.runUseCase(saveRecord, buildRecord()),
      unarchiveAll: () =>
        device.runUseCase(setFleetArchived, { kind, ids: getIds(archived), archived: false }),
      countActive: async () => (await device.repository.fleet.countRecords(kind)).activeCount,
    }
  }

  it('does not count archived records', async () => {
    const fleet = await startWithFleet({ activeCount: limit - 1, archivedCount: 5 })

    await fleet.addRecord()

    expect(await fleet.countActive()).toBe(limit)
  })

  it('refuses a new record at the limit', async () => {
    const fleet = await startWithFleet({ activeCount: limit })

    await expect(fleet.addRecord()).rejects.toMatchObject(LIMIT_ERROR)
    expect(await fleet.countActive()).toBe(limit)
  })

  it('gives the last slot to only one of two concurrent writes', async () => {
    const fleet = await startWithFleet({ activeCount: limit - 1 })

    await Promise.allSettled([fleet.addRecord(), fleet.addRecord()])

    expect(await fleet.countActive()).toBe(limit)
  })

  it('refuses to unarchive at the limit', async () => {
    const fleet = await startWithFleet({ activeCount: limit, archivedCount: 1 })

    await expect(fleet.unarchiveAll()).rejects.toMatchObject(LIMIT_ERROR)
  })

  it('unarchives a selection that fits', async () => {
    const fleet = await startWithFleet({ activeCount: limit - 2, archivedCount: 2 })

    await fleet.unarchiveAll()

    expect(await fleet.countActive()).toBe(limit)
  })

  it('unarchives none of a selection that does not fit', async () => {
    const fleet = await startWithFleet({ activeCount: limit - 1, archivedCount: 2 })

    await expect(fleet.unarchiveAll()).rejects.toMatchObject(LIMIT_ERROR)
    expect(await fleet.countActive()).toBe(limit - 1)
  })

  it('does not apply with Premium', async () => {
    const fleet = await startWithFleet({ activeCount: limit, archivedCount: 2, isPremium: true })

    await fleet.addRecord()
    await fleet.unarchiveAll()

    expect(await fleet.countActive()).toBe(limit + 3)
  })

  it('allows edits of records over the limit', async () => {
    const { active, repository, runUseCase } = await startWithFleet({ activeCount: limit + 2 })
    const { id } = active.at(-1)

    await runUseCase(saveRecord, { id, notes: 'Edited' })

    expect(await repository[kind].findById(id)).toMatchObject({ notes: 'Edited' })
  })

  it('allows archiving that leaves the count over the limit', async () => {
    const fleet = await startWithFleet({ activeCount: limit + 2 })

    await fleet.runUseCase(setFleetArchived, { kind, ids: [fleet.active[0].id], archived: true })

    expect(await fleet.countActive()).toBe(limit + 1)
  })
})

it('logs a flight on an aircraft and a battery that are over the free limit', async () => {
  const aircraft = times(5, () => buildAircraft())
  const batteries = times(8, () => buildBattery())
  const { repository, runUseCase } = await startDevice({ aircraft, batteries })
  const references = { aircraftId: aircraft.at(-1).id, batteryId: batteries.at(-1).id }
  const flight = buildFlight(references)

  await runUseCase(saveFlight, flight)

  expect(await repository.flights.findById(flight.id)).toMatchObject(references)
})

describe('deletion', () => {
  const batteries = times(2, () => buildBattery())
  const references = {
    aircraftId: DEFAULT_AIRCRAFT.id,
    batteryId: batteries[0].id,
    secondBatteryId: batteries[1].id,
  }
  const REFERENCE_KINDS = [
    ['aircraftId', 'aircraft'],
    ['batteryId', 'batteries'],
    ['secondBatteryId', 'batteries'],
  ]

  it.each(REFERENCE_KINDS)('refuses the record in a flight’s %s', async (field, kind) => {
    const flights = [buildFlight(references)]
    const { repository, runUseCase } = await startDevice({ batteries, flights })
    const request = { kind, ids: [references[field]] }

    expect(await runUseCase(previewFleetDeletion, request)).toMatchObject({ deletableIds: [] })
    await expect(runUseCase(deleteFleetRecords, request)).rejects.toThrow('FOREIGN KEY')
    expect(getIds(await repository[kind].listAll())).toContain(references[field])
  })

  it.each(REFERENCE_KINDS)('clears only the %s of a running timer', async (field, kind) => {
    const { repository, runUseCase } = await startDevice({
      aircraft: [DEFAULT_AIRCRAFT],
      batteries,
    })
    const timer = startTimer(IDLE_TIMER, Date.parse(NOW), references)
    await repository.timer.setTimer(timer)

    await runUseCase(deleteFleetRecords, { kind, ids: [references[field]] })

    expect(await repository.timer.getTimer()).toMatchObject({
      ...timer,
      ...references,
      [field]: null,
    })
  })

  it('removes the tasks and repairs of that aircraft only', async () => {
    const glider = buildAircraft({ name: 'ASW 28' })
    const tasks = [buildTask(), buildTask({ aircraftId: glider.id })]
    const repairs = [buildRepair(), buildRepair({ aircraftId: glider.id })]
    const { repository, runUseCase } = await startDevice({ aircraft: [glider], tasks, repairs })

    await runUseCase(deleteFleetRecords, { kind: 'aircraft', ids: [glider.id] })

    expect(getIds(await repository.tasks.listOpen())).toEqual([tasks[0].id])
    expect(getIds(await repository.repairs.listAll())).toEqual([repairs[0].id])
  })
})
