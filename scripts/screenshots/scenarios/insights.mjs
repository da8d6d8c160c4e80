// The preview writes the 10,000 sample flights before it renders.
const LARGE_SAMPLE_TIMEOUT_MS = 90_000
const TWO_YEARS_MS = 2 * 365 * 24 * 60 * 60 * 1000

async function openInsights({ t, openApp, press }, query) {
  await openApp(query)
  await press(t('log:insights'))
}

function scrollToCenter(element) {
  element.scrollIntoView({ block: 'center' })
}

function scrollToHeading({ locate }, name) {
  return locate('heading', name).evaluate(scrollToCenter)
}

export async function captureInsights(driver) {
  const { t, press, capture } = driver
  await openInsights(driver, 'sample=demo')
  await capture('insights')
  await driver.page.getByText(t('insights:highlights.topMonth')).evaluate(scrollToCenter)
  await capture('insights-highlights')
  await scrollToHeading(driver, t('insights:calendar.title'))
  await capture('insights-calendar')
  await press(t('report:title'))
  await capture('report')
  await scrollToHeading(driver, t('insights:calendar.title'))
  await capture('report-charts')
  await press(t('back'))
  await press(t('insights:periods.allTime'), 'radio')
  await capture('insights-all-time')
}

export async function captureLargeLogbook(driver) {
  const { t, press, capture } = driver
  driver.page.setDefaultTimeout(LARGE_SAMPLE_TIMEOUT_MS)
  await openInsights(driver, 'sample=10000')
  await press(t('insights:metrics.minutes'), 'radio')
  await capture('insights-large-minutes')
  await press(t('insights:periods.allTime'), 'radio')
  await driver.locate('heading', t('insights:timeline.year.title')).waitFor()
  await capture('insights-large-all-time')
  await scrollToHeading(driver, t('insights:calendar.title'))
  await capture('insights-large-calendar')
  await press(t('report:title'))
  await capture('report-monthly-totals')
  await press(t('back'))
  await press(t('insights:showAll', { total: 30 }))
  await capture('insights-all-aircraft')
}

export async function captureOneFlight(driver) {
  await openInsights(driver, 'sample=1')
  await driver.capture('insights-one-flight')
}

export async function captureNoResults({ t, openApp, advanceClock, press, capture }) {
  await openApp('sample=1')
  await advanceClock(TWO_YEARS_MS)
  await openApp('sample=1')
  await press(t('log:insights'))
  await capture('insights-no-results')
}

export async function captureEmpty(driver) {
  await openInsights(driver, 'sample=0')
  await driver.capture('insights-empty')
}

export async function captureLocked(driver) {
  await openInsights(driver, 'sample=demo&billing=refunded')
  await driver.capture('insights-locked')
}
