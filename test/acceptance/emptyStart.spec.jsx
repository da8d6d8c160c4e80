import { screen } from '@testing-library/react-native'

import { getButton, getTab } from '../queries'
import { renderApp } from '../renderApp'

describe('Empty start', () => {
  it('prompts for the first aircraft', async () => {
    await renderApp()

    expect(getButton('Add your first aircraft')).toBeOnTheScreen()
  })

  it.each([
    ['History', 'Your history starts here'],
    ['Aircraft', 'Your hangar is empty'],
    ['Batteries', 'Count every cycle'],
  ])('has no records in the %s tab', async (tabName, expectedTitle) => {
    const { user } = await renderApp()

    await user.press(getTab(tabName))

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
  })

  it('offers the first flight once an aircraft is saved', async () => {
    const { user } = await renderApp()

    await user.press(getButton('Add your first aircraft'))
    await user.type(screen.getByLabelText('Name'), 'ASW 28')
    await user.press(getButton('Save aircraft'))

    expect(getButton('Next flight: ASW 28')).toBeOnTheScreen()
  })
})
