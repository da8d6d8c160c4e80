import chunk from 'lodash/chunk'
import mapValues from 'lodash/mapValues'
import sumBy from 'lodash/sumBy'
import * as v from 'valibot'

import {
  aircraftSchema,
  batterySchema,
  flightSchema,
  photoSchema,
  repairSchema,
  taskSchema,
} from '../../domain/schemas'
import { yieldToEventLoop } from '../../utils/async'

import { DATA_FILE_NAME } from './archive'
import { parseJson, parseValue } from './json'
import { assertWithinLimit } from './limits'
import { assertReferences } from './references'

/**
 * @typedef {object} BackupData
 * @property {import('../../repository/queries/logbook').Logbook} logbook
 * @property {string | null} currencyCode
 */

const RECORDS_PER_CHUNK = 500
const RECORD_SCHEMAS = {
  aircraft: aircraftSchema,
  batteries: batterySchema,
  flights: flightSchema,
  tasks: taskSchema,
  repairs: repairSchema,
  photos: photoSchema,
}

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS)

const dataSchema = v.object({
  currencyCode: v.nullish(v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)), null),
  ...mapValues(RECORD_SCHEMAS, () => v.custom(Array.isArray)),
})

/** Returns `finishChunk(recordCount)`, which reports the progress and lets the screen render it. */
function createChunkReporter(logbook, onProgress) {
  const totalCount = sumBy(RECORD_TYPES, (type) => logbook[type].length)
  let finishedCount = 0
  return function finishChunk(recordCount) {
    finishedCount += recordCount
    onProgress?.(finishedCount / totalCount)
    return yieldToEventLoop()
  }
}

/**
 * Passes the text of data.json to `appendText` in chunks, with one record per line.
 *
 * @param {BackupData} data
 * @param {(text: string) => Promise<void>} appendText
 */
export async function serializeData({ logbook, currencyCode }, appendText, onProgress) {
  assertWithinLimit('flightCount', logbook.flights.length)
  const finishChunk = createChunkReporter(logbook, onProgress)

  await appendText(`{"currencyCode":${JSON.stringify(currencyCode)}`)
  for (const type of RECORD_TYPES) {
    await appendText(`,\n"${type}":[`)
    for (const [chunkIndex, records] of chunk(logbook[type], RECORDS_PER_CHUNK).entries()) {
      const text = records.map((record) => `\n${JSON.stringify(record)}`).join(',')
      await appendText(chunkIndex === 0 ? text : `,${text}`)
      await finishChunk(records.length)
    }
    await appendText('\n]')
  }
  await appendText('}\n')
}

/**
 * Parses data.json and validates every record and reference.
 *
 * @param {Uint8Array} bytes
 * @param {string[]} photoFilePaths The photo files that the archive holds.
 * @returns {Promise<BackupData>}
 */
export async function parseData(bytes, photoFilePaths, onProgress) {
  const json = parseJson(bytes, DATA_FILE_NAME)
  const { currencyCode, ...logbook } = parseValue(dataSchema, json, DATA_FILE_NAME)
  assertWithinLimit('flightCount', logbook.flights.length)
  const finishChunk = createChunkReporter(logbook, onProgress)

  for (const [type, schema] of Object.entries(RECORD_SCHEMAS)) {
    const records = logbook[type]
    for (let startIndex = 0; startIndex < records.length; startIndex += RECORDS_PER_CHUNK) {
      const endIndex = Math.min(startIndex + RECORDS_PER_CHUNK, records.length)
      // Replaced in place, so that the heap holds one copy of the records.
      for (let index = startIndex; index < endIndex; index += 1) {
        records[index] = parseValue(schema, records[index], `${type}[${index}]`)
      }
      await finishChunk(endIndex - startIndex)
    }
  }
  assertReferences(logbook, photoFilePaths)
  return { logbook, currencyCode }
}
