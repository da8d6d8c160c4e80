import fc from 'fast-check'
import sortBy from 'lodash/sortBy'

import { findMatchRange, foldText, getNaturalSortKey } from './text'

describe('foldText', () => {
  it.each([
    ['Böig', 'boig'],
    ['ÉTÉ', 'ete'],
    ['Großer Acker', 'grosser acker'],
    ['Manœuvre', 'manoeuvre'],
    ['l’aile', "l'aile"],
  ])('folds "%s" to "%s"', (text, expected) => {
    expect(foldText(text)).toBe(expected)
  })
})

describe('findMatchRange', () => {
  function extractMatch(text, query) {
    const { startIndex, endIndex } = findMatchRange(text, query)
    return text.slice(startIndex, endIndex)
  }

  it.each([
    ['Sehr böig', 'boig', 'böig'],
    ['Große Böen', 'boen', 'Böen'],
    ['🛩️ gusty', 'GUST', 'gust'],
    ['e\u0301te\u0301 chaud', 'ete', 'e\u0301te\u0301'],
  ])('locates in "%s" the query "%s"', (text, query, expected) => {
    expect(extractMatch(text, query)).toBe(expected)
  })

  it.each(['calm', ' '])('returns null for the query "%s"', (query) => {
    expect(findMatchRange('Gusty', query)).toBeNull()
  })

  it('returns a range that contains the query', () => {
    const unit = fc.constantFrom(...'aAbéÉößœ😀')
    const property = fc.property(
      fc.string({ unit }),
      fc.string({ unit, minLength: 1 }),
      (prefix, query) => {
        expect(foldText(extractMatch(`${prefix}${query}!`, query))).toContain(foldText(query))
      },
    )

    fc.assert(property, { seed: 1 })
  })
})

describe('getNaturalSortKey', () => {
  it('orders numbers by value, whatever the letter case', () => {
    expect(sortBy(['4S #10', '12S #1', '4s #2'], getNaturalSortKey)).toEqual([
      '4s #2',
      '4S #10',
      '12S #1',
    ])
  })
})
