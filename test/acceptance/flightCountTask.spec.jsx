import { screen } from '@testing-library/react-native'

import { buildFlights, buildTask } from '../builders'
import { getButton, getTab, getToast } from '../queries'
import { renderApp } from '../renderApp'

function renderWith19Flights() {
  const task = buildTask({ trigger: 'flights', dueDate: null, dueFlightCount: 20 })
  return renderApp({ tasks: [task], flights: buildFlights(19) })
}

async function logFlight(user) {
  await user.press(getTab('Log'))
  await user.press(getButton('Log flight'))
  await user.type(screen.getByLabelText('Duration (mm:ss)'), '612')
  await user.press(getButton('Save flight'))
}

describe('Flight-count task', () => {
  it('moves from Upcoming to Due with the 20th flight', async () => {
    const { user } = await renderWith19Flights()
    await user.press(getTab('Maintenance'))
    expect(screen.getByRole('heading', { name: 'Upcoming' })).toBeOnTheScreen()
    expect(getButton('Check control linkages, Extra 330, in 1 flight')).toBeOnTheScreen()

    await logFlight(user)
    await user.press(getTab(/^Maintenance/))

    expect(screen.getByRole('heading', { name: 'Due' })).toBeOnTheScreen()
    expect(screen.queryByRole('heading', { name: 'Upcoming' })).not.toBeOnTheScreen()
    expect(getButton('Check control linkages, Extra 330, due now')).toBeOnTheScreen()
  })

  it('is named in the save toast and counted in the badge', async () => {
    const { user } = await renderWith19Flights()

    await logFlight(user)

    expect(getToast()).toHaveTextContent(/Flight saved\. “Check control linkages” is now due\./)
    expect(getTab('Maintenance, 1 task due')).toBeOnTheScreen()
  })
})
