import orderBy from 'lodash/orderBy'
import partition from 'lodash/partition'
import sumBy from 'lodash/sumBy'

import { hasStartingTotals } from './fleet'
import { getExactKey, isDuplicateById, listDuplicatesByContent } from './importIdentity'

/**
 * A parsed flight that has no open question.
 *
 * @typedef {object} ImportEntry
 * @property {string} key File and line. It is stable when the files are parsed again.
 * @property {object} flight An `ImportedFlight`.
 * @property {string} id The id with which the flight is saved.
 * @property {'new' | 'changed' | 'stored' | 'repeated'} status By id, the flight is in the logbook
 *   (`stored`), in an earlier file (`repeated`), or in either with other values (`changed`).
 * @property {?string} storedAircraftId Of the stored flight.
 * @property {?string} storedBatteryId Of the stored flight.
 * @property {?string} contentKey Null unless the logbook or another file has the same content.
 * @property {string} aircraftKey
 * @property {string[]} batteryKeys
 */

/** The pilot's decisions. The maps are keyed by the key of an `ImportName`, unless stated. */
export const DEFAULT_IMPORT_CHOICES = {
  // A record id or a draft id. Null links no battery.
  aircraftIds: new Map(),
  batteryIds: new Map(),
  aircraftTypes: new Map(),
  // The output of the battery form.
  batteryDrafts: new Map(),
  // Booleans by entry key.
  checkedByKey: new Map(),
  // Booleans by aircraft id.
  reductions: new Map(),
}

/** Stands for a new aircraft or battery until it is saved. */
export function getDraftId(nameKey) {
  return `draft:${nameKey}`
}

/** Why the entry is not checked by default, or null. */
export function getUncheckedReason({ flight, status }) {
  return status === 'changed' ? 'changedFlight' : flight.uncheckedReason
}

export function isEntryChecked(entry, choices) {
  return choices.checkedByKey.get(entry.key) ?? getUncheckedReason(entry) === null
}

/** The aircraft and the distinct batteries with which an entry is saved. */
export function getEntryRecords({ aircraftByKey, batteryByKey }, { aircraftKey, batteryKeys }) {
  const batteries = batteryKeys.map((key) => batteryByKey.get(key)).filter(Boolean)
  return {
    aircraft: aircraftByKey.get(aircraftKey),
    batteries: batteries[0] === batteries[1] ? batteries.slice(0, 1) : batteries,
  }
}

/** Archives the drafts beyond the first `slotCount`. */
export function archiveBeyondLimit(drafts, slotCount) {
  return drafts.map((draft, index) => ({ ...draft, archived: index >= slotCount }))
}

/** What an import would write, given the result of `createImportReview` and the pilot's choices. */
export function planImport(review, choices = DEFAULT_IMPORT_CHOICES) {
  const mapping = resolveMapping(review, choices)
  const { entries, duplicates } = separateDuplicates(review, mapping)
  const checkedEntries = entries.filter((entry) => isEntryChecked(entry, choices))

  const flightsByAircraft = new Map()
  const flightsByBattery = new Map()
  for (const entry of checkedEntries) {
    const { aircraft, batteries } = getEntryRecords(mapping, entry)
    appendToGroup(flightsByAircraft, aircraft, entry.flight)
    for (const battery of batteries) appendToGroup(flightsByBattery, battery, entry.flight)
  }

  return {
    mapping,
    entries,
    duplicates,
    checkedEntries,
    totalDurationSec: sumBy(checkedEntries, ({ flight }) => flight.durationSec),
    aircraftNames: countFlights(review.aircraftNames, entries, (entry) => [entry.aircraftKey]),
    batteryLabels: countFlights(review.batteryLabels, entries, (entry) => entry.batteryKeys),
    newAircraft: archiveBeyondLimit(listDrafts(flightsByAircraft), review.slotCounts.aircraft),
    newBatteries: archiveBeyondLimit(listDrafts(flightsByBattery), review.slotCounts.batteries),
    reductions: [...flightsByAircraft]
      .filter(([aircraft]) => hasStartingTotals(aircraft))
      .map(([aircraft, flights]) => planReduction(aircraft, flights, choices)),
  }
}

