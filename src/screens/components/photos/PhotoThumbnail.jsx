import { Image, StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { RADIUS, SIZES, SPACING, useStyles } from '../../../styles'
import { Icon, Text, Touchable } from '../../../ui'

import { usePhotoUri } from './usePhotoUri'

// Three fit side by side on a screen that is 360 dp wide.
export const THUMBNAIL_SIZE = 104

export default function PhotoThumbnail({ photo, number, onPress, onRemove }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('photos')
  const uri = usePhotoUri(photo)

  return (
    <View>
      <Touchable
        label={t('view', { number })}
        accessibilityHint={uri === null ? t('missing') : undefined}
        onPress={onPress}
        style={styles.tile}
      >
        {Boolean(uri) && (
          <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        )}
        {uri === null && (
          <>
            <Icon name="image-off-outline" />
            <Text variant="caption" color="onSurfaceVariant" style={styles.missingText}>
              {t('missing')}
            </Text>
          </>
        )}
      </Touchable>
      {onRemove && (
        <Touchable label={t('remove', { number })} onPress={onRemove} style={styles.removeButton}>
          <View style={styles.removeBadge}>
            <Icon name="close" size={18} color="inverseOnSurface" />
          </View>
        </Touchable>
      )}
    </View>
  )
}

function createStyles({ colors }) {
  const centered = { alignItems: 'center', justifyContent: 'center' }
  return {
    tile: {
      ...centered,
      width: THUMBNAIL_SIZE,
      height: THUMBNAIL_SIZE,
      gap: SPACING.xs,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surfaceVariant,
    },
    missingText: { textAlign: 'center' },
    removeButton: {
      ...centered,
      position: 'absolute',
      top: 0,
      right: 0,
      width: SIZES.touchTarget,
      height: SIZES.touchTarget,
      borderRadius: RADIUS.full,
    },
    removeBadge: {
      padding: SPACING.xs,
      borderRadius: RADIUS.full,
      backgroundColor: colors.inverseSurface,
    },
  }
}
