import { fireEvent, screen } from '@testing-library/react-native'

import { buildFlight, buildFlights } from '../../../test/builders'
import { getFlightRows, listSavedFlights } from '../../../test/flightQueries'
import { getButton, getTab, getToast, queryButton } from '../../../test/queries'
import { advanceTime, renderApp } from '../../../test/renderApp'

// More than two pages match "quarry".
const FLIGHTS = [
  ...buildFlights(120, { site: 'Quarry' }),
  buildFlight({ site: 'Lakeside', startedAt: '2027-06-11T10:00:00+02:00' }),
]

async function selectAllMatches(query) {
  const app = await renderApp({ flights: FLIGHTS })
  await app.user.press(getTab('History'))
  await app.user.paste(screen.getByRole('searchbox'), query)
  await app.user.longPress(getFlightRows()[0])
  await app.user.press(getButton('Select all'))
  return app
}

async function deleteSelection(user) {
  await user.press(getButton('Delete'))
  await user.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1))
}

describe('History selection', () => {
  it('deletes the whole result, beyond the loaded page, and no other flight', async () => {
    const { user, repository } = await selectAllMatches('quarry')

    await deleteSelection(user)

    expect(getToast()).toHaveTextContent('120 flights deleted')
    expect(await listSavedFlights(repository)).toMatchObject([{ site: 'Lakeside' }])
  })

  it('keeps a flight that is deselected after "Select all"', async () => {
    const { user } = await selectAllMatches('')

    await user.press(getButton(/Lakeside$/))
    expect(screen.getByRole('heading', { name: '120 selected' })).toBeOnTheScreen()
    await deleteSelection(user)

    expect(getFlightRows()).toEqual([getButton(/Lakeside$/)])
  })

  it('deletes nothing when the confirmation is cancelled', async () => {
    const { user, repository } = await selectAllMatches('quarry')

    await user.press(getButton('Delete'))
    expect(screen.getByText('Delete 120 flights?')).toBeOnTheScreen()
    await user.press(getButton('Cancel'))

    expect(await listSavedFlights(repository)).toHaveLength(FLIGHTS.length)
  })

  it('deletes in one transaction', async () => {
    const { user, services } = await selectAllMatches('quarry')
    const { executedStatements } = services.database
    const startIndex = executedStatements.length

    await deleteSelection(user)

    const commands = executedStatements
      .slice(startIndex)
      .flatMap(({ sql }) => sql.match(/^(?:BEGIN|DELETE|COMMIT)/) ?? [])
    expect(commands).toEqual(['BEGIN', 'DELETE', 'COMMIT'])
  })

  it('keeps every flight and the selection when the commit fails', async () => {
    const { user, services, repository } = await selectAllMatches('quarry')

    services.database.failWrites(/^COMMIT/)
    await deleteSelection(user)

    expect(screen.getByRole('heading', { name: '120 selected' })).toBeOnTheScreen()
    expect(await listSavedFlights(repository)).toHaveLength(FLIGHTS.length)
  })

  it('ends at the first keystroke of a new search', async () => {
    await selectAllMatches('quarry')

    await fireEvent.changeText(screen.getByRole('searchbox'), 'l')

    expect(queryButton('Delete')).not.toBeOnTheScreen()
  })

  it('does not extend to the result of a search that was still debouncing', async () => {
    await selectAllMatches('lakeside')

    await fireEvent.changeText(screen.getByRole('searchbox'), '')
    await fireEvent.press(getButton('Select'))
    await fireEvent.press(getButton('Select all'))
    expect(screen.getByRole('heading', { name: '1 selected' })).toBeOnTheScreen()
    await advanceTime()

    expect(queryButton('Delete')).not.toBeOnTheScreen()
  })
})
