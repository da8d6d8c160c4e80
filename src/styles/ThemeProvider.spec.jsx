import { Text } from 'react-native'

import { render, renderHook, screen } from '@testing-library/react-native'
import { MD3LightTheme, useTheme as usePaperTheme } from 'react-native-paper'

import { PALETTES, ThemeProvider, useStyles } from '.'

function createTextStyles({ colors }) {
  return { text: { color: colors.onSurface } }
}

function StyledText({ createStyles = createTextStyles }) {
  return <Text style={useStyles(createStyles).text}>Extra 330</Text>
}

it('uses the color scheme of the nearest provider', async () => {
  await render(
    <ThemeProvider colorScheme="dark">
      <ThemeProvider colorScheme="light">
        <StyledText />
      </ThemeProvider>
    </ThemeProvider>,
  )

  expect(screen.getByText('Extra 330')).toHaveStyle({ color: PALETTES.light.onSurface })
})

it('runs a style factory once for all component instances', async () => {
  const createStyles = jest.fn(createTextStyles)

  await render(
    <ThemeProvider colorScheme="light">
      <StyledText createStyles={createStyles} />
      <StyledText createStyles={createStyles} />
    </ThemeProvider>,
  )

  expect(createStyles).toHaveBeenCalledTimes(1)
})

it('replaces every default color of React Native Paper', async () => {
  const { result } = await renderHook(() => usePaperTheme(), { wrapper: ThemeProvider })

  const defaultColors = Object.entries(MD3LightTheme.colors).filter(
    ([key, color]) => (result.current.colors[key] ?? color) === color,
  )
  expect(defaultColors).toEqual([])
})
