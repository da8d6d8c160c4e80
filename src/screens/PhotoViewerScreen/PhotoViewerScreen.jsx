import { useLayoutEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ThemeProvider } from '../../styles'
import { Header, Screen } from '../../ui'

import PhotoPage from './components/PhotoPage'

/** Shows the params `photos` one at a time, from `initialIndex`, on a dark background. */
export default function PhotoViewerScreen({ navigation, route }) {
  const { t } = useTranslation('photos')
  const { photos, initialIndex } = route.params
  const [index, setIndex] = useState(initialIndex)
  const photo = photos[index]

  // On iOS a swipe to the previous photo would also start the stack's back gesture.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation])

  function showAdjacentPhoto(offset) {
    if (photos[index + offset]) setIndex(index + offset)
  }

  const pagingActions = [
    {
      icon: 'chevron-left',
      label: t('previous'),
      disabled: index === 0,
      onPress: () => showAdjacentPhoto(-1),
    },
    {
      icon: 'chevron-right',
      label: t('next'),
      disabled: index === photos.length - 1,
      onPress: () => showAdjacentPhoto(1),
    },
  ]

  return (
    <ThemeProvider colorScheme="dark">
      <Screen>
        <Header
          title={
            photos.length > 1
              ? t('position', { number: index + 1, total: photos.length })
              : t('label', { count: 1 })
          }
          leading={{ icon: 'close', label: t('common:close'), onPress: () => navigation.goBack() }}
          actions={photos.length > 1 ? pagingActions : []}
        />
        <PhotoPage key={photo.id} photo={photo} onSwipe={showAdjacentPhoto} />
      </Screen>
    </ThemeProvider>
  )
}
