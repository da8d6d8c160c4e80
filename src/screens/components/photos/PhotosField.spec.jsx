import { act, screen } from '@testing-library/react-native'
import times from 'lodash/times'

import { buildFlight, buildPhoto, DEFAULT_AIRCRAFT } from '../../../../test/builders'
import { getButton, getTab, getToast, queryButton } from '../../../../test/queries'
import { advanceTime, renderApp, restartApp } from '../../../../test/renderApp'

const RESIZE_DURATION_MS = 5000

async function renderLog({ photoCount = 0, isPremium = true } = {}) {
  const photos = times(photoCount, () => buildPhoto())
  const flights = [buildFlight({ photoIds: photos.map((photo) => photo.id) })]
  const { user, services } = await renderApp({ flights, photos, isPremium })
  return { ...services, user, photos }
}

const openFlight = (user) => user.press(getButton(/^Extra 330, /))

async function renderFlightForm(options) {
  const app = await renderLog(options)
  await openFlight(app.user)
  await app.user.press(getButton('Edit'))
  return app
}

async function addPhotos(user, sourceLabel = 'Choose from library') {
  await user.press(getButton('Add photo'))
  await user.press(getButton(sourceLabel))
}

function listAllFilePaths(files) {
  return [files.dataDirectory, files.cacheDirectory].flatMap(files.listFilePaths)
}

const getViewedUri = () => screen.getByRole('img', { name: 'Photo' }).props.source.uri

describe('photos in a form', () => {
  it('saves a camera photo of an aircraft, and removes the temporary file', async () => {
    const { user, services } = await renderApp({ aircraft: [DEFAULT_AIRCRAFT], isPremium: true })
    await user.press(getTab('Aircraft'))
    await user.press(getButton(/^Extra 330, /))
    await user.press(getButton('Edit'))
    services.photoPicker.queuePick()

    await addPhotos(user, 'Take a photo')
    await user.press(getButton('Save aircraft'))
    await user.press(getButton('View photo'))

    const paths = listAllFilePaths(services.files)
    expect(paths).toEqual([expect.stringContaining('/data/photos/')])
    expect(getViewedUri()).toBe(`file://${paths[0]}`)
  })

  it('stops at 10 photos for a flight', async () => {
    const { user, photoPicker } = await renderFlightForm({ photoCount: 8 })
    photoPicker.queuePick([{}, {}, {}])

    await addPhotos(user)

    expect(screen.getByText('10/10')).toBeOnTheScreen()
    expect(queryButton('Add photo')).not.toBeOnTheScreen()
  })

  it('deletes the file of a removed photo on save', async () => {
    const { user, files, photos } = await renderFlightForm({ photoCount: 2 })

    await user.press(getButton('Remove photo 1'))
    await user.press(getButton('Save flight'))

    expect(listAllFilePaths(files)).toEqual([`${files.dataDirectory}/${photos[1].path}`])
  })

  it('leaves the files as they were when the form is discarded', async () => {
    const { user, files, photoPicker } = await renderFlightForm({ photoCount: 1 })
    const previousPaths = listAllFilePaths(files)
    photoPicker.queuePick([{}, {}])
    await addPhotos(user)
    await user.press(getButton('Remove photo 1'))

    await user.press(getButton('Close'))
    await user.press(getButton('Discard'))

    expect(listAllFilePaths(files)).toEqual(previousPaths)
  })

  it('removes the files of a pick that completes after the form has closed', async () => {
    const { user, files, photoPicker } = await renderFlightForm()
    const { pickPhotos } = photoPicker
    photoPicker.pickPhotos = (request) =>
      new Promise((resolve) => setTimeout(resolve, RESIZE_DURATION_MS, request)).then(pickPhotos)
    photoPicker.queuePick()
    await addPhotos(user)
    expect(getButton('Add photo')).toBeBusy()

    await user.press(getButton('Close'))
    await advanceTime(RESIZE_DURATION_MS)

    expect(photoPicker.requests).toHaveLength(1)
    expect(listAllFilePaths(files)).toEqual([])
  })

  it.each([
    ['denied', /no access to the camera or photos/],
    ['unavailable', /No camera is available/],
    ['failed', /could not be added/],
  ])('explains the picker status %s', async (status, expectedText) => {
    const { user, photoPicker } = await renderFlightForm()
    photoPicker.queueFailure(status)

    await addPhotos(user)

    expect(getToast()).toHaveTextContent(expectedText)
  })

  it('cannot be saved while a photo is being resized', async () => {
    const { user, photoPicker } = await renderFlightForm()
    photoPicker.pickPhotos = () => new Promise(() => {})

    await addPhotos(user)

    expect(getButton('Save flight')).toBeDisabled()
  })

  it('reopens the form with its text if the app is killed while the camera is open', async () => {
    const { user, services } = await renderApp({ aircraft: [DEFAULT_AIRCRAFT], isPremium: true })
    await user.press(getButton('Log flight'))
    await user.type(screen.getByLabelText('Notes'), 'Maiden')
    services.photoPicker.pickPhotos = () => new Promise(() => {})
    await addPhotos(user, 'Take a photo')

    await restartApp(services)

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Maiden')
  })

  it('does not reopen the form once the camera has returned', async () => {
    const { user, services } = await renderApp({ aircraft: [DEFAULT_AIRCRAFT], isPremium: true })
    await user.press(getButton('Log flight'))
    await addPhotos(user, 'Take a photo')

    await restartApp(services)

    expect(queryButton('Save flight')).toBeNull()
  })

  it('allows another pick after the picker rejects', async () => {
    const { user, files, photoPicker } = await renderFlightForm()
    photoPicker.queuePick()
    files.failWrites()

    await addPhotos(user)

    expect(getToast()).toHaveTextContent(/could not be added/)
    expect(getButton('Add photo')).toBeEnabled()
  })

  it('shows no error for a cancelled pick', async () => {
    const { user } = await renderFlightForm()

    await addPhotos(user)

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
  })

  it('offers Premium, and continues to the photo sources after the purchase', async () => {
    const { user } = await renderFlightForm({ isPremium: false })

    await user.press(getButton('Add photo'))
    await user.press(getButton(/^Unlock Premium/))

    expect(getButton('Take a photo')).toBeOnTheScreen()
  })
})

describe('stored photos', () => {
  it('open in the viewer at the pressed thumbnail, and page from there', async () => {
    const { user, photos } = await renderLog({ photoCount: 3 })
    await openFlight(user)

    await user.press(getButton('View photo 2'))
    await user.press(getButton('Next photo'))

    expect(screen.getByRole('heading', { name: '3 of 3' })).toBeOnTheScreen()
    expect(getViewedUri()).toContain(photos[2].path)
    expect(getButton('Next photo')).toBeDisabled()
  })

  it('show a placeholder for a missing file, in the thumbnail and the viewer', async () => {
    const { user, files, photos } = await renderLog({ photoCount: 1 })
    await files.remove(`${files.dataDirectory}/${photos[0].path}`)

    await openFlight(user)
    expect(getButton('View photo 1')).toHaveTextContent(/Photo missing/)
    await user.press(getButton('View photo 1'))

    expect(screen.getByText(/^Its file is no longer on this device/)).toBeOnTheScreen()
  })

  it('stay visible after a refund', async () => {
    const { user, billing, photos } = await renderLog({ photoCount: 1 })
    await act(async () => billing.refundPurchase())

    await openFlight(user)
    await user.press(getButton('View photo 1'))

    expect(getViewedUri()).toContain(photos[0].path)
  })
})
