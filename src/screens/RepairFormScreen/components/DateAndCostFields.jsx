import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { formatCostEntry } from '../../../domain/cost'
import { useFormatters } from '../../../i18n'
import { selectCurrencyCode } from '../../../store/settings'
import { DateField } from '../../../ui'
import FormField from '../../components/forms/FormField'

export default function DateAndCostFields() {
  const { t } = useTranslation('maintenance')
  const { decimalSeparator } = useFormatters()
  const currencyCode = useSelector(selectCurrencyCode)

  return (
    <>
      <FormField name="date" component={DateField} label={t('repair.date')} />
      <FormField
        name="costCents"
        label={t('repair.optionalCost')}
        placeholder={formatCostEntry(0, decimalSeparator)}
        unit={currencyCode}
        inputMode="decimal"
      />
    </>
  )
}
