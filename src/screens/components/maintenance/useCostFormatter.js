import { useSelector } from 'react-redux'

import { useFormatters } from '../../../i18n'
import { selectCurrencyCode } from '../../../store/settings'

/** Returns a function that formats cents in the logbook's currency. */
export function useCostFormatter() {
  const { formatCost } = useFormatters()
  const currencyCode = useSelector(selectCurrencyCode)
  return (costCents) => formatCost(costCents, currencyCode)
}
