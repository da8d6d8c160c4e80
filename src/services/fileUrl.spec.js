import fc from 'fast-check'

import { formatFileUrl, parseFileUrl } from './fileUrl'

it('encodes the characters that have a meaning in a URL', () => {
  expect(formatFileUrl('/cache/4S #2 100%.csv')).toBe('file:///cache/4S%20%232%20100%25.csv')
})

it('round-trips any path', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (name) => {
    expect(parseFileUrl(formatFileUrl(`/cache/${name}`))).toBe(`/cache/${name}`)
  })
  fc.assert(property, { seed: 1 })
})
