import { getLocalDate } from '../domain/time'
import { foldText } from '../utils/text'

import { defineTable } from './defineTable'

export const aircraftTable = defineTable({
  name: 'aircraft',
  fields: [
    'id',
    'name',
    'type',
    'notes',
    'createdAt',
    'targetDurationSec',
    'startingFlightCount',
    'startingDurationSec',
  ],
  booleanFields: ['archived'],
  derivedColumns: { search_text: (aircraft) => foldText(aircraft.name) },
})

export const batteryTable = defineTable({
  name: 'batteries',
  fields: [
    'id',
    'label',
    'cells',
    'capacityMah',
    'chemistry',
    'purchaseDate',
    'cycleOffset',
    'notes',
  ],
  booleanFields: ['archived'],
})

export const flightTable = defineTable({
  name: 'flights',
  fields: [
    'id',
    'aircraftId',
    'batteryId',
    'secondBatteryId',
    'startedAt',
    'durationSec',
    'site',
    'conditions',
    'notes',
    'createdAt',
    'updatedAt',
  ],
  derivedColumns: {
    started_at_ms: (flight) => Date.parse(flight.startedAt),
    local_date: (flight) => getLocalDate(flight.startedAt),
    search_text: (flight) => foldText(`${flight.site}\n${flight.conditions}\n${flight.notes}`),
  },
})

export const taskTable = defineTable({
  name: 'tasks',
  fields: [
    'id',
    'aircraftId',
    'title',
    'trigger',
    'dueDate',
    'dueFlightCount',
    'recurEveryDays',
    'recurEveryFlights',
    'status',
    'startDate',
    'startFlightCount',
  ],
  booleanFields: ['remind'],
})

export const repairTable = defineTable({
  name: 'repairs',
  fields: ['id', 'aircraftId', 'taskId', 'title', 'date', 'notes', 'costCents'],
})

export const photoTable = defineTable({
  name: 'photos',
  fields: ['id', 'path', 'width', 'height'],
  derivedColumns: {
    flight_id: (photo) => photo.flightId ?? null,
    aircraft_id: (photo) => photo.aircraftId ?? null,
    sort_index: (photo) => photo.sortIndex,
  },
})

export const timerTable = defineTable({
  name: 'timer',
  fields: [
    'startedAt',
    'accumulatedSec',
    'remainderMs',
    'firstStartedAt',
    'aircraftId',
    'batteryId',
    'secondBatteryId',
  ],
  booleanFields: ['running', 'stopped'],
  derivedColumns: { id: () => 1 },
})
