import { keepLocalCopy, pick, saveDocuments, types } from '@react-native-documents/picker'

import { createDocumentPicker, saveFile } from './documents'

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  types: require('react-native').Platform.select({
    ios: { allFiles: 'public.item', zip: 'public.zip-archive' },
    android: { allFiles: '*/*', zip: 'application/zip' },
  }),
}))

// Not an `Error` instance on iOS.
const CANCELLATION = { code: 'OPERATION_CANCELED' }

const files = { copyFile: jest.fn(), remove: jest.fn(), writeText: jest.fn() }
const { copyDocument, pickDocuments } = createDocumentPicker(files)

beforeEach(() => jest.resetAllMocks())

describe('pickDocuments', () => {
  it('accepts several files of any type for an import', async () => {
    pick.mockResolvedValue([{ uri: 'content://docs/1', name: 'log.csv', size: 12 }])

    expect(await pickDocuments('csv')).toEqual([
      { uri: 'content://docs/1', name: 'log.csv', byteCount: 12 },
    ])
    expect(pick).toHaveBeenCalledWith({
      type: [types.allFiles],
      allowMultiSelection: true,
    })
  })

  it('names a document without metadata after its URI', async () => {
    pick.mockResolvedValue([{ uri: 'content://docs/41', name: null, size: null }])

    expect(await pickDocuments('zip')).toMatchObject([{ name: '41', byteCount: null }])
  })

  it('resolves no documents when cancelled', async () => {
    pick.mockRejectedValue(CANCELLATION)

    expect(await pickDocuments('zip')).toEqual([])
  })

  it('rejects with any other error', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' })

    await expect(pickDocuments('zip')).rejects.toEqual({ code: 'NULL_PRESENTER' })
  })
})

describe('copyDocument', () => {
  const picked = { uri: 'content://docs/1', name: '../log.csv', byteCount: 12 }

  beforeEach(() => {
    keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => [
      { status: 'success', localUri: `file:///app%20cache/uuid/${fileName}` },
    ])
  })

  it('copies through a temporary path that excludes the name of the document', async () => {
    await copyDocument(picked, '/import.csv')

    expect(files.copyFile).toHaveBeenCalledWith('/app cache/uuid/document', '/import.csv')
  })

  it('removes the temporary directory even if the target cannot be written', async () => {
    files.copyFile.mockRejectedValue(new Error('No space left'))

    await expect(copyDocument(picked, '/import.csv')).rejects.toThrow('No space left')
    expect(files.remove).toHaveBeenCalledWith('/app cache/uuid')
  })

  it('rejects if the provider cannot deliver the document', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Offline' }])

    await expect(copyDocument(picked, '/import.csv')).rejects.toThrow('Offline')
  })

  it('writes an empty file for an empty document', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }])

    await copyDocument({ ...picked, byteCount: 0 }, '/import.csv')

    expect(files.writeText).toHaveBeenCalledWith('/import.csv', '')
  })
})

describe('saveFile', () => {
  const file = { path: '/cache/backup.zip', mimeType: 'application/zip' }

  it('saves a copy under the base name of the file', async () => {
    saveDocuments.mockResolvedValue([{ error: null }])

    expect(await saveFile(file)).toBe('completed')
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/backup.zip'],
      fileName: 'backup.zip',
      mimeType: 'application/zip',
      copy: true,
    })
  })

  it('reports a dismissed dialog as cancelled', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION)

    expect(await saveFile(file)).toBe('cancelled')
  })

  it('rejects if the result holds a write error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No space left' }])

    await expect(saveFile(file)).rejects.toThrow('No space left')
  })
})
