import Papa from 'papaparse'

import { buildFlights, NOW } from '../../../test/builders'
import { startDevice } from '../../../test/startDevice'
import { FLIGHT_SORT_ORDERS } from '../../domain/flights'

import { exportCsv } from './exportCsv'

async function exportFlightIds({ services, runUseCase }, request) {
  const { path } = await runUseCase(exportCsv, request)
  const text = await services.files.readText(path)
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data.map((row) => row.flight_id)
}

describe('exportCsv', () => {
  it.each(FLIGHT_SORT_ORDERS)(
    'writes tied flights once across chunks, sorted by %s',
    async (sortOrder) => {
      const flights = buildFlights(1001, { startedAt: NOW })

      const ids = await exportFlightIds(await startDevice({ flights }), { sortOrder })

      expect(ids.sort()).toEqual(flights.map((flight) => flight.id).sort())
    },
  )

  it('follows sortOrder', async () => {
    const flights = buildFlights(3)

    const ids = await exportFlightIds(await startDevice({ flights }), { sortOrder: 'oldest' })

    expect(ids).toEqual(flights.map((flight) => flight.id).reverse())
  })

  it('reports progress after each chunk', async () => {
    const onProgress = jest.fn()

    await exportFlightIds(await startDevice({ flights: buildFlights(1000) }), { onProgress })

    expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]])
  })

  it('leaves no partial file after a failed write', async () => {
    const { services, runUseCase } = await startDevice({ flights: buildFlights(1) })
    jest.spyOn(services.files, 'appendText').mockRejectedValue(new Error('ENOSPC'))

    await expect(runUseCase(exportCsv)).rejects.toThrow('ENOSPC')
    expect(services.files.listFilePaths(services.files.cacheDirectory)).toEqual([])
  })
})
