import { launchCamera, launchImageLibrary } from 'react-native-image-picker'

import { createPhotoPicker } from './photoPicker'

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}))

const files = { exists: async (path) => path !== '/tmp/missing.jpg', remove: jest.fn() }
const { pickPhotos } = createPhotoPicker(files)

function buildAsset(name, fields) {
  return { uri: `file:///tmp/${name}`, type: 'image/jpeg', width: 2048, height: 1536, ...fields }
}

function pickFromLibrary(response, maxCount = 10) {
  launchImageLibrary.mockResolvedValue(response)
  return pickPhotos({ source: 'library', maxCount })
}

beforeEach(() => jest.resetAllMocks())

it('resolves a resized, re-encoded photo from the camera', async () => {
  launchCamera.mockResolvedValue({ assets: [buildAsset('a.jpg')] })

  expect(await pickPhotos({ source: 'camera', maxCount: 1 })).toEqual({
    status: 'picked',
    photos: [{ path: '/tmp/a.jpg', extension: 'jpg', width: 2048, height: 1536 }],
  })
  expect(launchCamera.mock.lastCall[0]).toMatchObject({
    maxWidth: 2048,
    maxHeight: 2048,
    quality: 0.8,
  })
})

it.each([
  ['image/png', 'png'],
  ['image/gif', 'gif'],
  ['image/heic', 'jpg'],
])('gives %s the extension %s', async (type, expectedExtension) => {
  const { photos } = await pickFromLibrary({ assets: [buildAsset('a', { type })] })

  expect(photos[0].extension).toBe(expectedExtension)
})

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [] }, 'failed'],
])('maps the response %j to the status %s', async (response, expectedStatus) => {
  expect(await pickFromLibrary(response)).toEqual({ status: expectedStatus, photos: [] })
})

it('removes the photos beyond maxCount', async () => {
  const { photos } = await pickFromLibrary(
    { assets: [buildAsset('a.jpg'), buildAsset('b.jpg')] },
    1,
  )

  expect(photos).toMatchObject([{ path: '/tmp/a.jpg' }])
  expect(files.remove.mock.calls).toEqual([['/tmp/b.jpg']])
})

it.each([
  ['has no width', buildAsset('b.jpg', { width: 0 })],
  ['has no file', buildAsset('missing.jpg')],
])('fails and removes the selection if one photo %s', async (_description, asset) => {
  const result = await pickFromLibrary({ assets: [buildAsset('a.jpg'), asset] })

  expect(result).toEqual({ status: 'failed', photos: [] })
  expect(files.remove).toHaveBeenCalledWith('/tmp/a.jpg')
})
