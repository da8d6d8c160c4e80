import { buildFlights } from '../builders'
import { getButton, getTab } from '../queries'
import { renderApp } from '../renderApp'

describe('CSV export', () => {
  it('writes a header and 3 rows, and quotes the notes that contain a comma', async () => {
    const [flight, ...otherFlights] = buildFlights(3)
    const flights = [{ ...flight, notes: 'Gusty, hard landing' }, ...otherFlights]
    const { user, services } = await renderApp({ flights })

    await user.press(getTab('History'))
    await user.press(getButton('Export'))
    await user.press(getButton('Share'))

    const [file] = services.sharing.sentFiles
    const formatRow = ({ id, startedAt }) => `${id},${startedAt},Extra 330,airplane,372,0:06:12,,,,`
    expect(file).toMatchObject({ name: 'wingtally-flights-2027-06-12.csv', mimeType: 'text/csv' })
    expect(file.text.split('\r\n')).toEqual([
      '\ufeffflight_id,date_time,aircraft,aircraft_type,duration_sec,duration_hms,battery,site,conditions,notes',
      `${formatRow(flight)}"Gusty, hard landing"`,
      ...otherFlights.map(formatRow),
      '',
    ])
  })
})
