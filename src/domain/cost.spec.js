import fc from 'fast-check'

import { formatCostEntry, parseCostEntry, sumCostCents } from './cost'

const PROPERTY_OPTIONS = { seed: 20270612, numRuns: 300 }
const centsArbitrary = fc.integer({ min: 0, max: 999_999_999 })
const localeArbitrary = fc.constantFrom('en', 'fr', 'de', 'de-CH')

describe('parseCostEntry', () => {
  it.each([
    ['', null],
    ['0', 0],
    ['12', 1200],
    ['12.', 1200],
    ['12.5', 1250],
    ['12,50', 1250],
    [',5', 50],
    ['19.99', 1999],
    ['1,234.50', 123_450],
    ['1.234,50', 123_450],
    ['1 234', 123_400],
  ])('reads "%s" as %s cents', (text, expectedCents) => {
    expect(parseCostEntry(text)).toBe(expectedCents)
  })

  it.each(['1.234', '1,234', '1.234.50', '12,34.50', '12 50', '-5', '1e3', '€5', '.'])(
    'rejects "%s"',
    (text) => {
      expect(parseCostEntry(text)).toBeNaN()
    },
  )

  it('reads back every formatted entry', () => {
    fc.assert(
      fc.property(centsArbitrary, fc.constantFrom('.', ','), (cents, separator) => {
        expect(parseCostEntry(formatCostEntry(cents, separator))).toBe(cents)
      }),
      PROPERTY_OPTIONS,
    )
  })

  it('reads an amount with group separators and two decimals in any locale', () => {
    fc.assert(
      fc.property(centsArbitrary, localeArbitrary, (cents, locale) => {
        const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 })
        expect(parseCostEntry(text)).toBe(cents)
      }),
      PROPERTY_OPTIONS,
    )
  })

  it('reads a whole amount with group separators correctly or rejects it', () => {
    fc.assert(
      fc.property(fc.nat(9_999_999), localeArbitrary, (units, locale) => {
        expect([units * 100, NaN]).toContainEqual(parseCostEntry(units.toLocaleString(locale)))
      }),
      PROPERTY_OPTIONS,
    )
  })
})

describe('sumCostCents', () => {
  it('skips repairs without a cost', () => {
    expect(sumCostCents([{ costCents: 890 }, { costCents: null }, { costCents: 10 }])).toBe(900)
  })
})
