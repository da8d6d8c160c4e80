import { LANGUAGES } from './languages'
import resources from './resources'

const PLURAL_SUFFIX_PATTERN = /_(one|many|other)$/
const PLACEHOLDER_PATTERN = /{{.+?}}|<\w+>/g

function flattenStrings(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  )
}

function listExpectedKeys(englishStrings, language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()
  const keys = englishStrings.flatMap(([key]) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
  )
  return [...new Set(keys)].sort()
}

// Plural forms are merged, because a singular can omit its count in one language only.
function collectPlaceholders(strings) {
  const entries = strings.flatMap(([key, text]) =>
    (text.match(PLACEHOLDER_PATTERN) ?? []).map(
      (placeholder) => `${key.replace(PLURAL_SUFFIX_PATTERN, '')} ${placeholder}`,
    ),
  )
  return [...new Set(entries)].sort()
}

describe.each(LANGUAGES)('%s resources', (language) => {
  const strings = flattenStrings(resources[language])

  it('define every English key in each plural form of the language', () => {
    const expectedKeys = listExpectedKeys(flattenStrings(resources.en), language)

    expect(strings.map(([key]) => key).sort()).toEqual(expectedKeys)
  })

  it('contain no empty string', () => {
    expect(strings.filter(([, text]) => text === '')).toEqual([])
  })
})

describe.each(['fr', 'de'])('%s translations', (language) => {
  it('use the placeholders of the English strings', () => {
    expect(collectPlaceholders(flattenStrings(resources[language]))).toEqual(
      collectPlaceholders(flattenStrings(resources.en)),
    )
  })
})

describe('French typography', () => {
  it('has no breaking space before ? ! : ; or inside guillemets', () => {
    expect(flattenStrings(resources.fr).filter(([, text]) => / [?!:;»]|« /.test(text))).toEqual([])
  })
})
