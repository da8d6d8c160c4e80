import * as v from 'valibot'

import { repairSchema, taskSchema } from '../../src/domain/schemas'
import { addDays } from '../../src/domain/time'

import { findModel } from './fleet'

/** `interval` and `remainingCount` are in days or flights, by `trigger`. */
const TASK_TEMPLATES = [
  {
    name: 'Logo 550',
    title: 'Grease main gear',
    trigger: 'date',
    interval: 60,
    remainingCount: -4,
  },
  {
    name: 'Extra 330',
    title: 'Check control linkages',
    trigger: 'flights',
    interval: 25,
    remainingCount: 2,
  },
  { name: 'ASW 28', title: 'Replace hinge tape', trigger: 'date', interval: 30, remainingCount: 6 },
  {
    name: 'Five-inch freestyle',
    title: 'Tighten motor screws',
    trigger: 'flights',
    interval: 25,
    remainingCount: 18,
  },
]

const REPAIR_TEMPLATES = [
  {
    name: 'Extra 330',
    title: 'New propeller',
    dayOffset: -20,
    costCents: 890,
    notes: 'Gust on final, broke the prop.',
  },
  { name: 'Five-inch freestyle', title: 'New rear arm', dayOffset: -5, costCents: 1250 },
  { name: 'Logo 550', title: 'Grease main gear', dayOffset: -64, hasTask: true },
  { name: 'Piper Cub', title: 'Re-cover left wing tip', dayOffset: -66, costCents: 2500 },
  { name: 'ASW 28', title: 'New aileron servo', dayOffset: -190, costCents: 3190 },
  { name: 'Logo 550', title: 'Replace tail belt', dayOffset: -260, costCents: 1690, hasTask: true },
]

function getScheduleFields({ trigger, interval, remainingCount }, { today, flightCount }) {
  if (trigger === 'date') {
    const dueDate = addDays(today, remainingCount)
    return { dueDate, startDate: addDays(dueDate, -interval), recurEveryDays: interval }
  }
  const dueFlightCount = flightCount + remainingCount
  const startFlightCount = Math.max(0, dueFlightCount - interval)
  return { dueFlightCount, startFlightCount, recurEveryFlights: interval }
}

/** Tasks in each of the groups Due, Upcoming, Later and Done, and repairs. */
export function createMaintenance({ models, flights, today, random }) {
  const tasks = TASK_TEMPLATES.map((template) => {
    const aircraftId = findModel(models, template.name).aircraft.id
    const flightCount = flights.filter((flight) => flight.aircraftId === aircraftId).length
    return v.parse(taskSchema, {
      ...template,
      ...getScheduleFields(template, { today, flightCount }),
      id: random.createId(),
      aircraftId,
      remind: true,
      status: 'open',
    })
  })

  const repairs = REPAIR_TEMPLATES.map(({ name, dayOffset, hasTask, ...fields }) =>
    v.parse(repairSchema, {
      ...fields,
      id: random.createId(),
      aircraftId: findModel(models, name).aircraft.id,
      taskId: hasTask ? random.createId() : null,
      date: addDays(today, dayOffset),
    }),
  )

  const doneTasks = repairs
    .filter(({ taskId }) => taskId)
    .map(({ taskId, aircraftId, title, date }) =>
      v.parse(taskSchema, {
        id: taskId,
        aircraftId,
        title,
        trigger: 'date',
        dueDate: date,
        status: 'done',
      }),
    )

  return { tasks: [...tasks, ...doneTasks], repairs }
}
