import { screen } from '@testing-library/react-native'

import { buildAircraft } from '../../../test/builders'
import { getButton, getOption, getTab, getToast, queryButton } from '../../../test/queries'
import { renderApp } from '../../../test/renderApp'
import { buildSheet } from '../../../test/startImport'

const SHEET = buildSheet('2027-05-01 10:00,Cub,300,3S 2200,', '2027-05-02 10:00,Cub,360,,')
const SHORT_LOG = 'Date,Time,RSSI(dB)\n2027-05-01,10:00:00.000,80\n2027-05-01,10:00:12.000,80\n'

async function pickFile(content, { name = 'flights.csv', ...appOptions } = {}) {
  const app = await renderApp(appOptions)
  app.services.documentPicker.queuePick([{ name, content }])
  await app.user.press(getTab('History'))
  await app.user.press(getButton('Import flights'))
  await app.user.press(getButton('Choose files'))
  const listFlights = () => app.repository.flights.listPage({ sortOrder: 'oldest', limit: 10 })
  return { ...app, listFlights }
}

describe('Import flights', () => {
  it('saves the reviewed flights, and removes them again on Undo', async () => {
    const { user, listFlights } = await pickFile(SHEET)
    expect(screen.getByLabelText('11 minutes total time')).toBeOnTheScreen()
    expect(await listFlights()).toEqual([])

    await user.press(getButton('Import 2 flights'))
    expect(screen.getByRole('heading', { name: '2 flights imported' })).toBeOnTheScreen()
    expect(await listFlights()).toHaveLength(2)

    await user.press(getButton('Undo import'))
    expect(await listFlights()).toEqual([])
  })

  it('names the lines that it skipped', async () => {
    await pickFile(`My season\n${SHEET}\nTotal,,660,,`)

    expect(screen.getByText(/^flights.csv: lines 1, 5 were skipped/)).toBeOnTheScreen()
  })

  it('saves the chosen aircraft type and the drafted battery only with the flights', async () => {
    const { user, repository, listFlights } = await pickFile(SHEET)

    await user.press(getButton(/^Cub, 2 flights/))
    await user.press(getOption('New glider'))
    await user.press(getButton(/^3S 2200, 1 flight/))
    await user.press(getButton('New battery'))
    await user.press(getButton('Save battery'))
    expect(await repository.batteries.listAll()).toEqual([])
    await user.press(getButton('Import 2 flights'))

    expect((await listFlights())[0]).toMatchObject({ aircraftType: 'glider' })
    expect(await repository.batteries.listWithTotals()).toMatchObject([
      { label: '3S 2200', cells: 3, capacityMah: 2200, cycleCount: 1 },
    ])
  })

  it('asks for the date order before it offers to import', async () => {
    const { user, listFlights } = await pickFile(buildSheet('03/04/2027,Cub,300,,'))
    expect(queryButton(/^Import \d/)).toBeNull()

    await user.press(getButton('Month, day, year'))
    await user.press(getButton('Import 1 flight'))

    expect(await listFlights()).toMatchObject([{ startedAt: '2027-03-04T12:00:00+01:00' }])
  })

  it('keeps an answer for Retry if applying it fails', async () => {
    const { user, services } = await pickFile(buildSheet('03/04/2027,Cub,300,,'))
    services.database.failWrites(/FROM flights/)
    await user.press(getButton('Month, day, year'))
    services.database.allowWrites()

    await user.press(getButton('Retry'))

    expect(getButton('Import 1 flight')).toBeOnTheScreen()
  })

  it('moves a field to the column that the pilot assigns', async () => {
    const { user } = await pickFile(buildSheet('2027-05-01,Anna,300,,Cub'))

    await user.press(getButton('Columns'))
    await user.press(getButton('Notes'))
    await user.press(getOption('Aircraft'))
    await user.press(getButton('Use these columns'))

    expect(screen.getByRole('checkbox', { name: /^Cub, 5 minutes/ })).toBeChecked()
  })

  it('imports a renamed short log once its aircraft is chosen and it is checked', async () => {
    const { user, listFlights } = await pickFile(SHORT_LOG, { aircraft: [buildAircraft()] })

    await user.press(getButton('Choose an aircraft'))
    await user.press(getOption('Extra 330'))
    expect(getButton('Import 0 flights')).toBeDisabled()
    await user.press(screen.getByRole('checkbox', { name: /Under 30 seconds/ }))
    await user.press(getButton('Import 1 flight'))

    expect(await listFlights()).toMatchObject([{ aircraftName: 'Extra 330', durationSec: 12 }])
  })

  it('collapses a long list of unreadable lines', async () => {
    const { user } = await pickFile(
      buildSheet('2027-05-01,Cub,300,,', ...Array(5).fill('2027-05-01,Cub,long,,')),
    )
    expect(screen.getAllByText(/This is not a duration/)).toHaveLength(3)

    await user.press(getButton('Show all 5'))

    expect(screen.getByText('flights.csv, line 7')).toBeOnTheScreen()
  })

  it('says how to convert an Excel workbook', async () => {
    await pickFile('PK\x03\x04', { name: 'flights.xlsx' })

    expect(screen.getByText(/choose Save As, then “CSV UTF-8”/)).toBeOnTheScreen()
  })

  it('asks before leaving a review with corrections', async () => {
    const { user } = await pickFile(SHEET)
    await user.press(screen.getByRole('checkbox', { name: /^Cub, 5 minutes/ }))

    await user.press(getButton('Back'))
    await user.press(getButton('Keep reviewing'))

    expect(getButton('Import 1 flight')).toBeOnTheScreen()
  })

  it('keeps the review if the write fails', async () => {
    const { user, services } = await pickFile(SHEET)
    services.database.failWrites()

    await user.press(getButton('Import 2 flights'))

    expect(getToast()).toHaveTextContent(/nothing was changed/)
    expect(getButton('Import 2 flights')).toBeEnabled()
  })
})
