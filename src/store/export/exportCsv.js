import { getToday } from '../../domain/time'
import { formatCsvHeader, formatCsvRows } from '../../formats/csv'
import { createProgressReporter, processInChunks } from '../../utils/progress'

import { createOutputFile } from './createOutputFile'

/**
 * Writes the flights to a CSV file, holding one chunk of them in memory at a time.
 *
 * @param {object} [request]
 * @param {import('../../repository/flightFilter').FlightFilter} [request.filter]
 * @param {'newest' | 'oldest' | 'longest' | 'shortest'} [request.sortOrder]
 * @param {',' | ';'} [request.separator]
 * @param {(fraction: number) => void} [request.onProgress]
 * @returns {Promise<import('../../ServicesContext').OutputFile>}
 */
export async function exportCsv({ repository, services: { files } }, request = {}) {
  const { filter = {}, sortOrder = 'newest', separator, onProgress } = request
  const rowIds = await repository.flights.listRowIds(filter, sortOrder)
  const fileName = `wingtally-flights-${getToday()}.csv`

  return createOutputFile(files, { fileName, mimeType: 'text/csv' }, async (path) => {
    await files.writeText(path, formatCsvHeader(separator))
    await processInChunks(rowIds, createProgressReporter(onProgress), async (chunk) => {
      const flights = await repository.flights.listByRowIds(chunk, sortOrder)
      await files.appendText(path, formatCsvRows(flights, separator))
    })
  })
}
