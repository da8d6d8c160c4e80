import { Appearance } from 'react-native'

import { appearance } from './appearance'

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('applies the theme %s as the colour scheme %s', (theme, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme')

  appearance.setTheme(theme)

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme)
})
