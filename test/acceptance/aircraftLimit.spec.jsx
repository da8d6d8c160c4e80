import { screen } from '@testing-library/react-native'

import { buildAircraft } from '../builders'
import { getButton, getTab, queryButton } from '../queries'
import { renderApp } from '../renderApp'

async function pressAddAtLimit() {
  const aircraft = ['Extra 330', 'ASW 28', 'Logo 550'].map((name) => buildAircraft({ name }))
  const app = await renderApp({ aircraft })
  await app.user.press(getTab('Aircraft'))
  await app.user.press(getButton('Add aircraft'))
  return app
}

describe('Aircraft limit', () => {
  it('explains the limit and offers Premium at the store’s price', async () => {
    await pressAddAtLimit()

    expect(screen.getByText(/^The free version holds 3 active aircraft/)).toBeOnTheScreen()
    expect(getButton('Unlock Premium · €9.99')).toBeOnTheScreen()
  })

  it('creates no fourth aircraft', async () => {
    const { user, repository } = await pressAddAtLimit()

    await user.press(getButton('Not now'))

    expect(queryButton('Save aircraft')).not.toBeOnTheScreen()
    expect(getTab('Active · 3')).toBeOnTheScreen()
    expect(await repository.aircraft.listAll()).toHaveLength(3)
  })

  it('continues to the form after a purchase', async () => {
    const { user } = await pressAddAtLimit()

    await user.press(getButton(/^Unlock Premium/))
    await user.paste(screen.getByLabelText('Name'), 'Piper Cub')
    await user.press(getButton('Save aircraft'))

    expect(getTab('Active · 4')).toBeOnTheScreen()
  })
})
