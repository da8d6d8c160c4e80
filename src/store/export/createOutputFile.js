import { ignoreError } from '../../utils/async'
import { createTemporaryDirectory } from '../temporaryFiles'

/**
 * Runs `writeFile(path)` with a path that `Sharing` can serve. A failure leaves no partial file.
 *
 * @returns {Promise<import('../../ServicesContext').OutputFile>}
 */
export async function createOutputFile(files, { fileName, mimeType }, writeFile) {
  const outputDirectory = await createTemporaryDirectory(files)
  const path = `${outputDirectory}/${fileName}`
  try {
    await writeFile(path)
    return { path, mimeType }
  } catch (error) {
    await files.remove(outputDirectory).catch(ignoreError)
    throw error
  }
}
