import { useState } from 'react'
import { Image, StyleSheet } from 'react-native'

import { SIZES } from '../../styles'

import AircraftSilhouette from './AircraftSilhouette'
import Avatar from './Avatar'

export default function AircraftAvatar({ type, photoUri, size = SIZES.avatar }) {
  // A URI instead of a flag, because a recycled list row keeps its state.
  const [failedUri, setFailedUri] = useState(null)
  return (
    <Avatar tone={type} size={size}>
      {photoUri && photoUri !== failedUri ? (
        <Image
          source={{ uri: photoUri }}
          resizeMethod="resize"
          onError={() => setFailedUri(photoUri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <AircraftSilhouette type={type} size={Math.round(size * 0.72)} />
      )}
    </Avatar>
  )
}
