import * as v from 'valibot'

import {
  aircraftSchema,
  batterySchema,
  flightSchema,
  photoSchema,
  repairSchema,
  taskSchema,
} from '../src/domain/schemas'
import { getLocalDate, HOUR_MS, toTimestamp } from '../src/domain/time'
import { createId } from '../src/utils/createId'

/** The time at which `renderApp` starts its clock: a Saturday in Europe/Berlin. */
export const NOW = '2027-06-12T15:00:00+02:00'
export const TODAY = getLocalDate(NOW)

export function subtractHours(timestamp, hourCount) {
  return toTimestamp(Date.parse(timestamp) - hourCount * HOUR_MS)
}

function createBuilder(schema, getDefaults) {
  return (overrides) => v.parse(schema, { id: createId(), ...getDefaults(), ...overrides })
}

export const buildAircraft = createBuilder(aircraftSchema, () => ({
  name: 'Extra 330',
  type: 'airplane',
  createdAt: NOW,
}))

/** The aircraft of every flight, task and repair that names no other. Seeding adds it if needed. */
export const DEFAULT_AIRCRAFT = buildAircraft()

export const buildBattery = createBuilder(batterySchema, () => ({
  label: '4S #1',
  cells: 4,
  capacityMah: 2200,
  chemistry: 'LiPo',
}))

export const buildFlight = createBuilder(flightSchema, () => ({
  aircraftId: DEFAULT_AIRCRAFT.id,
  startedAt: '2027-06-05T10:00:00+02:00',
  durationSec: 372,
  createdAt: NOW,
  updatedAt: NOW,
}))

/** Flights one hour apart, newest first, the newest one week before `NOW`. */
export function buildFlights(flightCount, overrides) {
  return Array.from({ length: flightCount }, (_, index) =>
    buildFlight({ startedAt: subtractHours(NOW, 7 * 24 + index), ...overrides }),
  )
}

export const buildTask = createBuilder(taskSchema, () => ({
  aircraftId: DEFAULT_AIRCRAFT.id,
  title: 'Check control linkages',
  trigger: 'date',
  dueDate: TODAY,
  status: 'open',
}))

export const buildRepair = createBuilder(repairSchema, () => ({
  aircraftId: DEFAULT_AIRCRAFT.id,
  title: 'New propeller',
  date: TODAY,
}))

export const buildPhoto = createBuilder(photoSchema, () => ({
  path: `photos/${createId()}.jpg`,
  width: 2048,
  height: 1536,
}))

/** Completes partial records to a `Logbook`. */
export function buildLogbook({
  aircraft = [],
  batteries = [],
  flights = [],
  tasks = [],
  repairs = [],
  photos = [],
} = {}) {
  const needsDefaultAircraft =
    [...flights, ...tasks, ...repairs].some(
      (record) => record.aircraftId === DEFAULT_AIRCRAFT.id,
    ) && !aircraft.some((record) => record.id === DEFAULT_AIRCRAFT.id)
  const allAircraft = needsDefaultAircraft ? [DEFAULT_AIRCRAFT, ...aircraft] : aircraft
  return { aircraft: allAircraft, batteries, flights, tasks, repairs, photos }
}
