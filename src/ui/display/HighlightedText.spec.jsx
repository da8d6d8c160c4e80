import { screen } from '@testing-library/react-native'

import { HighlightedText } from '..'
import { renderUi } from '../../../test/renderUi'
import { PALETTES } from '../../styles'

jest.useFakeTimers()

it('marks a match that differs in case and accents', async () => {
  await renderUi(<HighlightedText text="Sehr Böig" query="boig" />)

  expect(screen.getByText('Böig')).toHaveStyle({ backgroundColor: PALETTES.light.warningContainer })
})

it('starts at a word boundary before a distant match', async () => {
  await renderUi(
    <HighlightedText text={'New blades, and the tail held well\nin gusts'} query="gust" />,
  )

  expect(screen.getByText('…held well in gusts')).toBeOnTheScreen()
})

it('keeps the whole text without a match', async () => {
  await renderUi(<HighlightedText text="Light crosswind from the west" query="gust" />)

  expect(screen.getByText('Light crosswind from the west')).toBeOnTheScreen()
})
