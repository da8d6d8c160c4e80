import { View } from 'react-native'
import { useNavigation } from '@react-navigation/native'

import { SPACING, useStyles } from '../../../styles'

import PhotoThumbnail from './PhotoThumbnail'

/** Thumbnails that open the viewer. `children` follow the last one. */
export default function PhotoGrid({ photos, onRemove, children }) {
  const styles = useStyles(createStyles)
  const navigation = useNavigation()

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={photo.id}
          photo={photo}
          number={index + 1}
          onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
          onRemove={onRemove && (() => onRemove(photo))}
        />
      ))}
      {children}
    </View>
  )
}

function createStyles() {
  return { grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm } }
}
