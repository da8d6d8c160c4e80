import { buildTask, TODAY } from '../../test/builders'

import {
  addTaskProgress,
  getNextDue,
  getPostponedDue,
  getTaskGroup,
  sortTasksByUrgency,
} from './maintenance'
import { addDays } from './time'

const REFERENCE = { today: TODAY, flightCount: 20 }

const buildDateTask = (dayOffset, overrides) =>
  buildTask({ dueDate: addDays(TODAY, dayOffset), ...overrides })
const buildFlightTask = (dueFlightCount, overrides) =>
  buildTask({ trigger: 'flights', dueFlightCount, ...overrides })
const addProgress = (task) =>
  addTaskProgress({ ...task, flightCount: REFERENCE.flightCount }, TODAY)

describe('getTaskGroup', () => {
  it.each([
    [-1, 'due'],
    [0, 'due'],
    [1, 'upcoming'],
    [7, 'upcoming'],
    [8, 'later'],
  ])('groups a task that is due in %i days as %s', (dayOffset, expectedGroup) => {
    expect(getTaskGroup(buildDateTask(dayOffset), REFERENCE)).toBe(expectedGroup)
  })

  it.each([
    [-1, 'due'],
    [0, 'due'],
    [1, 'upcoming'],
    [3, 'upcoming'],
    [4, 'later'],
  ])('groups a task that is due in %i flights as %s', (flightOffset, expectedGroup) => {
    expect(getTaskGroup(buildFlightTask(20 + flightOffset), REFERENCE)).toBe(expectedGroup)
  })

  it('counts 7 calendar days across the end of daylight saving time', () => {
    const task = buildTask({ dueDate: '2027-11-03' })

    expect(getTaskGroup(task, { today: '2027-10-27' })).toBe('upcoming')
  })
})

describe('getNextDue', () => {
  it('adds the interval to the due date of an overdue task', () => {
    const task = buildTask({ dueDate: '2027-06-01', recurEveryDays: 30 })

    expect(getNextDue(task, 20)).toEqual({ dueDate: '2027-07-01' })
  })

  it('adds the interval to the current flight count', () => {
    expect(getNextDue(buildFlightTask(15, { recurEveryFlights: 25 }), 20)).toEqual({
      dueFlightCount: 45,
    })
  })
})

describe('getPostponedDue', () => {
  it.each([
    ['an upcoming date task from its due date', buildDateTask(2), { dueDate: '2027-06-21' }],
    ['an overdue date task from today', buildDateTask(-30), { dueDate: '2027-06-19' }],
    ['an upcoming flight task from its due count', buildFlightTask(22), { dueFlightCount: 27 }],
    ['an overdue flight task from the current count', buildFlightTask(5), { dueFlightCount: 25 }],
  ])('postpones %s', (_description, task, expectedDue) => {
    expect(getPostponedDue(task, REFERENCE, { dayCount: 7, flightCount: 5 })).toEqual(expectedDue)
  })
})

describe('addTaskProgress', () => {
  it.each([
    ['from the start date', buildDateTask(10, { startDate: addDays(TODAY, -30) }), 0.75],
    ['from the start count', buildFlightTask(30, { startFlightCount: 10 }), 0.5],
    ['from the interval without a start', buildDateTask(15, { recurEveryDays: 30 }), 0.5],
    ['as 0 without a start or an interval', buildDateTask(15), 0],
    ['as 0 below the start count', buildFlightTask(30, { startFlightCount: 25 }), 0],
    ['as 1 when due on the start date', buildDateTask(0, { startDate: TODAY }), 1],
  ])('measures elapsedFraction %s', (_description, task, expectedFraction) => {
    expect(addProgress(task).elapsedFraction).toBe(expectedFraction)
  })

  it('takes the task of an archived aircraft out of the due group', () => {
    expect(addProgress({ ...buildDateTask(-1), isAircraftArchived: true }).group).toBe('archived')
  })
})

describe('sortTasksByUrgency', () => {
  it('orders days and flights by their fraction of the Upcoming window', () => {
    const tasks = [buildFlightTask(23), buildDateTask(5), buildFlightTask(21), buildDateTask(-2)]

    const sortedTasks = sortTasksByUrgency(tasks.map(addProgress))

    expect(sortedTasks.map((task) => task.remainingCount)).toEqual([-2, 1, 5, 3])
  })
})
