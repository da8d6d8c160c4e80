import { fireEvent, screen } from '@testing-library/react-native'
import times from 'lodash/times'

import {
  buildAircraft,
  buildBattery,
  buildFlight,
  NOW,
  subtractHours,
} from '../../../../test/builders'
import { getButton, getOption, getTab, getToast, queryButton } from '../../../../test/queries'
import { advanceTime, renderApp } from '../../../../test/renderApp'

const BATTERIES = [
  buildBattery({ label: 'Pack #10', cycleOffset: 30 }),
  buildBattery({
    label: 'Pack #2',
    cells: 6,
    capacityMah: 1300,
    chemistry: 'LiHV',
    notes: 'Gonflée',
  }),
  buildBattery({ label: 'Pack #1', cycleOffset: 4 }),
  buildBattery({ label: 'Pack #7', archived: true }),
  buildBattery({ label: 'Pack #8', archived: true }),
]

async function renderBatteries(options) {
  const app = await renderApp({ batteries: BATTERIES, ...options })
  await app.user.press(getTab('Batteries'))
  return app
}

const getRow = (label) => getButton(new RegExp(`^${label}, `))
const getPager = () =>
  screen.container.queryAll((node) => Boolean(node.props.onPageSelected)).at(-1)

function listRowTitles(name = /^Pack #\d+, /) {
  return screen
    .queryAllByRole('button', { name })
    .map((row) => row.props.accessibilityLabel.split(',')[0])
}

async function searchBatteries(user, query) {
  await user.press(getButton('Search'))
  await user.paste(screen.getByPlaceholderText('Search batteries'), query)
}

async function selectAll(user) {
  await user.press(getButton('Select'))
  await user.press(getButton('Select all'))
}

describe('fleet list', () => {
  it('lists the active records in natural order', async () => {
    await renderBatteries()

    expect(listRowTitles()).toEqual(['Pack #1', 'Pack #2', 'Pack #10'])
  })

  it('lists the archived records in their own tab', async () => {
    const { user } = await renderBatteries()

    await user.press(getTab('Archived · 2'))

    expect(listRowTitles()).toEqual(['Pack #7', 'Pack #8'])
  })

  it('applies the chosen sort order', async () => {
    const { user } = await renderBatteries()

    await user.press(getButton('Sort'))
    await user.press(getOption('Most cycles'))

    expect(listRowTitles()).toEqual(['Pack #10', 'Pack #1', 'Pack #2'])
  })

  it('orders aircraft flown on the same day by time, before those never flown', async () => {
    const aircraft = ['Model A', 'Model B', 'Model C'].map((name) => buildAircraft({ name }))
    const flights = [
      buildFlight({ aircraftId: aircraft[1].id, startedAt: subtractHours(NOW, 3) }),
      buildFlight({ aircraftId: aircraft[2].id, startedAt: subtractHours(NOW, 1) }),
    ]
    const { user } = await renderApp({ aircraft, flights })

    await user.press(getTab('Aircraft'))

    expect(listRowTitles(/^Model \w, /)).toEqual(['Model C', 'Model B', 'Model A'])
  })

  it.each(['#2', '6s', 'lihv', '1300', 'gonflee'])('finds a battery by "%s"', async (query) => {
    const { user } = await renderBatteries()

    await searchBatteries(user, query)

    expect(listRowTitles()).toEqual(['Pack #2'])
  })

  it('offers all records again after a search without results', async () => {
    const { user } = await renderBatteries()
    await searchBatteries(user, 'NiMH')
    expect(screen.getByText('Nothing active matches “NiMH”.')).toBeOnTheScreen()

    await user.press(getButton('Show all'))

    expect(listRowTitles()).toHaveLength(3)
  })

  it('retries a failed query', async () => {
    const { user, services } = await renderApp({ batteries: BATTERIES })
    services.database.failWrites(/FROM batteries/)
    await user.press(getTab('Batteries'))
    services.database.allowWrites()

    await user.press(getButton('Retry'))

    expect(listRowTitles()).toHaveLength(3)
  })
})

describe('fleet selection', () => {
  it('archives the selected records', async () => {
    const { user } = await renderBatteries()
    await user.longPress(getRow('Pack #1'))
    await user.press(getRow('Pack #10'))

    await user.press(getButton('Archive'))

    expect(getToast()).toHaveTextContent(/2 batteries archived/)
    expect(listRowTitles()).toEqual(['Pack #2'])
    expect(queryButton('Cancel selection')).not.toBeOnTheScreen()
  })

  it('unarchives past the free limit only after a purchase', async () => {
    const batteries = [...BATTERIES, ...times(2, () => buildBattery())]
    const { user } = await renderBatteries({ batteries })
    await user.press(getTab('Archived · 2'))
    await selectAll(user)

    await user.press(getButton('Unarchive'))
    expect(screen.getByText(/holds 6 active batteries/)).toBeOnTheScreen()
    await user.press(getButton(/^Unlock Premium/))

    expect(getTab('Active · 7')).toBeOnTheScreen()
  })

  it('deletes the records without flights and names the others', async () => {
    const { user } = await renderBatteries({
      flights: [buildFlight({ batteryId: BATTERIES[1].id })],
    })
    await selectAll(user)

    await user.press(getButton('Delete'))
    expect(
      screen.getByText(/Pack #1, Pack #10 will be deleted.*Pack #2 has flights and will be kept/s),
    ).toBeOnTheScreen()
    await user.press(getButton('Delete'))

    expect(listRowTitles()).toEqual(['Pack #2'])
    expect(getTab('Archived · 2')).toBeOnTheScreen()
  })

  it('stays after a failed write', async () => {
    const { user, services } = await renderBatteries()
    await user.longPress(getRow('Pack #1'))
    services.database.failWrites()

    await user.press(getButton('Archive'))

    expect(getToast()).toHaveTextContent(/could not be saved/)
    expect(getRow('Pack #1')).toBeSelected()
  })

  it('does not extend "Select all" to records that the search had hidden', async () => {
    const { user } = await renderBatteries()
    await searchBatteries(user, 'LiHV')
    await selectAll(user)

    await user.press(getButton('Clear search'))

    expect(getRow('Pack #1')).not.toBeSelected()
  })

  it('ends when the other tab opens', async () => {
    const { user } = await renderBatteries()
    await selectAll(user)

    await user.press(getTab('Archived · 2'))

    expect(getRow('Pack #7')).not.toBeSelected()
    expect(queryButton('Cancel selection')).not.toBeOnTheScreen()
  })

  it('disables the swipe between tabs', async () => {
    const { user } = await renderBatteries()
    expect(getPager()).toHaveProp('scrollEnabled', true)

    await selectAll(user)

    expect(getPager()).toHaveProp('scrollEnabled', false)
  })

  it('applies to the tab that a swipe opened', async () => {
    const { user } = await renderBatteries()
    await fireEvent(getPager(), 'pageSelected', { nativeEvent: { position: 1 } })
    await advanceTime()

    await user.longPress(getRow('Pack #7'))
    await user.press(getButton('Unarchive'))

    expect(listRowTitles()).toEqual(['Pack #8'])
  })
})
