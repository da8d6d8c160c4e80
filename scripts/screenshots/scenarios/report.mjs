async function openReport({ t, openApp, press }, query) {
  await openApp(query)
  await press(t('settings:title'))
  await press(t('settings:export.title'))
  await press(t('export:rows.report.title'))
}

export async function captureLockedAndEmpty(driver) {
  const { t, locate, press, capture } = driver
  await openReport(driver)
  await capture('report-locked')
  await press(t('premium:buy'))
  await press(new RegExp(`^${t('premium:unlock')}`))
  await locate('heading', t('report:empty.title')).waitFor()
  await capture('report-empty')
}

export async function captureProgress(driver) {
  const { page, t, locate, press, capture } = driver
  await openReport(driver, 'sample=demo')
  // The preview's converter waits for its print frame, which never loads while it is detached.
  await page.evaluate('document.body.append = () => {}; null')
  await press(t('save'))
  await locate('progressbar', t('report:progress'))
    .and(page.locator(':not([aria-valuenow="0"])'))
    .waitFor()
  await capture('report-progress')
}
