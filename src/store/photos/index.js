import { api } from '../api'
import { toQueryFn } from '../useCase'

import { resolvePhotoPath } from './photoFiles'

/** Resolves null if the file is missing. */
function getPhotoUri({ services: { files } }, { path, temporaryPath }) {
  return files.getImageUri(temporaryPath ?? resolvePhotoPath(files, path))
}

export const { useGetPhotoUriQuery } = api.injectEndpoints({
  // No tag: photo files are immutable.
  endpoints: (build) => ({ getPhotoUri: build.query({ queryFn: toQueryFn(getPhotoUri) }) }),
})

export * from './photoFiles'
export { saveWithPhotos } from './saveWithPhotos'
