import { useState } from 'react'
import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { countAvailableSlots, createCopyLabels } from '../../../domain/fleet'
import { useAddBatteryCopiesMutation, useListFleetQuery } from '../../../store/fleet'
import { selectIsPremium } from '../../../store/premium'
import { SPACING, useStyles } from '../../../styles'
import { Banner, Dialog, IconButton, Text, useToast } from '../../../ui'
import { createId } from '../../../utils/createId'
import { useWrite } from '../../hooks/useWrite'

const MAX_COPY_COUNT = 20

export default function CopiesDialog({ battery, onClose }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('batteries')
  const showToast = useToast()
  const runWrite = useWrite()
  const isPremium = useSelector(selectIsPremium)
  const { data: batteries = [] } = useListFleetQuery('batteries')
  const [addBatteryCopies] = useAddBatteryCopiesMutation()
  // The ids exist before the write, so a double tap adds the copies once.
  const [copyIds, setCopyIds] = useState(() => [createId()])

  const count = copyIds.length
  const existingLabels = batteries.map((existing) => existing.label)
  const labels = createCopyLabels(battery.label, existingLabels, count)
  const activeCount = batteries.filter((existing) => !existing.archived).length
  const slotCount = countAvailableSlots({ kind: 'batteries', activeCount, isPremium })

  async function addCopies() {
    if (await runWrite(addBatteryCopies, { id: battery.id, copyIds })) {
      onClose()
      showToast({ message: t('copies.added', { count }) })
    }
  }

  return (
    <Dialog
      isOpen
      title={t('copies.title')}
      message={t('copies.message')}
      onClose={onClose}
      actions={[
        { label: t('ui:cancel'), onPress: onClose },
        { label: t('copies.confirm', { count }), variant: 'primary', onPress: addCopies },
      ]}
    >
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          variant="tonal"
          label={t('copies.decrease')}
          disabled={count === 1}
          onPress={() => setCopyIds(copyIds.slice(1))}
        />
        <Text variant="readout">{count}</Text>
        <IconButton
          icon="plus"
          variant="tonal"
          label={t('copies.increase')}
          disabled={count === MAX_COPY_COUNT}
          onPress={() => setCopyIds([...copyIds, createId()])}
        />
      </View>
      <Text variant="bodyStrong" aria-live="polite" style={styles.preview}>
        {count === 1 ? labels[0] : t('copies.range', { first: labels[0], last: labels.at(-1) })}
      </Text>
      {count > slotCount && (
        <Banner
          icon="lock-outline"
          message={t(slotCount === 0 ? 'copies.noSlots' : 'copies.slots', { count: slotCount })}
        />
      )}
    </Dialog>
  )
}

function createStyles() {
  return {
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xl,
    },
    preview: { textAlign: 'center' },
  }
}
