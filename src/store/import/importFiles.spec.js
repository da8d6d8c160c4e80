import { startImport } from '../../../test/startImport'
import { MAX_IMPORT_FILE_BYTES } from '../../formats/import'

import { readImportFiles } from './index'

async function prepareRead(...pickedFiles) {
  const { services, runUseCase } = await startImport()
  const { documentPicker, files } = services
  documentPicker.queuePick(pickedFiles.map((file) => ({ name: 'a.csv', content: 'abc', ...file })))
  const documents = await documentPicker.pickDocuments('csv')
  return {
    files,
    copyDocument: jest.spyOn(documentPicker, 'copyDocument'),
    readBytes: jest.spyOn(files, 'readBytes'),
    readFiles: () => runUseCase(readImportFiles, { documents }),
  }
}

describe('readImportFiles', () => {
  it('reads each document and removes its temporary copy', async () => {
    const { files, readFiles } = await prepareRead({}, { byteCount: null })

    expect((await readFiles()).map(({ bytes }) => bytes.length)).toEqual([3, 3])
    expect(await files.listDirectory(`${files.cacheDirectory}/temporary`)).toEqual([])
  })

  it.each([
    ['fileTooLarge', MAX_IMPORT_FILE_BYTES + 1],
    ['emptyFile', 0],
  ])('refuses with %s before copying', async (refusalCause, byteCount) => {
    const { copyDocument, readFiles } = await prepareRead({ byteCount })

    expect(await readFiles()).toMatchObject([{ refusalCause }])
    expect(copyDocument).not.toHaveBeenCalled()
  })

  it('refuses a large document of unknown size before reading it', async () => {
    const content = new Uint8Array(MAX_IMPORT_FILE_BYTES + 1)
    const { readBytes, readFiles } = await prepareRead({ content, byteCount: null })

    expect(await readFiles()).toMatchObject([{ refusalCause: 'fileTooLarge' }])
    expect(readBytes).not.toHaveBeenCalled()
  })

  it('refuses a selection over the total limit before copying', async () => {
    const { copyDocument, readFiles } = await prepareRead(
      ...Array(6).fill({ byteCount: MAX_IMPORT_FILE_BYTES }),
    )

    await expect(readFiles()).rejects.toMatchObject({ code: 'selectionTooLarge' })
    expect(copyDocument).not.toHaveBeenCalled()
  })

  it('reads the other documents if one cannot be copied', async () => {
    const { copyDocument, readFiles } = await prepareRead({}, {})
    copyDocument.mockRejectedValueOnce(new Error('Provider is offline'))

    expect((await readFiles()).map((file) => file.refusalCause)).toEqual([
      'unreadableFile',
      undefined,
    ])
  })
})
