import * as v from 'valibot'

import { aircraftSchema, batterySchema } from '../../src/domain/schemas'
import { addDays, toDeviceTimestamp } from '../../src/domain/time'

export function createBattery(template, purchaseDate, random) {
  return v.parse(batterySchema, {
    id: random.createId(),
    chemistry: 'LiPo',
    purchaseDate,
    ...template,
  })
}

/** A model is a template with its aircraft record, its battery records and its date range. */
export function createModel(template, { batteries, today, random }) {
  const [firstDate, lastDate] = template.dayRange.map((dayCount) => addDays(today, dayCount))
  const createdAt = toDeviceTimestamp(firstDate, '08:00:00')
  return {
    ...template,
    firstDate,
    lastDate,
    aircraft: v.parse(aircraftSchema, { id: random.createId(), createdAt, ...template.fields }),
    batteries: batteries.filter(({ label }) => template.batteryLabels.includes(label)),
    secondBattery: batteries.find(({ label }) => label === template.secondBatteryLabel),
  }
}

export function findModel(models, name) {
  return models.find(({ aircraft }) => aircraft.name === name)
}
