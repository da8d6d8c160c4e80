import { createDriver } from './createDriver.mjs'

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
}
const LOCALES = { en: 'en-IE', fr: 'fr-FR', de: 'de-DE' }
const ACTION_TIMEOUT_MS = 20_000

/** Runs a scenario in a new browser context. It fails if the page logs an error. */
export async function runScenario({ browser, baseUrl, scenario, variant }) {
  const context = await browser.newContext({
    baseURL: baseUrl,
    viewport: VIEWPORTS[variant.device],
    deviceScaleFactor: variant.device === 'tablet' ? 1 : 2,
    colorScheme: variant.theme,
    locale: LOCALES[variant.language],
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
  })
  context.setDefaultTimeout(ACTION_TIMEOUT_MS)
  const page = await context.newPage()
  const errorMessages = []
  page.on('pageerror', (error) => errorMessages.push(error.stack))
  page.on('console', (message) => message.type() === 'error' && errorMessages.push(message.text()))

  try {
    await scenario.run(await createDriver(page, variant))
  } catch (error) {
    errorMessages.push(error.message)
    const fileName = `failed-${scenario.name.replace('/', '-')}.png`
    await page.screenshot({ path: `${variant.outputDirectory}/${fileName}` })
  } finally {
    await context.close()
  }
  if (errorMessages.length > 0) throw new Error(errorMessages.join('\n'))
}
