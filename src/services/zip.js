import { listContents, unzip, zip as zipDirectory } from 'react-native-zip-archive'

/** @type {import('../ServicesContext').Zip} */
export const zip = {
  async createArchive(sourceDirectory, archivePath) {
    await zipDirectory(sourceDirectory, archivePath)
  },

  async listEntries(archivePath) {
    const entries = await listContents(archivePath)
    return entries
      .filter((entry) => !entry.isDirectory)
      .map((entry) => ({ path: entry.path, byteCount: entry.size }))
  },

  async extractArchive(archivePath, outputDirectory) {
    await unzip(archivePath, outputDirectory)
  },
}
