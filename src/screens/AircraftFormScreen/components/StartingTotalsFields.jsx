import { useTranslation } from 'react-i18next'

import { Card, FieldRow, Text } from '../../../ui'
import FormField from '../../components/forms/FormField'

const COUNT_INPUT_PROPS = { inputMode: 'numeric', placeholder: '0' }

export default function StartingTotalsFields() {
  const { t } = useTranslation('aircraft')

  return (
    <Card title={t('startingTotals.title')}>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {t('startingTotals.hint')}
      </Text>
      <FormField
        name="startingFlightCount"
        label={t('startingTotals.flights')}
        returnKeyType="next"
        {...COUNT_INPUT_PROPS}
      />
      <FieldRow>
        <FormField
          name="startingHours"
          label={t('startingTotals.hours')}
          returnKeyType="next"
          {...COUNT_INPUT_PROPS}
        />
        <FormField
          name="startingMinutes"
          label={t('startingTotals.minutes')}
          {...COUNT_INPUT_PROPS}
        />
      </FieldRow>
    </Card>
  )
}
