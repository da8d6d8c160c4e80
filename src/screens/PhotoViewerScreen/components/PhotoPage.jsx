import { useState } from 'react'
import { Image, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'

import { useStyles } from '../../../styles'
import { EmptyState, LoadingState } from '../../../ui'
import { usePhotoUri } from '../../components/photos/usePhotoUri'
import { useZoomGesture } from '../useZoomGesture'

export default function PhotoPage({ photo, onSwipe }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('photos')
  const uri = usePhotoUri(photo)
  const [frame, setFrame] = useState({ width: 0, height: 0 })
  const { gesture, animatedStyle } = useZoomGesture(photo, frame, onSwipe)

  if (uri === undefined) return <LoadingState />

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setFrame({ width: layout.width, height: layout.height })
        }
        style={styles.frame}
      >
        <Animated.View style={[styles.fill, animatedStyle]}>
          {uri === null ? (
            <EmptyState
              icon="image-off-outline"
              title={t('missing')}
              message={t('missingMessage')}
            />
          ) : (
            <Image
              accessible
              role="img"
              aria-label={t('label', { count: 1 })}
              source={{ uri }}
              resizeMode="contain"
              style={styles.fill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

function createStyles() {
  return { frame: { flex: 1, overflow: 'hidden' }, fill: { flex: 1 } }
}
