import { screen } from '@testing-library/react-native'
import times from 'lodash/times'

import { buildBattery, buildFlights } from '../../../test/builders'
import { getButton, getOption, getTab } from '../../../test/queries'
import { renderApp } from '../../../test/renderApp'

const battery = buildBattery({ cycleOffset: 5 })

async function renderList(otherBatteries = []) {
  const flights = buildFlights(2, { batteryId: battery.id })
  const app = await renderApp({ batteries: [battery, ...otherBatteries], flights })
  await app.user.press(getTab('Batteries'))
  return app
}

async function renderDetail(otherBatteries) {
  const app = await renderList(otherBatteries)
  await app.user.press(getButton(/^4S #1, /))
  return app
}

async function adjustCycles(user, total) {
  await user.press(getButton('Adjust cycles'))
  await user.paste(screen.getByLabelText('Total cycles'), total)
  await user.press(getButton('Save'))
}

describe('battery form', () => {
  it('adds a battery with its earlier cycles', async () => {
    const { user } = await renderList()

    await user.press(getButton('Add battery'))
    await user.paste(screen.getByLabelText('Label'), 'Race')
    await user.paste(screen.getByLabelText('Cells'), '6')
    await user.paste(screen.getByLabelText('Capacity'), '1300')
    await user.press(getOption('LiHV'))
    await user.paste(screen.getByLabelText('Total cycles'), '12')
    await user.press(getButton('Save battery'))

    expect(getButton('Race, 6S, LiHV · 1,300 mAh, 12 cycles')).toBeOnTheScreen()
  })

  it('shows an error at each empty required field', async () => {
    const { user } = await renderList()

    await user.press(getButton('Add battery'))
    await user.press(getButton('Save battery'))

    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen()
    expect(screen.getByText('Enter a whole number from 1 to 14.')).toBeOnTheScreen()
    expect(screen.getByText('Enter a whole number from 50 to 50,000.')).toBeOnTheScreen()
  })

  it('keeps the cycle offset in an edit of another field', async () => {
    const { user, repository } = await renderDetail()

    await user.press(getButton('Edit'))
    await user.paste(screen.getByLabelText('Notes'), '45C')
    await user.press(getButton('Save battery'))

    expect(await repository.batteries.findById(battery.id)).toEqual({ ...battery, notes: '45C' })
  })
})

describe('cycle adjustment', () => {
  it('sets the offset to the total minus the linked flights', async () => {
    const { user } = await renderDetail()

    await adjustCycles(user, '40')

    expect(screen.getByLabelText('40 cycles')).toBeOnTheScreen()
    expect(screen.getByText('From flights: 2 · Added by you: 38')).toBeOnTheScreen()
  })

  it('refuses a total below the linked flights', async () => {
    const { user } = await renderDetail()

    await adjustCycles(user, '1')

    expect(
      screen.getByText('Enter at least 2: this battery has 2 logged flights.'),
    ).toBeOnTheScreen()
  })
})

describe('battery copies', () => {
  it('adds the previewed packs', async () => {
    const { user } = await renderDetail()
    await user.press(getButton('Add copies'))
    await user.press(getButton('One copy more'))
    expect(screen.getByText('4S #2 to 4S #3')).toBeOnTheScreen()

    await user.press(getButton('Add 2'))
    await user.press(getButton('Back'))

    expect(screen.getAllByRole('button', { name: /^4S #[23], .*, 0 cycles$/ })).toHaveLength(2)
  })

  it('states the remaining free slots, and offers Premium past them', async () => {
    const { user } = await renderDetail(times(4, () => buildBattery({ label: '3S' })))
    await user.press(getButton('Add copies'))
    await user.press(getButton('One copy more'))
    expect(screen.getByText(/has room for 1 more battery/)).toBeOnTheScreen()

    await user.press(getButton('Add 2'))

    expect(screen.getByRole('heading', { name: 'Room for more batteries' })).toBeOnTheScreen()
  })
})
