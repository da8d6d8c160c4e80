// Runs in the page. The preview posts each SQL statement to a worker.
function failStatements() {
  globalThis.Worker.prototype.postMessage = () => {
    throw new Error('disk I/O error')
  }
}

export async function captureDatabaseError({ page, openApp, capture }) {
  await page.addInitScript(failStatements)
  await openApp()
  await capture('failure-database')
}

export async function captureFailedQuery({ page, t, locate, openApp, openTab, press, capture }) {
  const aircraftButtonName = t('log:nextFlight.spoken', { name: 'Extra 330' })
  await openApp('sample=demo')
  await locate('button', aircraftButtonName).waitFor()
  await page.evaluate(failStatements)
  await press(aircraftButtonName)
  await capture('failure-picker')
  await press(t('ui:cancel'))
  await openTab('Batteries')
  await capture('failure-query')
}

export async function captureFailedWrite({ page, t, locate, openApp, press, fill, capture }) {
  await openApp('sample=demo')
  await press(t('flights:log'))
  await fill(t('flights:form.duration'), '612')
  await locate('radio', 'Extra 330').waitFor()
  await page.evaluate(failStatements)
  await press(t('flights:form.save'))
  await locate('alert').waitFor()
  await capture('failure-write')
}
