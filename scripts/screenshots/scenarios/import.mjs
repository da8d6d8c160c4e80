const HEADER = 'Date,Time,Model,Duration,Battery,Field,Notes'
const CLEAN_ROWS = [
  '2024-05-04,10:12,Extra 330,0:06:12,4S #1,North Field,',
  '2024-05-04,10:48,Extra 330,0:05:51,4S #2,North Field,Two clicks of down trim',
  '2024-05-18,15:05,Easy Glider,0:24:30,,Lakeside,Thermals over the barn',
  '2024-06-01,09:40,Easy Glider,0:17:02,,Lakeside,',
]
const MIXED_ROWS = [
  ...CLEAN_ROWS,
  '2023-07-08,11:00,Timber,0:07:40,3S 2200 A,Lakeside,',
  `2022-08-13,18:20,Mini Talon,0:12:05,,${'The meadow behind the old mill. '.repeat(3)},`,
  '2024-06-31,09:40,Timber,0:07:02,,,',
  '2024-07-02,09:40,Timber,about five,,,',
]
const SHORT_LOG = ['Date,Time,RSSI(dB)', '2027-05-01,10:00:00.000,80', '2027-05-01,10:00:12.000,80']

function createFile(name, lines) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(`${lines.join('\n')}\n`) }
}

async function openImport({ t, openApp, press }) {
  await openApp()
  await press(t('log:importFlights'))
}

function chooseFiles({ t, press, pickFiles }, ...files) {
  return pickFiles(() => press(t('import:pick.choose')), files)
}

/** Scrolls in steps, because the virtualized list renders a row only near the viewport. */
async function scrollToRow({ page, locate }, name, role = 'button') {
  const { width, height } = page.viewportSize()
  await page.mouse.move(width / 2, height / 2)
  for (let stepCount = 0; stepCount < 30; stepCount += 1) {
    if (await locate(role, name).isVisible()) break
    await page.mouse.wheel(0, 120)
    await page.waitForTimeout(100)
  }
  await locate(role, name).scrollIntoViewIfNeeded()
}

export async function captureCleanFile(driver) {
  const { t, press, locate, capture } = driver
  await openImport(driver)
  await capture('import-pick')
  await chooseFiles(driver, createFile('Flights.xlsx', ['PK\x03\x04']))
  await driver.page.getByText('Flights.xlsx').waitFor()
  await capture('import-refused')
  await chooseFiles(driver, createFile('Flights.csv', [HEADER, ...CLEAN_ROWS]))
  await locate('button', t('import:review.submit', { count: 4 })).waitFor()
  await capture('import-review')
  await press(/^Easy Glider, /)
  await capture('import-aircraft-picker')
  await press(t('import:mapping.newTypes.glider'), 'radio')
  await press(t('back'))
  await capture('import-leave')
  await press(t('import:leave.cancel'))
  await press(t('import:review.submit', { count: 4 }))
  await locate('button', t('import:result.undo')).waitFor()
  await capture('import-result')
}

export async function captureCorrections(driver) {
  const { t, openApp, openTab, press, fill, page, locate, capture } = driver
  await openApp()
  await press(t('log:firstLaunch.addAircraft'))
  await fill(t('aircraft:form.name'), 'Extra 330')
  await fill(t('aircraft:startingTotals.flights'), '120')
  await fill(t('aircraft:startingTotals.hours'), '12')
  await press(t('aircraft:form.save'))
  await page.getByRole('alert').waitFor()
  await page.getByRole('alert').waitFor({ state: 'hidden' })
  await openTab('History')
  await press(t('log:importFlights'))
  await chooseFiles(
    driver,
    createFile('Flights.csv', [HEADER, ...MIXED_ROWS]),
    createFile('Flights 2024.csv', [HEADER, ...CLEAN_ROWS]),
    createFile('Timber-2027-05-01.csv', SHORT_LOG),
  )
  await locate('heading', t('import:sections.problems')).waitFor()
  await capture('import-review-problems')
  const truncatedLine = t('import:location', { file: 'Flights.csv', line: 7 })
  await scrollToRow(driver, truncatedLine)
  await press(truncatedLine)
  await capture('import-truncated-text')
  await press(t('close'))
  await scrollToRow(driver, /^Easy Glider, /)
  await capture('import-review-free-limit')
  await scrollToRow(driver, t('import:reduction.title', { name: 'Extra 330' }), 'switch')
  await capture('import-review-fleet')
  await scrollToRow(driver, /^3S 2200 A, /)
  await press(/^3S 2200 A, /)
  await capture('import-battery-picker')
  await press(t('batteries:form.newTitle'))
  await capture('import-battery-form')
  await press(t('batteries:form.save'))
  await scrollToRow(driver, /^Extra 330, /, 'checkbox')
  await capture('import-review-flights')
}

export async function captureQuestions(driver) {
  const { t, press, locate, capture } = driver
  await openImport(driver)
  await chooseFiles(
    driver,
    createFile('Season.csv', ['03/04/2026;Timber;0:06:10', '05/04/2026;Timber;0:07:02']),
    createFile('maiden.csv', SHORT_LOG),
  )
  await locate('button', t('import:columns.confirm')).waitFor()
  await capture('import-columns')
  await press(t('import:columns.untitled', { number: 2 }))
  await capture('import-column-picker')
  await press(t('import:fields.aircraft'), 'radio')
  await press(t('import:columns.confirm'))
  await locate('button', t('import:questions.skip')).waitFor()
  await capture('import-question-date')
  await press(t('import:questions.skip'))
  await capture('import-question-aircraft')
  await press(t('import:questions.skip'))
  await capture('import-review-empty')
}

export async function captureProgress(driver) {
  const { t, locate, capture } = driver
  await openImport(driver)
  await chooseFiles(
    driver,
    createFile('Flights.csv', [HEADER].concat(Array(100_000).fill(CLEAN_ROWS[0]))),
  )
  await locate('progressbar', t('import:progress.reading')).waitFor()
  await capture('import-progress')
}
