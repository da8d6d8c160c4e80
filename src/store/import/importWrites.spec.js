import { buildAircraft, buildBattery, buildFlight } from '../../../test/builders'
import { buildSheet, startImport } from '../../../test/startImport'
import { getDraftId } from '../../domain/importPlan'
import { BACKUP_LIMITS } from '../../formats/backup'
import { entitlementReceived } from '../premium'

import { importFlights, undoImport } from './index'

const ROW = '2027-05-01 10:00,Cub,300,3S,'
const BATTERY_DRAFT = { label: '3S', cells: 3, capacityMah: 2200, chemistry: 'LiPo' }
const FOUR_AIRCRAFT_SHEET = buildSheet(
  ...['A', 'B', 'C', 'D'].map((name, index) => `2027-05-0${index + 1},${name},300,,`),
)

async function readLogbook({ repository, listFlights }) {
  return {
    aircraft: await repository.aircraft.listAll(),
    batteries: await repository.batteries.listAll(),
    flights: await listFlights(),
  }
}

describe('the size of the logbook', () => {
  it('cannot exceed what a backup holds', async () => {
    const { planTexts, runUseCase } = await startImport({ flights: [buildFlight()] })
    const plan = await planTexts([buildSheet(ROW)])
    plan.checkedEntries = Array(BACKUP_LIMITS.flightCount).fill(plan.checkedEntries[0])

    await expect(runUseCase(importFlights, { plan })).rejects.toMatchObject({
      code: 'backupTooLarge',
    })
  })
})

describe('aircraft names', () => {
  it('become two aircraft if the file gives them two types', async () => {
    const { importTexts, listFlights } = await startImport()
    const rows = [
      'Date,Aircraft,Aircraft type,Duration (sec)',
      '2027-05-01,Cub,airplane,300',
      '2027-05-02,Cub,glider,300',
    ]

    await importTexts([rows.join('\n')])

    expect(await listFlights()).toMatchObject([
      { aircraftType: 'airplane' },
      { aircraftType: 'glider' },
    ])
  })

  it('match an existing aircraft ignoring case', async () => {
    const { importTexts, listFlights } = await startImport({
      aircraft: [buildAircraft({ name: 'CUB' })],
    })

    await importTexts([buildSheet(ROW)])

    expect(await listFlights()).toMatchObject([{ aircraftName: 'CUB' }])
  })

  it('can share one new aircraft of the chosen type', async () => {
    const { importTexts, repository } = await startImport()

    await importTexts([buildSheet(ROW, '2027-05-02,-Cub,300,,')], {
      aircraftIds: { '-cub': getDraftId('cub') },
      aircraftTypes: { cub: 'glider' },
    })

    expect(await repository.aircraft.listWithTotals()).toMatchObject([
      { name: 'Cub', type: 'glider', flightCount: 2 },
    ])
  })

  it('map to the aircraft that an earlier import of the same rows chose', async () => {
    const aircraft = buildAircraft({ name: 'Piper J-3' })
    const { importTexts, repository } = await startImport({ aircraft: [aircraft] })
    await importTexts([buildSheet(ROW)], { aircraftIds: { cub: aircraft.id } })

    await importTexts([buildSheet(ROW, '2027-05-02,Cub,300,,')])

    expect(await repository.aircraft.listWithTotals()).toMatchObject([{ flightCount: 2 }])
  })

  it('create no aircraft if all their flights are unchecked', async () => {
    const { planTexts } = await startImport()

    const plan = await planTexts([buildSheet(ROW)], { checkedByKey: { '0:2': false } })

    expect(plan).toMatchObject({ checkedEntries: [], totalDurationSec: 0, newAircraft: [] })
  })
})

describe('battery labels', () => {
  it.each([
    ['one battery whose label has a plus sign', ['A + B', 'A', 'B'], 'a + b', ['A + B', null]],
    ['two batteries', ['A', 'B'], 'A + B', ['A', 'B']],
    ['two batteries with one label', ['A', 'A'], 'A + A', ['A', 'A']],
    ['a repeated battery once', ['A'], 'A + A', ['A', null]],
    ['the known one of two batteries', ['B'], 'A + B', ['B', null]],
  ])('link %s', async (_description, labels, text, [batteryLabel, secondBatteryLabel]) => {
    const batteries = labels.map((label) => buildBattery({ label }))
    const { importTexts, listFlights } = await startImport({ batteries })

    await importTexts([buildSheet(`2027-05-01,Cub,300,${text},`)])

    expect(await listFlights()).toMatchObject([{ batteryLabel, secondBatteryLabel }])
  })
})

