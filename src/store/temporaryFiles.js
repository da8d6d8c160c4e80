import { ignoreError } from '../utils/async'
import { createId } from '../utils/createId'

function getTemporaryRoot(files) {
  return `${files.cacheDirectory}/temporary`
}

/** A new empty directory. It lasts until the next launch, since a share target can read it late. */
export async function createTemporaryDirectory(files) {
  const directory = `${getTemporaryRoot(files)}/${createId()}`
  await files.createDirectory(directory)
  return directory
}

/** Runs `operation(directory)` with a new empty directory, and removes it afterwards. */
export async function runInTemporaryDirectory(files, operation) {
  const directory = await createTemporaryDirectory(files)
  try {
    return await operation(directory)
  } finally {
    await files.remove(directory).catch(ignoreError)
  }
}

export function removeTemporaryFiles(files) {
  return files.remove(getTemporaryRoot(files))
}
