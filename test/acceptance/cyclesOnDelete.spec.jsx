import { screen } from '@testing-library/react-native'

import { buildBattery, buildFlights } from '../builders'
import { getButton, getTab } from '../queries'
import { renderApp } from '../renderApp'

async function renderBatteryList() {
  const battery = buildBattery({ label: 'Battery A', cycleOffset: 5 })
  const flights = buildFlights(2, { batteryId: battery.id })
  const { user } = await renderApp({ batteries: [battery], flights })
  await user.press(getTab('Batteries'))
  return user
}

async function deleteFirstFlight(user) {
  await user.press(screen.getAllByRole('button', { name: /^Extra 330, / })[0])
  await user.press(getButton('Delete'))
  await user.press(getButton('Delete'))
}

describe('Cycles on delete', () => {
  it('lists 6 cycles once one of 2 flights on an offset of 5 is deleted', async () => {
    const user = await renderBatteryList()
    expect(getButton(/^Battery A, .*, 7 cycles/)).toBeOnTheScreen()

    await user.press(getTab('Log'))
    await deleteFirstFlight(user)
    await user.press(getTab('Batteries'))

    expect(getButton(/^Battery A, .*, 6 cycles/)).toBeOnTheScreen()
  })

  it('updates the battery detail from which the flight was opened', async () => {
    const user = await renderBatteryList()
    await user.press(getButton(/^Battery A, /))

    await deleteFirstFlight(user)

    expect(screen.getByLabelText('6 cycles')).toBeOnTheScreen()
  })
})