describe('starting totals', () => {
  async function importWithTotals(overrides, getChoices = () => ({})) {
    const aircraft = buildAircraft({
      name: 'Cub',
      startingFlightCount: 10,
      startingDurationSec: 1000,
      ...overrides,
    })
    const { importTexts, repository } = await startImport({ aircraft: [aircraft] })
    await importTexts([buildSheet(ROW, ROW)], getChoices(aircraft))
    const stored = await repository.aircraft.findById(aircraft.id)
    return [stored.startingFlightCount, stored.startingDurationSec]
  }

  it('are reduced by the flights from before the aircraft was added', async () => {
    expect(await importWithTotals()).toEqual([8, 400])
  })

  it('never fall below zero', async () => {
    expect(await importWithTotals({ startingFlightCount: 1, startingDurationSec: 5 })).toEqual([
      0, 0,
    ])
  })

  it('stay if the pilot declines', async () => {
    expect(await importWithTotals({}, ({ id }) => ({ reductions: { [id]: false } }))).toEqual([
      10, 1000,
    ])
  })

  it('stay by default if the flights are from after the aircraft was added', async () => {
    expect(await importWithTotals({ createdAt: '2027-01-01T10:00:00+01:00' })).toEqual([10, 1000])
  })
})

describe('importFlights', () => {
  const listArchivedNames = ({ newAircraft }) =>
    newAircraft.filter(({ archived }) => archived).map(({ name }) => name)

  it('archives the least recently flown aircraft beyond the free limit', async () => {
    const { importTexts } = await startImport({ aircraft: [buildAircraft()] })

    expect(listArchivedNames(await importTexts([FOUR_AIRCRAFT_SHEET]))).toEqual(['B', 'A'])
  })

  it('applies the free limit if Premium ended after the review', async () => {
    const { planTexts, runUseCase, store } = await startImport({ isPremium: true })
    const plan = await planTexts([FOUR_AIRCRAFT_SHEET])
    store.dispatch(entitlementReceived('notOwned'))

    const result = await runUseCase(importFlights, { plan })

    expect([plan, result].map(listArchivedNames)).toEqual([[], ['A']])
  })

  it('archives a new battery beyond the free limit', async () => {
    const batteries = Array.from({ length: 6 }, () => buildBattery())
    const { importTexts } = await startImport({ batteries })

    const result = await importTexts([buildSheet(ROW)], {
      batteryDrafts: { '1:3s': BATTERY_DRAFT },
    })

    expect(result.newBatteries).toMatchObject([{ label: '3S', archived: true }])
  })

  it('saves no flight of a file with an open question, even if it is checked', async () => {
    const { importTexts, listFlights } = await startImport()

    await importTexts([buildSheet('03/04/2027,Cub,300,,')], { checkedByKey: { '0:2': true } })

    expect(await listFlights()).toEqual([])
  })

  it('changes nothing if a flight cannot be inserted', async () => {
    const app = await startImport()
    const plan = await app.planTexts([buildSheet(ROW)])
    await app.runUseCase(importFlights, { plan })
    const expectedLogbook = await readLogbook(app)

    await expect(app.runUseCase(importFlights, { plan })).rejects.toMatchObject({
      message: expect.stringContaining('UNIQUE'),
    })

    expect(await readLogbook(app)).toEqual(expectedLogbook)
  })

  it('reports its progress in steps', async () => {
    const { planTexts, runUseCase } = await startImport()
    const plan = await planTexts([buildSheet(...Array(1000).fill(ROW))])
    const onProgress = jest.fn()

    await runUseCase(importFlights, { plan, onProgress })

    const fractions = onProgress.mock.calls.flat()
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b))
    expect(fractions[0]).toBeLessThan(0.5)
    expect(fractions.at(-1)).toBe(1)
  })
})

describe('undoImport', () => {
  it('restores the flights, the fleet and the starting totals', async () => {
    const app = await startImport({
      aircraft: [buildAircraft({ name: 'Cub', startingFlightCount: 1, startingDurationSec: 100 })],
      flights: [buildFlight()],
    })
    const expectedLogbook = await readLogbook(app)
    const result = await app.importTexts([buildSheet(ROW, ROW), FOUR_AIRCRAFT_SHEET], {
      batteryDrafts: { '1:3s': BATTERY_DRAFT },
    })
    expect(await app.listFlights()).toHaveLength(7)

    await app.runUseCase(undoImport, { result })

    expect(await readLogbook(app)).toEqual(expectedLogbook)
  })
})
