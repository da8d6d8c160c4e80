import { unzipSync, zipSync } from 'fflate'

import { getParentPath } from './files'

function isFileEntry({ name }) {
  return !name.endsWith('/')
}

/**
 * `Zip` with real archives, over the result of `createMemoryFiles`.
 *
 * @param {{ zip?: Function, unzip?: Function }} [codec] Replaces `zipSync` and `unzipSync`, and can
 *   return promises.
 */
export function createZip(files, { zip = zipSync, unzip = unzipSync } = {}) {
  return {
    async createArchive(sourceDirectory, archivePath) {
      if (await files.exists(archivePath)) throw new Error(`archivePath "${archivePath}" exists`)
      if (!(await files.exists(sourceDirectory))) {
        throw new Error(`sourceDirectory "${sourceDirectory}" does not exist`)
      }
      const bytesByName = {}
      for (const path of files.listFilePaths(sourceDirectory)) {
        bytesByName[path.slice(sourceDirectory.length + 1)] = await files.readBytes(path)
      }
      await files.writeBytes(archivePath, await zip(bytesByName))
    },

    async listEntries(archivePath) {
      const headers = []
      // A filter that accepts nothing visits each header and inflates no entry.
      unzipSync(await files.readBytes(archivePath), {
        filter(header) {
          headers.push(header)
          return false
        },
      })
      return headers
        .filter(isFileEntry)
        .map(({ name, originalSize }) => ({ path: name, byteCount: originalSize }))
    },

    async extractArchive(archivePath, outputDirectory) {
      // Android does not create the directory of an empty directory entry.
      const bytesByName = await unzip(await files.readBytes(archivePath), { filter: isFileEntry })
      await files.createDirectory(outputDirectory)
      for (const [name, bytes] of Object.entries(bytesByName)) {
        // `files` rejects a ".." segment, as both platforms reject path traversal.
        const path = `${outputDirectory}/${name}`
        await files.createDirectory(getParentPath(path))
        await files.writeBytes(path, bytes)
      }
    },
  }
}
