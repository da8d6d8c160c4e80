import { Platform } from 'react-native'

import BlobUtil from 'react-native-blob-util'

import { createFiles, prepareDataDirectory } from './files'

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { LibraryDir: '/Library', DocumentDir: '/files', CacheDir: '/cache' },
    cp: jest.fn(),
    df: jest.fn(),
    exists: jest.fn(),
    isDir: jest.fn(),
    lstat: jest.fn(),
    mkdir: jest.fn(),
    readFile: jest.fn(),
    readStream: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
  },
  ios: { excludeFromBackupKey: jest.fn() },
}))
jest.mock('react-native-quick-base64', () => ({
  toByteArray: (base64) => new Uint8Array(Buffer.from(base64, 'base64')),
}))

const { fs } = BlobUtil
const files = createFiles()

beforeEach(() => jest.resetAllMocks())

describe('prepareDataDirectory', () => {
  it('creates the data directory in app-private storage', async () => {
    const expectedPath = Platform.select({ ios: '/Library/logbook', android: '/files/logbook' })

    expect(await prepareDataDirectory()).toBe(expectedPath)
    expect(files.dataDirectory).toBe(expectedPath)
    expect(fs.mkdir).toHaveBeenCalledWith(expectedPath)
  })

  it('excludes an existing directory from iCloud backup, on iOS only', async () => {
    fs.mkdir.mockRejectedValue({ code: 'EEXIST' })
    fs.isDir.mockResolvedValue(true)

    await prepareDataDirectory()

    expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
      Platform.select({ ios: [['/Library/logbook']], android: [] }),
    )
  })

  it('rejects if the directory cannot be created', async () => {
    fs.mkdir.mockRejectedValue(new Error('No space left'))
    fs.isDir.mockResolvedValue(false)

    await expect(prepareDataDirectory()).rejects.toThrow('No space left')
  })
})

describe('remove', () => {
  beforeEach(() => fs.unlink.mockRejectedValue(new Error('Failed to delete')))

  it('accepts a missing path', async () => {
    fs.exists.mockResolvedValue(false)

    await expect(files.remove('/cache/export')).resolves.toBeUndefined()
  })

  it('rejects if the path remains', async () => {
    fs.exists.mockResolvedValue(true)

    await expect(files.remove('/cache/export')).rejects.toThrow('Failed to delete')
  })
})

describe('readBytes', () => {
  const chunks = [Buffer.alloc(3 * 1024 * 1024, 7), Buffer.from([1, 2])]
  const largeFile = Buffer.concat(chunks)

  function mockLargeFile(streamedChunks, error) {
    const stream = { onData: jest.fn(), onEnd: jest.fn(), onError: jest.fn() }
    const emitEvent = (name, value) => stream[name].mock.lastCall[0](value)
    stream.open = () => {
      streamedChunks.forEach((chunk) => emitEvent('onData', chunk.toString('base64')))
      emitEvent(error ? 'onError' : 'onEnd', error)
    }
    fs.stat.mockResolvedValue({ size: largeFile.length })
    fs.readStream.mockResolvedValue(stream)
  }

  it('reads a small file in one call', async () => {
    fs.stat.mockResolvedValue({ size: 3 })
    fs.readFile.mockResolvedValue('AP+A')

    expect([...(await files.readBytes('/photo.jpg'))]).toEqual([0, 255, 128])
  })

  it('joins the chunks of a large file', async () => {
    mockLargeFile(chunks)

    expect(largeFile.equals(await files.readBytes('/data.json'))).toBe(true)
  })

  it.each([
    ['fewer', chunks.slice(0, 1)],
    ['more', [...chunks, chunks[1]]],
  ])('rejects a stream with %s bytes than the file size', async (_description, streamedChunks) => {
    mockLargeFile(streamedChunks)

    await expect(files.readBytes('/data.json')).rejects.toThrow(`expected ${largeFile.length}`)
  })

  it('rejects with the error of the stream', async () => {
    mockLargeFile([], new Error('I/O error'))

    await expect(files.readBytes('/data.json')).rejects.toThrow('I/O error')
  })
})

it('does not copy over an existing file', async () => {
  fs.exists.mockResolvedValue(true)

  await expect(files.copyFile('/a.jpg', '/b.jpg')).rejects.toThrow('/b.jpg already exists')
  expect(fs.cp).not.toHaveBeenCalled()
})

it('converts the strings of a directory listing to numbers', async () => {
  fs.lstat.mockResolvedValue([{ filename: 'a.jpg', size: '12', lastModified: '1800000000000' }])

  expect(await files.listDirectory('/photos')).toEqual([
    { name: 'a.jpg', byteCount: 12, modifiedAtMs: 1_800_000_000_000 },
  ])
})

it('reports the free space of internal storage', async () => {
  fs.df.mockResolvedValue(
    Platform.select({
      ios: { free: 5000 },
      android: { internal_free: '5000', external_free: '9' },
    }),
  )

  expect(await files.getFreeByteCount()).toBe(5000)
})

it.each([
  ['an existing', true, 'file:///photos/a.jpg'],
  ['a missing', false, null],
])('resolves the image URI of %s file', async (_description, exists, expectedUri) => {
  fs.exists.mockResolvedValue(exists)

  expect(await files.getImageUri('/photos/a.jpg')).toBe(expectedUri)
})
