import {
  createContentKeyReader,
  formatDerivedId,
  getExactKey,
  hasSameContent,
  serializeSourceRow,
} from '../../domain/importIdentity'
import { processInChunks, scaleProgress } from '../../utils/progress'
import { hashText } from '../hashText'

/**
 * Gives each flight its id, and finds the flights that the logbook or another file also has. It
 * reads only stored flights that share an id or a start time with an imported one.
 *
 * @returns {Promise<{ entries: object[], storedCounts: Map<string, number> }>}
 */
export async function matchFlights({ repository, services }, flights, reportProgress) {
  const entries = flights.map(createEntry)
  const matching = { repository, entriesById: new Map(), matchedStoredIds: new Set() }
  const getPhase = (index) => scaleProgress(reportProgress, index / 3, (index + 1) / 3)

  const entriesWithFileId = entries.filter(({ flight }) => flight.id)
  await assignFileIds(matching, entriesWithFileId, getPhase(0))
  const entriesWithoutId = entries.filter(({ id }) => !id)
  await assignDerivedIds(matching, services.hashing, entriesWithoutId, getPhase(1))
  return { entries, storedCounts: await assignContentKeys(matching, entries, getPhase(2)) }
}

/** @returns {import('../../domain/importPlan').ImportEntry} */
function createEntry(flight) {
  return {
    key: `${flight.fileIndex}:${flight.line}`,
    flight,
    id: null,
    status: 'new',
    storedAircraftId: null,
    storedBatteryId: null,
    contentKey: null,
    aircraftKey: null,
    batteryKeys: null,
  }
}

async function readStoredFlights({ repository }, ids) {
  const storedFlights = await repository.flights.listByIds(ids)
  return new Map(storedFlights.map((storedFlight) => [storedFlight.id, storedFlight]))
}

function claimId({ entriesById, matchedStoredIds }, entry, id, storedFlight) {
  if (entriesById.has(id)) {
    entry.status = 'repeated'
  } else if (storedFlight) {
    entry.status = 'stored'
    entry.storedAircraftId = storedFlight.aircraftId
    entry.storedBatteryId = storedFlight.batteryId
    matchedStoredIds.add(id)
  }
  entry.id = id
  entriesById.set(id, entry)
}

/** An entry keeps no id if its file repeats it, or if it belongs to a flight with other values. */
function assignFileIds(matching, entries, reportProgress) {
  return processInChunks(entries, reportProgress, async (chunk) => {
    const ids = chunk.map(({ flight }) => flight.id)
    const storedFlights = await readStoredFlights(matching, ids)
    for (const entry of chunk) {
      const { id, fileIndex } = entry.flight
      const earlierFlight = matching.entriesById.get(id)?.flight
      if (earlierFlight?.fileIndex === fileIndex) continue

      const knownFlight = earlierFlight ?? storedFlights.get(id)
      if (knownFlight && !hasSameContent(knownFlight, entry.flight)) entry.status = 'changed'
      else claimId(matching, entry, id, storedFlights.get(id))
    }
  })
}

/**
 * The id is a hash of the row, so a later import recognizes the flight whichever aircraft and
 * battery it was saved with, and also after it was edited.
 */
function assignDerivedIds(matching, hashing, entries, reportProgress) {
  const occurrenceCounts = new Map()
  function deriveId({ flight }) {
    const digestHex = hashText(hashing, serializeSourceRow(flight))
    const occurrenceKey = [flight.fileIndex, digestHex].join()
    const occurrenceIndex = occurrenceCounts.get(occurrenceKey) ?? 0
    occurrenceCounts.set(occurrenceKey, occurrenceIndex + 1)
    return formatDerivedId(digestHex, occurrenceIndex)
  }

  return processInChunks(entries, reportProgress, async (chunk) => {
    const ids = chunk.map(deriveId)
    const storedFlights = await readStoredFlights(matching, ids)
    ids.forEach((id, index) => claimId(matching, chunk[index], id, storedFlights.get(id)))
  })
}

/** Sets `contentKey` where a match is possible. Returns the stored flights per exact key. */
async function assignContentKeys({ repository, matchedStoredIds }, entries, reportProgress) {
  const getContentKey = createContentKeyReader(entries.map(({ flight }) => flight))
  const fileIndexByKey = new Map()
  const sharedKeys = new Set()
  const startTimes = new Set()
  await processInChunks(entries, scaleProgress(reportProgress, 0, 0.5), (chunk) => {
    for (const entry of chunk) {
      const { fileIndex, startedAt } = entry.flight
      const contentKey = getContentKey(entry.flight)
      if ((fileIndexByKey.get(contentKey) ?? fileIndex) !== fileIndex) sharedKeys.add(contentKey)
      fileIndexByKey.set(contentKey, fileIndex)
      if (!matchedStoredIds.has(entry.id)) startTimes.add(startedAt)
      entry.contentKey = contentKey
    }
  })

  const storedCounts = new Map()
  await processInChunks([...startTimes], scaleProgress(reportProgress, 0.5, 1), async (chunk) => {
    for (const storedFlight of await repository.flights.listByStartTimes(chunk)) {
      const contentKey = getContentKey(storedFlight)
      if (matchedStoredIds.has(storedFlight.id) || !fileIndexByKey.has(contentKey)) continue
      const exactKey = getExactKey(contentKey, storedFlight)
      storedCounts.set(exactKey, (storedCounts.get(exactKey) ?? 0) + 1)
      sharedKeys.add(contentKey)
    }
  })

  for (const entry of entries) {
    if (!sharedKeys.has(entry.contentKey)) entry.contentKey = null
  }
  return storedCounts
}
