import { screen } from '@testing-library/react-native'

import { buildAircraft, buildFlight } from '../../../test/builders'
import { listHtmlTexts } from '../../../test/listHtmlTexts'
import { getButton, getOption, getToast, queryButton } from '../../../test/queries'
import { renderApp } from '../../../test/renderApp'

const GLIDER = buildAircraft({ name: 'ASW 28', type: 'glider' })
const LOGBOOK = {
  aircraft: [GLIDER],
  flights: [
    buildFlight(),
    buildFlight({ aircraftId: GLIDER.id, startedAt: '2024-08-01T12:00:00+02:00', site: 'Ridge' }),
  ],
}

async function openReport({ isPremium = true } = {}) {
  const app = await renderApp({ isPremium, ...LOGBOOK })
  for (const name of ['Settings', 'Export and backup', 'PDF report'])
    await app.user.press(getButton(name))
  return app
}

describe('ReportScreen', () => {
  it('starts with the period of Insights', async () => {
    const { user } = await renderApp({ isPremium: true, ...LOGBOOK })
    await user.press(getButton('Insights'))
    await user.press(getOption('2024'))

    await user.press(getButton('PDF report'))

    expect(screen.getByRole('heading', { name: 'In this report' })).toBeOnTheScreen()
    expect(getOption('2024')).toBeChecked()
  })

  it('saves the whole history of a chosen aircraft', async () => {
    const { user, services } = await openReport()

    await user.press(getButton('Aircraft, All aircraft'))
    await user.press(getOption(/^ASW 28/))
    await user.press(getButton('Save'))

    const [{ text }] = services.sharing.sentFiles
    expect(listHtmlTexts(text, 'h1')).toEqual(['ASW 28'])
    expect(listHtmlTexts(text, 'tr')).toContain('01/08/2024 12:00 Ridge 0:06:12')
  })

  it('embeds an image of each chart on the screen', async () => {
    const { user, services } = await openReport()

    await user.press(getButton('Share'))

    const [{ text }] = services.sharing.sentFiles
    expect(text).toContain('<img alt="Flights per month" src="data:image/png')
    expect(text).toContain('<img alt="Minutes per month" src="data:image/png')
    expect(text).toContain('<img alt="Flying calendar" src="data:image/png')
  })

  it('shows an error and shares nothing when the conversion fails', async () => {
    const { user, services } = await openReport()
    jest.spyOn(services.pdf, 'createPdf').mockRejectedValue(new Error('PDF_CONVERSION_TIMEOUT'))

    await user.press(getButton('Share'))

    expect(getToast()).toHaveTextContent(/could not be exported/)
    expect(services.sharing.sentFiles).toEqual([])
  })

  it('retries a failed query', async () => {
    const { user, services } = await openReport()
    services.database.failWrites(/GROUP BY local_date/)
    await user.press(getOption('All time'))
    services.database.allowWrites()

    await user.press(getButton('Retry'))

    expect(screen.getByLabelText('Flights, 2')).toBeOnTheScreen()
  })

  it('is locked until Premium is bought', async () => {
    const { user } = await openReport({ isPremium: false })
    expect(queryButton('Share')).toBeNull()

    await user.press(getButton('Buy Premium'))
    await user.press(getButton(/^Unlock Premium/))

    expect(getButton('Share')).toBeEnabled()
  })
})