function appendToGroup(groups, key, value) {
  if (groups.has(key)) groups.get(key).push(value)
  else groups.set(key, [value])
}

function resolveMapping(review, choices) {
  const aircraftDrafts = review.aircraftNames.map(({ key, text, type }) => ({
    id: getDraftId(key),
    isDraft: true,
    name: text,
    type: choices.aircraftTypes.get(key) ?? type ?? 'airplane',
  }))
  const batteryDrafts = [...choices.batteryDrafts].map(([key, values]) => ({
    ...values,
    id: getDraftId(key),
    isDraft: true,
  }))
  const aircraft = [...review.aircraft, ...aircraftDrafts]
  const batteries = [...review.batteries, ...batteryDrafts]
  return {
    aircraftByKey: mapNames(review.aircraftNames, aircraft, choices.aircraftIds),
    batteryByKey: mapNames(review.batteryLabels, batteries, choices.batteryIds),
  }
}

/** A chosen draft can be gone after a column change. Its name then gets the default again. */
function mapNames(names, records, chosenIds) {
  const recordsById = new Map(records.map((record) => [record.id, record]))
  function findRecord({ key, matchedId }) {
    if (chosenIds.get(key) === null) return null
    const ids = [chosenIds.get(key), matchedId, getDraftId(key)]
    return ids.map((id) => recordsById.get(id)).find(Boolean) ?? null
  }
  return new Map(names.map((name) => [name.key, findRecord(name)]))
}

function separateDuplicates(review, mapping) {
  const entriesByExactKey = new Map()
  for (const entry of review.entries.filter(({ contentKey }) => contentKey !== null)) {
    const { aircraft, batteries } = getEntryRecords(mapping, entry)
    const [batteryId, secondBatteryId] = batteries.map(({ id }) => id)
    const ids = { aircraftId: aircraft.id, batteryId, secondBatteryId }
    appendToGroup(entriesByExactKey, getExactKey(entry.contentKey, ids), entry)
  }
  const duplicatesByContent = new Set(
    [...entriesByExactKey].flatMap(([exactKey, group]) =>
      listDuplicatesByContent(group, review.storedCounts.get(exactKey) ?? 0),
    ),
  )
  const isDuplicate = (entry) => isDuplicateById(entry) || duplicatesByContent.has(entry)
  const [duplicates, entries] = partition(review.entries, isDuplicate)
  return { entries, duplicates }
}

/** The names that `entries` use, each with its `flightCount`. */
function countFlights(names, entries, getKeys) {
  const counts = new Map()
  for (const entry of entries) {
    for (const key of getKeys(entry)) counts.set(key, (counts.get(key) ?? 0) + 1)
  }
  return names
    .filter(({ key }) => counts.has(key))
    .map((name) => ({ ...name, flightCount: counts.get(name.key) }))
}

/** Most recently flown first, so that the free limit archives the retired ones. */
function listDrafts(flightsByRecord) {
  const getLastStart = ([, flights]) =>
    flights.reduce((last, { startedAt }) => (startedAt > last ? startedAt : last), '')
  const groups = [...flightsByRecord].filter(([record]) => record.isDraft)
  return orderBy(groups, getLastStart, 'desc').map(([draft]) => draft)
}

/**
 * Starting totals normally cover the flights from before the aircraft was added, so those are
 * subtracted by default. If there are none, subtracting all flights is offered but not preselected.
 */
function planReduction(aircraft, flights, choices) {
  const createdAtMs = Date.parse(aircraft.createdAt)
  const earlierFlights = flights.filter(({ startedAt }) => Date.parse(startedAt) < createdAtMs)
  const countedFlights = earlierFlights.length > 0 ? earlierFlights : flights
  const durationSec = sumBy(countedFlights, 'durationSec')
  return {
    aircraft,
    isEnabled: choices.reductions.get(aircraft.id) ?? earlierFlights.length > 0,
    totals: {
      startingFlightCount: Math.max(0, aircraft.startingFlightCount - countedFlights.length),
      startingDurationSec: Math.max(0, aircraft.startingDurationSec - durationSec),
    },
  }
}
