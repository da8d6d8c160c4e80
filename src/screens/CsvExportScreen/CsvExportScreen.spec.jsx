import { screen } from '@testing-library/react-native'
import Papa from 'papaparse'

import { buildFlights } from '../../../test/builders'
import { getButton, getOption, getTab, getToast } from '../../../test/queries'
import { renderApp } from '../../../test/renderApp'

const NOTES = ['Gusty start', 'Gusty landing', 'Calm']
const FLIGHTS = buildFlights(NOTES.length).map((flight, index) => ({
  ...flight,
  notes: NOTES[index],
}))

async function openHistory() {
  const app = await renderApp({ flights: FLIGHTS })
  await app.user.press(getTab('History'))
  return app
}

async function openCsvExport(query) {
  const app = await openHistory()
  if (query) await app.user.paste(screen.getByPlaceholderText('Search flights'), query)
  await app.user.press(getButton('Export'))
  return app
}

function listExportedNotes({ sharing }) {
  const { data } = Papa.parse(sharing.sentFiles[0].text, { header: true, skipEmptyLines: true })
  return data.map((row) => row.notes)
}

describe('CsvExportScreen', () => {
  it('shows the totals of the filtered flights and exports only those', async () => {
    const { user, services } = await openCsvExport('gust')

    await user.press(getButton('Share'))

    expect(screen.getByLabelText('2 flights')).toBeOnTheScreen()
    expect(screen.getByText('0:12:24')).toBeOnTheScreen()
    expect(listExportedNotes(services)).toEqual(['Gusty start', 'Gusty landing'])
  })

  it('switches from the filtered flights to all flights', async () => {
    const { user, services } = await openCsvExport('gust')

    await user.press(getOption('All flights'))
    await user.press(getButton('Share'))

    expect(listExportedNotes(services)).toEqual(NOTES)
  })

  it('exports the selected flights', async () => {
    const { user, services } = await openHistory()
    await user.longPress(screen.getAllByRole('button', { name: /^Extra 330, / })[1])

    await user.press(getButton('Export'))
    await user.press(getButton('Share'))

    expect(getOption('Selected')).toBeChecked()
    expect(listExportedNotes(services)).toEqual(['Gusty landing'])
  })

  it('separates with semicolons on request', async () => {
    const { user, services } = await openCsvExport()

    await user.press(getOption('Semicolons'))
    await user.press(getButton('Share'))

    expect(services.sharing.sentFiles[0].text).toContain(';Extra 330;airplane;372;')
  })

  it('confirms a saved file and removes its temporary copy', async () => {
    const { user, services } = await openCsvExport()

    await user.press(getButton('Save'))

    expect(getToast()).toHaveTextContent(/File saved/)
    expect(services.files.listFilePaths(services.files.cacheDirectory)).toEqual([])
  })

  it.each(['Share', 'Save'])('shows no message when %s is cancelled', async (buttonName) => {
    const { user, services } = await openCsvExport()
    services.sharing.setResult('cancelled')

    await user.press(getButton(buttonName))

    expect(services.sharing.sentFiles).toHaveLength(1)
    expect(screen.queryByRole('alert')).toBeNull()
  })

  it('shows an error when the file cannot be written', async () => {
    const { user, services } = await openCsvExport()
    services.files.failWrites()

    await user.press(getButton('Share'))

    expect(getToast()).toHaveTextContent(/could not be exported/)
  })

  it('links to Export and backup', async () => {
    const { user } = await openCsvExport()

    await user.press(getButton('Export and backup'))

    expect(getButton('Restore backup')).toBeOnTheScreen()
  })
})
