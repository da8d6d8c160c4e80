import * as v from 'valibot'

import { parseDurationEntry } from './duration'
import {
  aircraftSchema,
  batterySchema,
  flightSchema,
  MAX_FLIGHT_COUNT,
  MAX_STARTING_HOURS,
} from './schemas'
import {
  createInputSchema,
  createIntegerSchema,
  encodeIssue,
  parseIntegerEntry,
} from './validation'

/** Each schema converts a form's text to a record's values, and reuses the record's own rules. */

const photosSchema = v.array(v.unknown())
const createCountInputSchema = (max) =>
  createInputSchema(parseIntegerEntry, v.nullish(createIntegerSchema(0, max), 0))

const flight = flightSchema.entries
export const flightFormSchema = v.object({
  aircraftId: flight.aircraftId,
  durationSec: createInputSchema(parseDurationEntry, flight.durationSec),
  batteryId: flight.batteryId,
  secondBatteryId: flight.secondBatteryId,
  startedAt: flight.startedAt,
  site: flight.site,
  conditions: flight.conditions,
  notes: flight.notes,
  photos: photosSchema,
})

const aircraft = aircraftSchema.entries
export const targetFormSchema = v.object({
  targetDurationSec: createInputSchema(parseDurationEntry, aircraft.targetDurationSec),
})

export const aircraftFormSchema = v.pipe(
  v.object({
    ...targetFormSchema.entries,
    name: aircraft.name,
    type: aircraft.type,
    notes: aircraft.notes,
    photos: photosSchema,
    startingFlightCount: createCountInputSchema(MAX_FLIGHT_COUNT),
    startingHours: createCountInputSchema(MAX_STARTING_HOURS),
    startingMinutes: createCountInputSchema(59),
    startingDurationSec: aircraft.startingDurationSec,
  }),
  // An import can leave seconds, which have no input. They last until the time is edited.
  v.transform(({ startingHours, startingMinutes, ...values }) => {
    const minuteCount = startingHours * 60 + startingMinutes
    const isEdited = minuteCount !== Math.floor(values.startingDurationSec / 60)
    return isEdited ? { ...values, startingDurationSec: minuteCount * 60 } : values
  }),
)

/** The pilot types the total cycles. The output is the offset: the total minus the linked flights. */
export function createCycleFormSchema(linkedFlightCount) {
  return v.object({
    cycleOffset: v.pipe(
      createCountInputSchema(MAX_FLIGHT_COUNT),
      v.minValue(
        linkedFlightCount,
        encodeIssue('belowLinkedFlights', { count: linkedFlightCount }),
      ),
      v.transform((cycleCount) => cycleCount - linkedFlightCount),
    ),
  })
}

const battery = batterySchema.entries
export function createBatteryFormSchema(linkedFlightCount) {
  return v.object({
    ...createCycleFormSchema(linkedFlightCount).entries,
    label: battery.label,
    cells: createInputSchema(parseIntegerEntry, battery.cells),
    capacityMah: createInputSchema(parseIntegerEntry, battery.capacityMah),
    chemistry: battery.chemistry,
    purchaseDate: battery.purchaseDate,
    notes: battery.notes,
  })
}
