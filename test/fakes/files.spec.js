import { zipSync } from 'fflate'

import { toBytes } from './files'
import { createFakeServices } from '.'

let files, zip, sharing, documentPicker, cacheDirectory

beforeEach(() => {
  const services = createFakeServices()
  files = services.files
  zip = services.zip
  sharing = services.sharing
  documentPicker = services.documentPicker
  cacheDirectory = files.cacheDirectory
})

describe('fake files', () => {
  it('reject a write without a parent directory', async () => {
    await expect(files.writeText(`${cacheDirectory}/missing/a.txt`, '')).rejects.toThrow('ENOENT')
  })

  it('reject a copy onto an existing file', async () => {
    const path = `${cacheDirectory}/a.txt`
    await files.writeText(path, 'a')

    await expect(files.copyFile(path, path)).rejects.toThrow('EEXIST')
  })

  it('reject a path with a URL scheme', async () => {
    await expect(files.remove(`file://${cacheDirectory}`)).rejects.toThrow('EINVAL')
  })

  it('append UTF-8', async () => {
    await files.writeText(`${cacheDirectory}/a.txt`, 'B')
    await files.appendText(`${cacheDirectory}/a.txt`, 'öig')

    expect(await files.listDirectory(cacheDirectory)).toMatchObject([
      { name: 'a.txt', byteCount: 5 },
    ])
  })

  it('invalidate absolute paths when the root directory moves', async () => {
    const previousPath = `${files.dataDirectory}/a.txt`
    await files.writeText(previousPath, 'a')

    files.moveRootDirectory()

    expect(await files.exists(previousPath)).toBe(false)
    expect(await files.readText(`${files.dataDirectory}/a.txt`)).toBe('a')
  })
})

describe('fake zip', () => {
  it('round-trips nested files relative to the source directory', async () => {
    const archivePath = `${cacheDirectory}/a.zip`
    await files.createDirectory(`${cacheDirectory}/source/photos`)
    await files.writeText(`${cacheDirectory}/source/photos/a.jpg`, 'photo')

    await zip.createArchive(`${cacheDirectory}/source`, archivePath)
    await zip.extractArchive(archivePath, `${cacheDirectory}/output`)

    expect(await zip.listEntries(archivePath)).toEqual([{ path: 'photos/a.jpg', byteCount: 5 }])
    expect(await files.readText(`${cacheDirectory}/output/photos/a.jpg`)).toBe('photo')
  })

  it('rejects an entry outside the output directory', async () => {
    const archivePath = `${cacheDirectory}/a.zip`
    await files.writeBytes(archivePath, zipSync({ '../a.txt': toBytes('a') }))

    await expect(zip.extractArchive(archivePath, `${cacheDirectory}/output`)).rejects.toThrow(
      'EINVAL',
    )
  })

  it('rejects a file that is not an archive', async () => {
    await files.writeText(`${cacheDirectory}/a.zip`, 'plain text')

    await expect(zip.listEntries(`${cacheDirectory}/a.zip`)).rejects.toThrow('invalid zip data')
  })
})

describe('fake sharing', () => {
  it('rejects a file outside the cache', async () => {
    const path = `${files.dataDirectory}/a.csv`
    await files.writeText(path, 'a')

    await expect(sharing.shareFile({ path, mimeType: 'text/csv' })).rejects.toThrow('outside')
  })
})

describe('fake document picker', () => {
  it('copies a document only once', async () => {
    documentPicker.queuePick([{ name: 'a.csv', content: 'a' }])
    const [picked] = await documentPicker.pickDocuments('csv')
    await documentPicker.copyDocument(picked, `${cacheDirectory}/a.csv`)

    await expect(documentPicker.copyDocument(picked, `${cacheDirectory}/b.csv`)).rejects.toThrow(
      'already copied',
    )
  })
})
