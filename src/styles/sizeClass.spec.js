import { getSizeClass } from './sizeClass'

it.each([
  [390, 844, 1, []],
  [320, 568, 1, ['isNarrow', 'isCompactWidth']],
  [932, 430, 1, ['isWide', 'isShort', 'isCompactHeight']],
  [839, 600, 1, ['isWide']],
  [840, 599, 1, ['isWide']],
  [840, 600, 1, ['isSplitView', 'isWide']],
  [390, 844, 2, ['isLargeText', 'isCompactWidth', 'isCompactHeight']],
])('classifies %i × %i dp at font scale %d as %j', (width, height, fontScale, expectedFlags) => {
  const sizeClass = getSizeClass({ width, height, fontScale })

  expect(Object.keys(sizeClass).filter((flag) => sizeClass[flag])).toEqual(expectedFlags)
})
