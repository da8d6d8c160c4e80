import { useGetPhotoUriQuery } from '../../../store/photos'

/** The image URI of a stored or picked photo: undefined while loading, null if the file is missing. */
export function usePhotoUri({ path, temporaryPath }) {
  const skip = !path && !temporaryPath
  const { currentData, isError } = useGetPhotoUriQuery({ path, temporaryPath }, { skip })
  return isError ? null : currentData
}
