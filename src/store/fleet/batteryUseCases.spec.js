import times from 'lodash/times'

import { buildBattery, buildFlight, NOW } from '../../../test/builders'
import { startDevice } from '../../../test/startDevice'
import { createId } from '../../utils/createId'
import { saveFlight } from '../flights/flightWrites'

import { addBatteryCopies, getBattery } from './batteryUseCases'

const battery = buildBattery({ cycleOffset: 5, notes: 'Puffed', purchaseDate: '2027-03-01' })

describe('getBattery', () => {
  const otherBattery = buildBattery({ label: '4S #2' })
  const batteries = [battery, otherBattery]

  it('adds flights as first and as second battery to the offset', async () => {
    const flights = [
      buildFlight({ batteryId: battery.id, durationSec: 100 }),
      buildFlight({
        batteryId: otherBattery.id,
        secondBatteryId: battery.id,
        durationSec: 200,
        startedAt: NOW,
      }),
      buildFlight({ batteryId: otherBattery.id }),
    ]
    const { runUseCase } = await startDevice({ batteries, flights })

    expect(await runUseCase(getBattery, battery.id)).toMatchObject({
      cycleCount: 7,
      flightCount: 2,
      totalDurationSec: 300,
      lastFlownAtMs: Date.parse(NOW),
    })
  })

  it('moves the cycle when a flight gets another battery', async () => {
    const flight = buildFlight({ batteryId: battery.id })
    const { runUseCase } = await startDevice({ batteries, flights: [flight] })

    await runUseCase(saveFlight, { id: flight.id, batteryId: otherBattery.id })

    expect(await runUseCase(getBattery, battery.id)).toMatchObject({ cycleCount: 5 })
    expect(await runUseCase(getBattery, otherBattery.id)).toMatchObject({ cycleCount: 1 })
  })
})

describe('addBatteryCopies', () => {
  const buildRequest = (copyCount) => ({
    id: battery.id,
    copyIds: times(copyCount, () => createId()),
  })

  it('creates active packs with the same specifications, and no cycles or notes', async () => {
    const { repository, runUseCase } = await startDevice({
      batteries: [{ ...battery, archived: true }],
    })
    const request = buildRequest(1)
    const [id] = request.copyIds

    await runUseCase(addBatteryCopies, request)

    expect(await repository.batteries.findById(id)).toEqual({
      ...battery,
      id,
      label: '4S #2',
      cycleOffset: 0,
      notes: '',
    })
  })

  it('adds the copies of a repeated request once', async () => {
    const { repository, runUseCase } = await startDevice({ batteries: [battery] })
    const request = buildRequest(5)

    await Promise.all(times(2, () => runUseCase(addBatteryCopies, request)))

    expect(await repository.batteries.listAll()).toHaveLength(6)
  })

  it('adds none if they exceed the free limit', async () => {
    const { repository, runUseCase } = await startDevice({ batteries: [battery] })

    await expect(runUseCase(addBatteryCopies, buildRequest(6))).rejects.toMatchObject({
      code: 'premiumRequired',
    })
    expect(await repository.batteries.listAll()).toHaveLength(1)
  })
})
