import { readdirSync, readFileSync } from 'node:fs'
import { createInstance } from 'i18next'

// A Saturday afternoon in the flying season, for which the sample logbook has flights.
const START_TIME = '2027-06-12T14:58:00+02:00'
const SETTLE_DURATION_MS = 400
const LONG_PRESS_DURATION_MS = 800

function loadTranslations(language) {
  const directory = new URL(`../../src/i18n/resources/${language}/`, import.meta.url)
  const namespaces = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      fileName.replace('.json', ''),
      JSON.parse(readFileSync(new URL(fileName, directory))),
    ])
  return createInstance().init({
    lng: language,
    defaultNS: 'common',
    resources: { [language]: Object.fromEntries(namespaces) },
    interpolation: { escapeValue: false },
  })
}

/** The actions of a scenario. A `name` is an accessible name: exact text or a regular expression. */
export async function createDriver(page, { language, outputDirectory }) {
  const t = await loadTranslations(language)
  await page.clock.setSystemTime(START_TIME)
  const locate = (role, name) => page.getByRole(role, { name, exact: true }).first()

  return {
    page,
    t,
    locate,

    /** `query` holds the preview's query parameters, such as `sample=demo`. */
    async openApp(query = '') {
      await page.goto(`/?${query}`)
      await page.getByRole('heading').first().waitFor()
    },
    openTab: (tabName) => locate('tab', new RegExp(`^${t(`tabs.${tabName}`)}`)).click(),
    press: (name, role = 'button') => locate(role, name).click(),
    longPress: (name) => locate('button', name).click({ delay: LONG_PRESS_DURATION_MS }),
    fill: (name, text, role = 'textbox') => locate(role, name).fill(text),
    scrollTo: (name, role = 'button') => locate(role, name).scrollIntoViewIfNeeded(),

    async advanceClock(durationMs) {
      await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + durationMs)
    },

    /** Runs `openPicker` and answers the file picker with Playwright file payloads. */
    async pickFiles(openPicker, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()])
      await chooser.setFiles(files)
    },

    async capture(screenshotName) {
      // A phone has no hover state.
      await page.mouse.move(0, 0)
      await page.waitForTimeout(SETTLE_DURATION_MS)
      await page.screenshot({ path: `${outputDirectory}/${screenshotName}.png` })
    },
  }
}
