import range from 'lodash/range'

import {
  addDays,
  getUtcMidnightMs,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toDeviceDate,
  toTimestamp,
} from '../../src/domain/time'

const SITES = [
  { name: 'North Field', weight: 6 },
  { name: 'Quarry', weight: 2 },
  { name: 'Lakeside', weight: 2 },
  { name: 'Windmill Ridge', weight: 1 },
]
const CONDITIONS = [
  'Calm',
  'Light crosswind',
  'Gusty',
  'Gusty, west',
  'Good thermals',
  'Overcast',
  '',
]

/** The probability of flying on a weekend day, from January to December. */
const WEEKEND_PROBABILITIES = [0.2, 0.2, 0.3, 0.45, 0.6, 0.7, 0.7, 0.65, 0.5, 0.35, 0.2, 0.15]
const WEEKDAY_FACTOR = 0.1
const WEEKEND_DAYS = [0, 6]
const NOTE_PROBABILITY = 0.16
const MAX_FLYING_DAY_MS = 10 * HOUR_MS

/** The flying days among the `dayCount` days before `today`, in ascending order. */
export function pickFlyingDates({ today, dayCount, random }) {
  return range(-dayCount, 0)
    .map((dayOffset) => addDays(today, dayOffset))
    .filter((date) => {
      const day = new Date(getUtcMidnightMs(date))
      const factor = WEEKEND_DAYS.includes(day.getUTCDay()) ? 1 : WEEKDAY_FACTOR
      return random.getBoolean(WEEKEND_PROBABILITIES[day.getUTCMonth()] * factor)
    })
}

export function createFlight({ model, battery, startMs, ...fields }, random) {
  const savedAt = toTimestamp(startMs + fields.durationSec * SECOND_MS)
  return {
    id: random.createId(),
    aircraftId: model.aircraft.id,
    batteryId: battery.id,
    secondBatteryId: model.secondBattery?.id ?? null,
    startedAt: toTimestamp(startMs),
    notes: '',
    photoIds: [],
    createdAt: savedAt,
    updatedAt: savedAt,
    ...fields,
  }
}

/** Consecutive flights of one model that rotate through its batteries. */
function planSession(model, random) {
  const firstIndex = random.getInteger(0, model.batteries.length - 1)
  return range(random.getInteger(1, model.maxSessionFlightCount)).map((index) => ({
    model,
    battery: model.batteries[(firstIndex + index) % model.batteries.length],
  }))
}

/** `flightCount` flights at one site, by the models whose date range includes `date`. */
export function createFlyingDay({ date, flightCount, models, random }) {
  const availableModels = models.filter(
    ({ firstDate, lastDate }) => firstDate <= date && date <= lastDate,
  )
  const plannedFlights = availableModels
    .filter(({ lastDate }) => lastDate === date)
    .flatMap((model) => planSession(model, random))
  while (plannedFlights.length < flightCount) {
    plannedFlights.push(...planSession(random.pickByWeight(availableModels), random))
  }

  const site = random.pickByWeight(SITES).name
  const conditions = random.pickItem(CONDITIONS)
  let nextStartMs = toDeviceDate(date, '09:30:00').getTime() + random.getInteger(0, 210) * MINUTE_MS

  return plannedFlights.slice(0, flightCount).map(({ model, battery }) => {
    const startMs = nextStartMs
    const durationSec = random.getInteger(...model.durationRangeSec)
    const notes = random.getBoolean(NOTE_PROBABILITY) ? random.pickItem(model.flightNotes) : ''
    const intervalMs = durationSec * SECOND_MS + random.getInteger(8, 30) * MINUTE_MS
    nextStartMs += Math.min(intervalMs, MAX_FLYING_DAY_MS / flightCount)
    return createFlight({ model, battery, startMs, durationSec, site, conditions, notes }, random)
  })
}
