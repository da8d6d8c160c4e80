import * as v from 'valibot'

import { aircraftFormSchema, createBatteryFormSchema, createCycleFormSchema } from './formSchemas'
import { decodeIssue } from './validation'

function getErrorKeys(schema, values) {
  const { issues = [] } = v.safeParse(schema, values, { abortPipeEarly: true })
  return Object.fromEntries(
    issues.map((issue) => [v.getDotPath(issue), decodeIssue(issue.message).key]),
  )
}

describe('aircraftFormSchema', () => {
  const VALUES = {
    name: 'ASW 28',
    type: 'glider',
    targetDurationSec: '',
    notes: '',
    photos: [],
    startingFlightCount: '',
    startingHours: '',
    startingMinutes: '',
    startingDurationSec: 0,
  }
  const parseValues = (changes) => v.parse(aircraftFormSchema, { ...VALUES, ...changes })

  it('reads empty optional fields as no target and no starting totals', () => {
    expect(parseValues()).toMatchObject({
      targetDurationSec: null,
      startingFlightCount: 0,
      startingDurationSec: 0,
    })
  })

  it.each([
    ['keeps its seconds while it is unedited', '1', '1', 3697],
    ['takes the edited hours and minutes', '2', '30', 9000],
    ['can be cleared', '', '', 0],
  ])('a starting time of 1:01:37 %s', (_title, startingHours, startingMinutes, expectedSec) => {
    const values = parseValues({ startingDurationSec: 3697, startingHours, startingMinutes })

    expect(values.startingDurationSec).toBe(expectedSec)
  })

  it.each([
    ['name', '  ', 'required'],
    ['name', 'x'.repeat(61), 'tooLong'],
    ['targetDurationSec', '06:75', 'durationSeconds'],
    ['startingFlightCount', '-1', 'outOfRange'],
    ['startingHours', '1.5', 'outOfRange'],
    ['startingMinutes', '60', 'outOfRange'],
  ])('rejects %s "%s"', (field, text, expectedKey) => {
    expect(getErrorKeys(aircraftFormSchema, { ...VALUES, [field]: text })).toEqual({
      [field]: expectedKey,
    })
  })
})

describe('createBatteryFormSchema', () => {
  const schema = createBatteryFormSchema(0)
  const VALUES = {
    label: '4S #1',
    cells: '4',
    capacityMah: '2200',
    chemistry: 'LiHV',
    cycleOffset: '',
    purchaseDate: null,
    notes: '',
  }

  it.each([
    ['cells', 1],
    ['cells', 14],
    ['capacityMah', 50],
    ['capacityMah', 50_000],
  ])('accepts %s %i', (field, value) => {
    expect(v.parse(schema, { ...VALUES, [field]: String(value) })[field]).toBe(value)
  })

  it.each([
    ['label', '', 'required'],
    ['label', 'x'.repeat(41), 'tooLong'],
    ['cells', '', 'outOfRange'],
    ['cells', '0', 'outOfRange'],
    ['cells', '15', 'outOfRange'],
    ['capacityMah', '49', 'outOfRange'],
    ['capacityMah', '50001', 'outOfRange'],
    ['capacityMah', '2e3', 'outOfRange'],
    ['cycleOffset', 'many', 'outOfRange'],
  ])('rejects %s "%s"', (field, text, expectedKey) => {
    expect(getErrorKeys(schema, { ...VALUES, [field]: text })).toEqual({ [field]: expectedKey })
  })
})

describe('createCycleFormSchema with 12 linked flights', () => {
  const schema = createCycleFormSchema(12)

  it.each([
    ['40', 28],
    ['12', 0],
  ])('converts the total %s to the offset %i', (total, expectedOffset) => {
    expect(v.parse(schema, { cycleOffset: total })).toEqual({ cycleOffset: expectedOffset })
  })

  it.each(['11', ''])('rejects the total "%s"', (total) => {
    expect(getErrorKeys(schema, { cycleOffset: total })).toEqual({
      cycleOffset: 'belowLinkedFlights',
    })
  })
})
