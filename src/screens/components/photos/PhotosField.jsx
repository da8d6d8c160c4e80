import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsPremium } from '../../../store/premium'
import { RADIUS, SPACING, useStyles } from '../../../styles'
import { Field, Icon, OptionSheet, Spinner, Text, Touchable } from '../../../ui'
import { useBlockSubmit } from '../forms/useBlockSubmit'
import { useRequirePremium } from '../premium/PremiumGateProvider'

import PhotoGrid from './PhotoGrid'
import { THUMBNAIL_SIZE } from './PhotoThumbnail'
import { usePhotoPicker } from './usePhotoPicker'

export default function PhotosField({ value: photos, onChange, maxCount }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('photos')
  const isPremium = useSelector(selectIsPremium)
  const requirePremium = useRequirePremium()
  const { isPicking, pickPhotos } = usePhotoPicker()
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false)
  useBlockSubmit(isPicking)

  async function openSourceSheet() {
    if (await requirePremium('photos')) setIsSourceSheetOpen(true)
  }

  async function addPhotos(source) {
    const pickedPhotos = await pickPhotos({ source, maxCount: maxCount - photos.length })
    if (pickedPhotos.length > 0) onChange([...photos, ...pickedPhotos])
  }

  function removePhoto({ id }) {
    onChange(photos.filter((photo) => photo.id !== id))
  }

  const addIcon = isPremium ? 'camera-plus-outline' : 'lock-outline'
  return (
    <Field
      label={t('label', { count: maxCount })}
      detail={maxCount > 1 && photos.length > 0 && `${photos.length}/${maxCount}`}
      hint={isPremium ? undefined : t('lockedHint')}
    >
      <PhotoGrid photos={photos} onRemove={isPicking ? undefined : removePhoto}>
        {photos.length < maxCount && (
          <Touchable
            label={t('add')}
            aria-busy={isPicking}
            disabled={isPicking}
            onPress={openSourceSheet}
            style={styles.addTile}
          >
            {isPicking ? <Spinner /> : <Icon name={addIcon} color="primary" />}
            <Text variant="label" color="primary" style={styles.addLabel}>
              {t('add')}
            </Text>
          </Touchable>
        )}
      </PhotoGrid>
      <OptionSheet
        isOpen={isSourceSheetOpen}
        title={t('add')}
        options={[
          { value: 'camera', icon: 'camera-outline', label: t('source.camera') },
          { value: 'library', icon: 'image-multiple-outline', label: t('source.library') },
        ]}
        onSelect={addPhotos}
        onClose={() => setIsSourceSheetOpen(false)}
      />
    </Field>
  )
}

function createStyles({ colors }) {
  return {
    addTile: {
      minWidth: THUMBNAIL_SIZE,
      minHeight: THUMBNAIL_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      padding: SPACING.sm,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outline,
      borderRadius: RADIUS.control,
    },
    addLabel: { textAlign: 'center' },
  }
}
