const PHOTO_STYLES = [
  { width: 1600, height: 1200, skyColor: '#3d8fdc', modelColor: '#d8352a' },
  { width: 1200, height: 1600, skyColor: '#f09a4e', modelColor: '#20364f' },
  { width: 1600, height: 900, skyColor: '#ffffff', modelColor: '#f2b705' },
]
const TOUCH_STEP_COUNT = 8

/** Runs in the page. Resolves the JPEG bytes of a model above a field. */
async function drawPhoto({ width, height, skyColor, modelColor }) {
  const canvas = new globalThis.OffscreenCanvas(width, height)
  const context = canvas.getContext('2d')
  const background = context.createLinearGradient(0, 0, 0, height)
  background.addColorStop(0, skyColor)
  background.addColorStop(0.8, '#f4f8fb')
  background.addColorStop(0.8, '#7fae55')
  background.addColorStop(1, '#3f7334')
  context.fillStyle = background
  context.fillRect(0, 0, width, height)

  context.translate(width / 2, height * 0.42)
  context.rotate(-0.4)
  context.fillStyle = modelColor
  const fuselage = [0, 330, 45]
  const wing = [90, 70, 300]
  const tail = [-280, 35, 120]
  for (const [centerX, radiusX, radiusY] of [fuselage, wing, tail]) {
    context.beginPath()
    context.ellipse(centerX, 0, radiusX, radiusY, 0, 0, 2 * Math.PI)
    context.fill()
  }
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' })
  return new Uint8Array(await blob.arrayBuffer())
}

async function addPhotos({ page, t, press, pickFiles, scrollTo }, photoCount) {
  const files = []
  for (const style of PHOTO_STYLES.slice(0, photoCount)) {
    const buffer = Buffer.from(await page.evaluate(drawPhoto, style))
    files.push({ name: `photo-${files.length}.jpg`, mimeType: 'image/jpeg', buffer })
  }
  await press(t('photos:add'))
  await pickFiles(() => press(t('photos:source.library')), files)
  await scrollTo(t('photos:view', { number: photoCount }))
}

/** Moves one finger per `[startX, endX]`, in fractions of the width, across the screen's middle. */
async function dragFingers(page, ...fingerPaths) {
  const { width, height } = page.viewportSize()
  const session = await page.context().newCDPSession(page)
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    const touchPoints = fingerPaths.map(([startX, endX]) => ({
      x: width * (startX + ((endX - startX) * step) / TOUCH_STEP_COUNT),
      y: height / 2,
    }))
    const type = step === 0 ? 'touchStart' : 'touchMove'
    await session.send('Input.dispatchTouchEvent', { type, touchPoints })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

async function saveFlightWithPhotos(driver) {
  const { t, openApp, press, fill, capture } = driver
  await openApp('sample=demo')
  await press(t('flights:log'))
  await fill(t('flights:form.duration'), '612')
  await fill(t('flights:fields.conditions'), 'Golden hour')
  await addPhotos(driver, 3)
  await capture('photos-flight-form')
  await press(t('flights:form.save'))
}

export async function captureAircraftPhoto(driver) {
  const { t, locate, openApp, openTab, press, capture } = driver
  await openApp('sample=demo')
  await openTab('Aircraft')
  await press(/^Extra 330, /)
  await press(t('edit'))
  await addPhotos(driver, 1)
  await capture('photos-aircraft-form')
  await press(t('aircraft:form.save'))
  await locate('button', t('aircraft:viewPhoto')).waitFor()
  await capture('photos-aircraft-detail')
  await openApp('sample=demo')
  await locate('button', /^Extra 330, /).waitFor()
  await capture('photos-flight-rows')
  await openTab('Aircraft')
  await capture('photos-aircraft-rows')
}

export async function captureFlightPhotos(driver) {
  const { page, t, locate, openApp, press, scrollTo, capture } = driver
  const firstThumbnailName = t('photos:view', { number: 1 })
  const waitForPhoto = (number) =>
    locate('heading', t('photos:position', { number, total: 3 })).waitFor()

  await saveFlightWithPhotos(driver)
  await press(/^Extra 330, .*Golden hour/)
  await scrollTo(firstThumbnailName)
  await capture('photos-flight-detail')
  await press(firstThumbnailName)
  await capture('photos-viewer')
  await dragFingers(page, [0.6, 0.4], [0.75, 0.95])
  await capture('photos-viewer-pinched')
  await dragFingers(page, [0.1, 0.48], [0.9, 0.52])
  await dragFingers(page, [0.8, 0.2])
  await waitForPhoto(2)
  await capture('photos-viewer-swiped')
  await locate('img', t('photos:label', { count: 1 })).dblclick()
  await capture('photos-viewer-double-tapped')

  // The preview keeps its files in IndexedDB, apart from the records.
  await page.evaluate(() => {
    globalThis.indexedDB.deleteDatabase('wingtally-demo')
  })
  await openApp('sample=demo')
  await press(/^Extra 330, .*Golden hour/)
  await scrollTo(firstThumbnailName)
  await capture('photos-missing')
  await press(firstThumbnailName)
  await capture('photos-viewer-missing')
  await dragFingers(page, [0.8, 0.2])
  await waitForPhoto(2)
}

export async function captureLockedPhotos({ t, openApp, press, scrollTo, capture }) {
  await openApp('sample=demo&billing=refunded')
  await press(t('flights:log'))
  await scrollTo(t('photos:add'))
  await capture('photos-locked')
  await press(t('photos:add'))
  await press(new RegExp(`^${t('premium:unlock')}`))
  await capture('photos-source')
}
