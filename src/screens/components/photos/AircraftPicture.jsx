import { AircraftAvatar } from '../../../ui'

import { usePhotoUri } from './usePhotoUri'

function PhotoAvatar({ photoPath, ...avatarProps }) {
  return <AircraftAvatar photoUri={usePhotoUri({ path: photoPath })} {...avatarProps} />
}

/** An aircraft's photo, or its silhouette. A row without a photo does not subscribe to the store. */
export default function AircraftPicture({ type, photoPath, size }) {
  if (!photoPath) return <AircraftAvatar type={type} size={size} />
  return <PhotoAvatar type={type} photoPath={photoPath} size={size} />
}
