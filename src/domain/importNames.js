import memoize from 'lodash/memoize'
import sortBy from 'lodash/sortBy'

import { getNameKey } from './importIdentity'

/**
 * An aircraft name or a battery label in the imported files.
 *
 * @typedef {object} ImportName
 * @property {string} key
 * @property {string} text The first spelling.
 * @property {?string} matchedId The record with that name, or else the one to which an earlier
 *   import assigned the name's flights.
 * @property {?string} [type] The aircraft type, if a file states it.
 */

/** The records named `text`, with the exact spelling first and active ones before archived ones. */
function listNamedRecords(records, nameField, text) {
  const key = getNameKey(text)
  return sortBy(
    records.filter((record) => getNameKey(record[nameField]) === key),
    [(record) => record[nameField] !== text, 'archived'],
  )
}

/** Sets `aircraftKey` on each entry. @returns {ImportName[]} */
export function collectAircraftNames(entries, aircraft) {
  const names = new Map()
  function registerName({ aircraftName: text, aircraftType: type }) {
    // An airplane and a glider with one name are two aircraft.
    const firstType = names.get(getNameKey(text))?.type
    const isOtherType = Boolean(type && firstType) && type !== firstType
    const key = isOtherType ? `${getNameKey(text)}\n${type}` : getNameKey(text)
    const records = listNamedRecords(aircraft, 'name', text)
    const match =
      records.find((record) => record.type === type) ?? (isOtherType ? null : records[0])
    if (!names.has(key)) names.set(key, { key, text, matchedId: match?.id ?? null, type })
    return names.get(key)
  }
  const getName = memoize(registerName, (flight) => `${flight.aircraftType}:${flight.aircraftName}`)
  for (const entry of entries) {
    const name = getName(entry.flight)
    name.type ??= entry.flight.aircraftType
    name.matchedId ??= entry.storedAircraftId
    entry.aircraftKey = name.key
  }
  return [...names.values()]
}

/** Sets `batteryKeys` on each entry. @returns {ImportName[]} */
export function collectBatteryLabels(entries, batteries) {
  const names = new Map()

  function registerLabel(text, index, labels) {
    // One flight cannot use a battery twice, so "4S + 4S" means two batteries with one label.
    const isRepeat = index === 1 && getNameKey(text) === getNameKey(labels[0])
    const key = `${isRepeat ? 2 : 1}:${getNameKey(text)}`
    const firstId = isRepeat ? names.get(`1:${getNameKey(text)}`).matchedId : null
    const match = listNamedRecords(batteries, 'label', text).find(({ id }) => id !== firstId)
    if (!names.has(key)) names.set(key, { key, text, matchedId: match?.id ?? null })
    return key
  }

  const getKeys = memoize((batteryText, batteryLabels) => {
    const isSingleLabel = listNamedRecords(batteries, 'label', batteryText).length > 0
    return (isSingleLabel ? [batteryText] : batteryLabels.filter(Boolean)).map(registerLabel)
  })

  for (const entry of entries) {
    const keys = getKeys(entry.flight.batteryText, entry.flight.batteryLabels)
    if (keys.length === 1) names.get(keys[0]).matchedId ??= entry.storedBatteryId
    entry.batteryKeys = keys
  }
  return [...names.values()]
}

/** The `cells` and `capacityMah` that a label such as "4S 2200 #3" states. */
export function parseBatteryLabel(label) {
  const cells = /\b(\d{1,2}) ?s(?![a-z])/i.exec(label)?.[1]
  const capacityMatch = /\b(\d{2,5}) ?mah\b/i.exec(label) ?? /\ds[ -]?(\d{2,4}0)\b/i.exec(label)
  return {
    ...(cells && { cells: Number(cells) }),
    ...(capacityMatch && { capacityMah: Number(capacityMatch[1]) }),
  }
}
