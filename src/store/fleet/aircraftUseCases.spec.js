import { buildAircraft, buildFlight } from '../../../test/builders'
import { startDevice } from '../../../test/startDevice'

import { getAircraft, saveAircraft } from './aircraftUseCases'

async function getTotals(overrides) {
  const aircraft = buildAircraft(overrides)
  const aircraftId = aircraft.id
  const flights = [
    buildFlight({ aircraftId, durationSec: 300, startedAt: '2027-05-01T10:00:00+02:00' }),
    buildFlight({ aircraftId, durationSec: 400, startedAt: '2027-06-01T23:30:00-07:00' }),
    buildFlight({ durationSec: 999 }),
  ]
  const { runUseCase } = await startDevice({ aircraft: [aircraft], flights })
  return runUseCase(getAircraft, aircraftId)
}

describe('getAircraft', () => {
  it('derives the totals and local dates from the aircraft’s own flights', async () => {
    expect(await getTotals()).toMatchObject({
      flightCount: 2,
      totalDurationSec: 700,
      firstFlownDate: '2027-05-01',
      lastFlownDate: '2027-06-01',
    })
  })

  it('adds the starting totals', async () => {
    expect(await getTotals({ startingFlightCount: 412, startingDurationSec: 3600 })).toMatchObject({
      flightCount: 414,
      totalDurationSec: 4300,
    })
  })

  it('resolves null for an unknown id', async () => {
    const { runUseCase } = await startDevice()

    expect(await runUseCase(getAircraft, buildAircraft().id)).toBeNull()
  })
})

describe('saveAircraft', () => {
  it('keeps the fields that an edit omits', async () => {
    const omitted = { archived: true, createdAt: '2020-01-01T10:00:00+01:00', notes: 'CG 95 mm' }
    const aircraft = buildAircraft(omitted)
    const { repository, runUseCase } = await startDevice({ aircraft: [aircraft] })

    await runUseCase(saveAircraft, { id: aircraft.id, name: 'Edge 540' })

    expect(await repository.aircraft.listAll()).toMatchObject([{ ...omitted, name: 'Edge 540' }])
  })
})
