import { View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { AIRCRAFT_TYPES } from '../../../domain/schemas'
import { RADIUS, SPACING, useStyles } from '../../../styles'
import { AircraftAvatar, Field, Text, Touchable } from '../../../ui'

export default function AircraftTypeField({ value, onChange }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('aircraft')

  return (
    <Field label={t('form.type')}>
      <View role="radiogroup" aria-label={t('form.type')} style={styles.grid}>
        {AIRCRAFT_TYPES.map((type) => (
          <Touchable
            key={type}
            role="radio"
            label={t(`types.${type}`)}
            aria-checked={type === value}
            onPress={() => onChange(type)}
            style={[styles.tile, type === value && styles.selectedTile]}
          >
            <AircraftAvatar type={type} size={36} />
            <Text variant="label" color={type === value ? 'onPrimaryContainer' : 'onSurface'}>
              {t(`types.${type}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  )
}

function createStyles({ colors, sizeClass }) {
  return {
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    tile: {
      flexGrow: 1,
      flexBasis: sizeClass.isLargeText ? '100%' : '40%',
      flexDirection: sizeClass.isNarrow && !sizeClass.isLargeText ? 'column' : 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      padding: SPACING.md,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
    selectedTile: {
      padding: SPACING.md - 1,
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  }
}
