import { getToday } from '../../domain/time'
import { formatCsvHeader, formatCsvRows } from '../../formats/csv'
import { yieldToEventLoop } from '../../utils/async'

import { createOutputFile } from './createOutputFile'

const FLIGHTS_PER_PAGE = 500

/**
 * Writes the flights to a CSV file, holding one page of them in memory at a time.
 *
 * @param {object} [request]
 * @param {import('../../repository/flightFilter').FlightFilter} [request.filter]
 * @param {'newest' | 'oldest' | 'longest' | 'shortest'} [request.sortOrder]
 * @param {',' | ';'} [request.separator]
 * @param {(fraction: number) => void} [request.onProgress]
 * @returns {Promise<import('../../ServicesContext').OutputFile>}
 */
export async function exportCsv({ repository, services: { files } }, request = {}) {
  const { filter = {}, sortOrder, separator, onProgress } = request
  const { flightCount } = await repository.flights.getTotals(filter)
  const fileName = `wingtally-flights-${getToday()}.csv`
  const pageRequest = { filter, sortOrder, limit: FLIGHTS_PER_PAGE }

  return createOutputFile(files, { fileName, mimeType: 'text/csv' }, async (path) => {
    await files.writeText(path, formatCsvHeader(separator))
    let writtenCount = 0
    let flights = await repository.flights.listPage(pageRequest)
    while (flights.length > 0) {
      await files.appendText(path, formatCsvRows(flights, separator))
      writtenCount += flights.length
      onProgress?.(writtenCount / flightCount)
      await yieldToEventLoop()
      flights = await repository.flights.listPage({ ...pageRequest, after: flights.at(-1) })
    }
  })
}
