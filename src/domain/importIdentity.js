import groupBy from 'lodash/groupBy'
import partition from 'lodash/partition'

/** How an imported flight is recognized in the logbook and in other files. */

const CONTENT_FIELDS = ['startedAt', 'durationSec', 'site', 'conditions', 'notes']
const CLOCK_TEXT_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length

/** Aircraft names and battery labels match ignoring case. iOS decomposes accents in file names. */
export function getNameKey(name) {
  return name.normalize('NFC').toLowerCase()
}

/** Compares every field that does not depend on the pilot's aircraft and battery mapping. */
export function hasSameContent(firstFlight, secondFlight) {
  return CONTENT_FIELDS.every((field) => firstFlight[field] === secondFlight[field])
}

/**
 * Returns `getContentKey(flight)`, which is equal for two flights if `hasSameContent` is true and
 * one of them is in `flights`. Texts are replaced by numbers, so that no key copies long notes.
 */
export function createContentKeyReader(flights) {
  const numberByText = new Map()
  const listTexts = ({ site, conditions, notes }) => [site, conditions, notes]
  for (const text of flights.flatMap(listTexts)) {
    if (!numberByText.has(text)) numberByText.set(text, numberByText.size)
  }
  return function getContentKey(flight) {
    const textNumbers = listTexts(flight).map((text) => numberByText.get(text))
    return [flight.startedAt, flight.durationSec, ...textNumbers].join()
  }
}

/**
 * The hash input of a derived id: what the file says about a flight, independent of the device's
 * time zone. Stored ids depend on this format, so it must not change.
 */
export function serializeSourceRow(flight) {
  return JSON.stringify([
    flight.id,
    getNameKey(flight.aircraftName),
    flight.hasUtcOffset ? flight.startedAt : flight.startedAt.slice(0, CLOCK_TEXT_LENGTH),
    flight.durationSec,
    getNameKey(flight.batteryText),
    flight.site,
    flight.conditions,
    flight.notes,
  ])
}

/** A version 8 UUID. `occurrenceIndex` separates the identical rows of one file. */
export function formatDerivedId(digestHex, occurrenceIndex) {
  return [
    digestHex.slice(0, 8),
    digestHex.slice(8, 12),
    `8${digestHex.slice(12, 15)}`,
    `8${digestHex.slice(15, 18)}`,
    digestHex.slice(18, 24) + occurrenceIndex.toString(16).padStart(6, '0'),
  ].join('-')
}

/** Equal for two flights that are saved with the same values. */
export function getExactKey(contentKey, { aircraftId, batteryId, secondBatteryId }) {
  return [contentKey, aircraftId, batteryId, secondBatteryId].join('\n')
}

export function isDuplicateById({ status }) {
  return status === 'stored' || status === 'repeated'
}

/**
 * The further duplicates among `entries`, which share one exact key. They count as a multiset: the
 * nth identical row of a file is a duplicate only if the logbook and the earlier files give n.
 *
 * @param {number} storedCount The stored flights with that key that no entry matches by id.
 */
export function listDuplicatesByContent(entries, storedCount) {
  let knownCount = storedCount + entries.filter(({ status }) => status === 'stored').length
  return Object.values(groupBy(entries, ({ flight }) => flight.fileIndex)).flatMap(
    (fileEntries) => {
      const [matchedEntries, candidates] = partition(fileEntries, isDuplicateById)
      const duplicates = candidates.slice(0, Math.max(0, knownCount - matchedEntries.length))
      knownCount += candidates.length - duplicates.length
      return duplicates
    },
  )
}
