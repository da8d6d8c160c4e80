async function openInsights({ t, openApp, press }, query) {
  await openApp(query)
  await press(t('log:insights'))
}

function scrollToHeading({ locate }, name) {
  return locate('heading', name).evaluate((heading) => heading.scrollIntoView({ block: 'center' }))
}

export async function captureInsights(driver) {
  const { t, press, capture } = driver
  await openInsights(driver, 'sample=demo')
  await capture('insights')
  await scrollToHeading(driver, t('insights:calendar.title'))
  await capture('insights-calendar')
  await press(t('report:title'))
  await capture('report')
  await scrollToHeading(driver, t('insights:calendar.title'))
  await capture('report-charts')
}

export async function captureLargeLogbook(driver) {
  const { t, press, capture } = driver
  await openInsights(driver, 'sample=10000')
  await press(t('insights:metrics.minutes'), 'radio')
  await capture('insights-large-minutes')
  await press(t('insights:periods.allTime'), 'radio')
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

export async function captureEmpty(driver) {
  await openInsights(driver, 'sample=0')
  await driver.capture('insights-empty')
}

export async function captureLocked(driver) {
  await openInsights(driver, 'sample=demo&billing=refunded')
  await driver.capture('insights-locked')
}
