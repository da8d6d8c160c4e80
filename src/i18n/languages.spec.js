import { findSupportedLanguage } from './languages'

describe('findSupportedLanguage', () => {
  it('returns the first supported preference', () => {
    expect(findSupportedLanguage(['it', 'de', 'fr'])).toBe('de')
  })

  it('falls back to English', () => {
    expect(findSupportedLanguage(['ja'])).toBe('en')
  })
})
