import countBy from 'lodash/countBy'
import range from 'lodash/range'

import { addDays } from '../../src/domain/time'

import { createBattery, createModel } from './fleet'
import { createFlyingDay, pickFlyingDates } from './flights'
import { BATTERY_TEMPLATES, MODEL_TEMPLATES } from './templates'

const DAY_COUNT = 3652
const AIRCRAFT_COUNT = 30
const BATTERY_COUNT = 80

function getBatteryTemplate(batteryIndex) {
  return BATTERY_TEMPLATES[batteryIndex % BATTERY_TEMPLATES.length]
}

/** A numbered copy of a template, which uses every copy of the template's batteries. */
function copyModelTemplate(aircraftIndex, batteries) {
  const template = MODEL_TEMPLATES[aircraftIndex % MODEL_TEMPLATES.length]
  const copyNumber = Math.floor(aircraftIndex / MODEL_TEMPLATES.length) + 1
  const nameSuffix = copyNumber === 1 ? '' : ` Mk ${copyNumber}`
  return {
    ...template,
    fields: { ...template.fields, name: template.fields.name + nameSuffix },
    dayRange: [-DAY_COUNT, template.fields.archived ? template.dayRange[1] : 0],
    batteryLabels: batteries
      .filter((_, index) => template.batteryLabels.includes(getBatteryTemplate(index).label))
      .map(({ label }) => label),
  }
}

/** Exactly `flightCount` flights over the ten years before today. */
export function createLargeSample({ flightCount, today, random }) {
  const batteries = range(BATTERY_COUNT).map((index) => {
    const template = getBatteryTemplate(index)
    const label = `${template.cells}S #${index + 1}`
    return createBattery({ ...template, label }, addDays(today, -DAY_COUNT), random)
  })
  const models = range(AIRCRAFT_COUNT).map((index) =>
    createModel(copyModelTemplate(index, batteries), { batteries, today, random }),
  )

  const dates = pickFlyingDates({ today, dayCount: DAY_COUNT, random })
  const flightCountsByDate = countBy(range(flightCount), () => random.pickItem(dates))
  const flights = dates.flatMap((date) =>
    createFlyingDay({ date, flightCount: flightCountsByDate[date] ?? 0, models, random }),
  )
  return { models, batteries, flights }
}
