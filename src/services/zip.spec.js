import { listContents, unzip } from 'react-native-zip-archive'

import { zip } from './zip'

jest.mock('react-native-zip-archive', () => ({ listContents: jest.fn(), unzip: jest.fn() }))

it('lists files with their uncompressed size, and no directories', async () => {
  listContents.mockResolvedValue([
    { path: 'photos/', size: 0, compressedSize: 0, isDirectory: true },
    { path: 'photos/a.jpg', size: 90, compressedSize: 80, isDirectory: false },
  ])

  expect(await zip.listEntries('/backup.zip')).toEqual([{ path: 'photos/a.jpg', byteCount: 90 }])
})

it('rejects if extraction fails', async () => {
  unzip.mockRejectedValue(new Error('Unsafe entry path'))

  await expect(zip.extractArchive('/backup.zip', '/output')).rejects.toThrow('Unsafe entry path')
})
