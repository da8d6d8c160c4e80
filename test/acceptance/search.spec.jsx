import { screen } from '@testing-library/react-native'

import { buildFlight } from '../builders'
import { getFlightLabels } from '../flightQueries'
import { getTab } from '../queries'
import { renderApp } from '../renderApp'

describe('Search', () => {
  it('lists only the flights whose notes contain "gusty" for the query "gust"', async () => {
    const allNotes = ['Too gusty to land', 'Calm evening', '', 'Gusty on final']
    const { user } = await renderApp({ flights: allNotes.map((notes) => buildFlight({ notes })) })

    await user.press(getTab('History'))
    await user.type(screen.getByRole('searchbox'), 'gust')

    expect(getFlightLabels()).toEqual([
      expect.stringContaining('Gusty on final'),
      expect.stringContaining('Too gusty to land'),
    ])
  })
})
