import { buildBattery, buildFlight, buildRepair, buildTask } from '../builders'
import { listHtmlTexts } from '../listHtmlTexts'
import { getButton, getOption } from '../queries'
import { renderApp } from '../renderApp'

describe('Language', () => {
  it('generates a PDF with German headings after German is set', async () => {
    const battery = buildBattery()
    const { user, services } = await renderApp({
      isPremium: true,
      batteries: [battery],
      flights: [buildFlight({ batteryId: battery.id })],
      tasks: [buildTask()],
      repairs: [buildRepair()],
    })

    await user.press(getButton('Settings'))
    await user.press(getButton('Language'))
    await user.press(getOption('Deutsch'))
    await user.press(getButton('Zurück'))
    await user.press(getButton('Statistik'))
    await user.press(getButton('PDF-Bericht'))
    await user.press(getButton('Teilen'))

    const [{ mimeType, text }] = services.sharing.sentFiles
    expect(mimeType).toBe('application/pdf')
    expect(listHtmlTexts(text, 'h1')).toEqual(['Flugbuch'])
    expect(listHtmlTexts(text, 'h2')).toEqual([
      'Modell',
      'Akkus',
      'Wartung und Reparaturen',
      'Offene Aufgaben',
      'Flüge',
    ])
    expect(listHtmlTexts(text, 'h3')).toEqual([
      'Flüge pro Monat',
      'Minuten pro Monat',
      'Flugkalender',
    ])
  })
})
