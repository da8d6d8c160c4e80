import { PALETTES } from './palettes'

const TONES = [
  'primary',
  'error',
  'warning',
  'success',
  'airplane',
  'glider',
  'helicopter',
  'multirotor',
]
const TEXT_COLORS = ['onSurface', 'onSurfaceVariant', 'primary', 'error', 'warning', 'success']
const SURFACES = ['background', 'surface', 'surfaceVariant', 'primaryContainer']
const TEXT_PAIRS = [
  ...SURFACES.flatMap((surface) => TEXT_COLORS.map((color) => [color, surface])),
  ...TONES.flatMap((tone) =>
    [tone, 'onSurface', 'primary'].map((color) => [color, `${tone}Container`]),
  ),
  ['onHeader', 'header'],
  ['onHeader', 'headerContainer'],
  ['onHeaderVariant', 'header'],
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onAccent', 'accent'],
  ['onError', 'error'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
]

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function findLowContrastPairs(palette, pairs, minRatio) {
  return pairs.filter((pair) => {
    const luminances = pair.map((key) => getLuminance(palette[key]) + 0.05)
    return Math.max(...luminances) / Math.min(...luminances) < minRatio
  })
}

describe.each(Object.entries(PALETTES))('%s palette', (_name, palette) => {
  it('gives text a contrast of at least 4.5:1', () => {
    expect(findLowContrastPairs(palette, TEXT_PAIRS, 4.5)).toEqual([])
  })

  it('gives control outlines a contrast of at least 3:1', () => {
    const pairs = [
      ['outline', 'surface'],
      ['outline', 'background'],
    ]

    expect(findLowContrastPairs(palette, pairs, 3)).toEqual([])
  })
})

it('defines the same keys in both palettes', () => {
  expect(Object.keys(PALETTES.dark)).toEqual(Object.keys(PALETTES.light))
})
