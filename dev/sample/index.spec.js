import * as v from 'valibot'

import { getTaskGroup } from '../../src/domain/maintenance'
import { flightSchema } from '../../src/domain/schemas'
import { createFakeDatabase } from '../../test/fakes'

import { createSampleLogbook, writeLogbook } from '.'

const TODAY = '2027-06-12'
const NOW_MS = Date.parse(`${TODAY}T14:58:00+02:00`)

describe.each(['demo', 500])('sample %s', (sample) => {
  it('is deterministic', () => {
    expect(createSampleLogbook(sample, NOW_MS)).toEqual(createSampleLogbook(sample, NOW_MS))
  })

  it('has flights that the schema accepts unchanged', () => {
    const { flights } = createSampleLogbook(sample, NOW_MS)

    expect(v.parse(v.array(flightSchema), flights)).toEqual(flights)
  })

  it('satisfies the database constraints', async () => {
    const database = createFakeDatabase()
    const logbook = createSampleLogbook(sample, NOW_MS)

    await writeLogbook(database, logbook)

    const connection = await database.open()
    const { rows } = await connection.execute('SELECT id FROM flights')
    expect(rows).toHaveLength(logbook.flights.length)
  })
})

describe('demo sample', () => {
  it.each(['00:05', '14:58'])('has three flights earlier today at %s', (time) => {
    const nowMs = Date.parse(`${TODAY}T${time}:00+02:00`)

    const { flights } = createSampleLogbook('demo', nowMs)

    expect(flights.filter(({ startedAt }) => startedAt.startsWith(TODAY))).toHaveLength(3)
    expect(flights.filter(({ startedAt }) => Date.parse(startedAt) > nowMs)).toEqual([])
  })

  it('has a task in every group', () => {
    const { tasks, flights } = createSampleLogbook('demo', NOW_MS)

    const groups = tasks.map((task) => {
      const flightCount = flights.filter(({ aircraftId }) => aircraftId === task.aircraftId).length
      return getTaskGroup(task, { today: TODAY, flightCount })
    })

    expect(new Set(groups)).toEqual(new Set(['due', 'upcoming', 'later', 'done']))
  })
})

describe('flight count sample', () => {
  it('has that many flights, 30 aircraft and 80 batteries', () => {
    const { flights, aircraft, batteries } = createSampleLogbook('1234', NOW_MS)

    expect([flights.length, aircraft.length, batteries.length]).toEqual([1234, 30, 80])
  })

  it('rejects a value that is not a count', () => {
    expect(() => createSampleLogbook('large')).toThrow('sample "large"')
  })
})
