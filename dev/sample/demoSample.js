import union from 'lodash/union'

import { addDays, MINUTE_MS, toDeviceDate } from '../../src/domain/time'

import { createBattery, createModel, findModel } from './fleet'
import { createFlight, createFlyingDay, pickFlyingDates } from './flights'
import { BATTERY_TEMPLATES, MODEL_TEMPLATES } from './templates'

const DAY_COUNT = 730

/** `position` is the start's fraction of the window that ends now. */
const TODAY_FLIGHTS = [
  { name: 'ASW 28', batteryIndex: 0, position: 0, durationSec: 1325, conditions: 'Good thermals' },
  { name: 'Extra 330', batteryIndex: 0, position: 0.61, durationSec: 348 },
  { name: 'Extra 330', batteryIndex: 1, position: 0.8, durationSec: 372 },
]
const TODAY_FIELDS = { site: 'North Field', conditions: 'Light crosswind' }
const TODAY_WINDOW_MS = 140 * MINUTE_MS

function createTodayFlights({ models, today, nowMs, random }) {
  const windowStartMs = Math.max(nowMs - TODAY_WINDOW_MS, toDeviceDate(today).getTime())
  return TODAY_FLIGHTS.map(({ name, batteryIndex, position, ...fields }) => {
    const model = findModel(models, name)
    const battery = model.batteries[batteryIndex]
    const startMs = windowStartMs + position * (nowMs - windowStartMs)
    return createFlight({ model, battery, startMs, ...TODAY_FIELDS, ...fields }, random)
  })
}

/** Two seasons of a club pilot's flights, the last three of them earlier today. */
export function createDemoSample({ today, nowMs, random }) {
  const batteries = BATTERY_TEMPLATES.map((template) =>
    createBattery(template, addDays(today, -DAY_COUNT - random.getInteger(0, 90)), random),
  )
  const models = MODEL_TEMPLATES.map((template) =>
    createModel(template, { batteries, today, random }),
  )

  const lastDates = models.map(({ lastDate }) => lastDate).sort()
  const earlierFlights = union(pickFlyingDates({ today, dayCount: DAY_COUNT, random }), lastDates)
    .filter((date) => date <= lastDates.at(-1))
    .sort()
    .flatMap((date) =>
      createFlyingDay({ date, flightCount: random.getInteger(3, 6), models, random }),
    )

  const flights = [...earlierFlights, ...createTodayFlights({ models, today, nowMs, random })]
  return { models, batteries, flights }
}
