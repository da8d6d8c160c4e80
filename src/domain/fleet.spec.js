import fc from 'fast-check'

import { countAvailableSlots, createCopyLabels } from './fleet'
import { MAX_TEXT_LENGTH } from './schemas'

describe('countAvailableSlots', () => {
  it.each([
    ['aircraft', 2, false, 1],
    ['aircraft', 3, false, 0],
    ['aircraft', 5, false, 0],
    ['batteries', 2, false, 4],
    ['batteries', 60, true, Infinity],
  ])('for %s with %i active and isPremium %s is %d', (kind, activeCount, isPremium, expected) => {
    expect(countAvailableSlots({ kind, activeCount, isPremium })).toBe(expected)
  })
})

describe('createCopyLabels', () => {
  it.each([
    ['continues a numbered label', '4S #1', [], ['4S #2', '4S #3']],
    ['counts an unnumbered label as the first', '4S', [], ['4S #2', '4S #3']],
    ['continues after the highest number', '4S #1', ['4S #10', '4S #9'], ['4S #11', '4S #12']],
    ['ignores the numbers of another series', '4S #1', ['3S #7'], ['4S #2', '4S #3']],
    ['accepts a number without a prefix', '#4', [], ['#5', '#6']],
  ])('%s', (_title, label, existingLabels, expected) => {
    expect(createCopyLabels(label, existingLabels, 2)).toEqual(expected)
  })

  it('creates unique, well-formed labels within the length limit when it is called twice', () => {
    const labelArbitrary = fc
      .string({ unit: 'grapheme', minLength: 1, maxLength: 24, size: 'max' })
      .map((text) => text.trim())
      .filter((label) => label.length <= MAX_TEXT_LENGTH.batteryLabel)

    fc.assert(
      fc.property(labelArbitrary, (label) => {
        const firstLabels = createCopyLabels(label, [], 3)
        const labels = [label, ...firstLabels, ...createCopyLabels(label, firstLabels, 3)]

        expect(new Set(labels).size).toBe(7)
        for (const copyLabel of labels) {
          expect(copyLabel.length).toBeLessThanOrEqual(MAX_TEXT_LENGTH.batteryLabel)
          expect(copyLabel.isWellFormed()).toBe(true)
        }
      }),
      { seed: 330 },
    )
  })
})
