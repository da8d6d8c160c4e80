import mapValues from 'lodash/mapValues'

import { createDamageError } from './errors'

// Record type, then field, then the record type that the field references.
const FOREIGN_KEYS = {
  flights: { aircraftId: 'aircraft', batteryId: 'batteries', secondBatteryId: 'batteries' },
  tasks: { aircraftId: 'aircraft' },
  repairs: { aircraftId: 'aircraft', taskId: 'tasks' },
}

function toUniqueSet(values, valueName) {
  const uniqueValues = new Set()
  for (const value of values) {
    if (uniqueValues.has(value)) throw createDamageError(`${valueName} ${value} is not unique`)
    uniqueValues.add(value)
  }
  return uniqueValues
}

function assertMembers(values, valueName, targets, targetName) {
  const missing = values.find((value) => value !== null && !targets.has(value))
  if (missing) throw createDamageError(`${valueName} ${missing} is not in ${targetName}`)
}

/**
 * Checks that ids are unique, references resolve, and each photo has one owner and its own file.
 *
 * @param {import('../../repository/queries/logbook').Logbook} logbook
 * @param {string[]} photoFilePaths
 */
export function assertReferences(logbook, photoFilePaths) {
  const listValues = (type, field) => logbook[type].map((record) => record[field])
  const ids = mapValues(logbook, (_, type) => toUniqueSet(listValues(type, 'id'), `${type}.id`))

  for (const [type, targetTypes] of Object.entries(FOREIGN_KEYS)) {
    for (const [field, targetType] of Object.entries(targetTypes)) {
      assertMembers(listValues(type, field), `${type}.${field}`, ids[targetType], targetType)
    }
  }

  const ownedIds = [...logbook.aircraft, ...logbook.flights].flatMap((owner) => owner.photoIds)
  const uniqueOwnedIds = toUniqueSet(ownedIds, 'photoIds')
  assertMembers(ownedIds, 'photoIds', ids.photos, 'photos')
  assertMembers(listValues('photos', 'id'), 'photos.id', uniqueOwnedIds, 'photoIds')

  const photoPaths = toUniqueSet(listValues('photos', 'path'), 'photos.path')
  assertMembers([...photoPaths], 'photos.path', new Set(photoFilePaths), 'the archive')
}
