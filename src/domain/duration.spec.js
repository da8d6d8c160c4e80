import fc from 'fast-check'

import {
  formatDuration,
  formatDurationEntry,
  maskDurationEntry,
  MAX_FLIGHT_DURATION_SEC,
  parseDurationEntry,
} from './duration'

describe('formatDuration', () => {
  it.each([
    [0, '0:00:00'],
    [372, '0:06:12'],
    [3600, '1:00:00'],
    [106_868, '29:41:08'],
  ])('formats %i seconds as %s', (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected)
  })
})

describe('maskDurationEntry', () => {
  it.each([
    ['6', '00:06'],
    ['00:612', '06:12'],
    ['06:1', '00:61'],
    ['12500', '125:00'],
    ['00:0', ''],
    ['abc', ''],
  ])('masks "%s" as "%s"', (text, expected) => {
    expect(maskDurationEntry(text)).toBe(expected)
  })
})

describe('parseDurationEntry', () => {
  it('accepts more than 59 minutes', () => {
    expect(parseDurationEntry('125:00')).toBe(7500)
  })

  it('returns NaN for more than 59 seconds', () => {
    expect(parseDurationEntry('06:75')).toBeNaN()
  })

  it('returns null for an empty entry', () => {
    expect(parseDurationEntry('')).toBeNull()
  })

  it('reverses formatDurationEntry, also after masking', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: MAX_FLIGHT_DURATION_SEC }),
      (durationSec) => {
        expect(parseDurationEntry(maskDurationEntry(formatDurationEntry(durationSec)))).toBe(
          durationSec,
        )
      },
    )

    fc.assert(property, { seed: 1 })
  })
})
