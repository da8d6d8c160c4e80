import memoize from 'lodash/memoize'

import { CENTS_PER_UNIT } from '../domain/cost'
import { splitDuration } from '../domain/duration'

const SIZE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes']
const SIZE_UNIT_FACTOR = 1000

export function createNumberFormatters({ t, language }) {
  // Constructing an Intl.NumberFormat costs far more than formatting with it.
  const getDecimalFormat = memoize(
    (maximumFractionDigits) => new Intl.NumberFormat(language, { maximumFractionDigits }),
  )
  const getCurrencyFormat = memoize(
    (currency) => new Intl.NumberFormat(language, { style: 'currency', currency }),
  )

  function formatNumber(value, { maximumFractionDigits = 1 } = {}) {
    return getDecimalFormat(maximumFractionDigits).format(value)
  }

  /** @param {number} cents Hundredths of the currency's main unit, in every currency. */
  function formatCost(cents, currencyCode) {
    return getCurrencyFormat(currencyCode).format(cents / CENTS_PER_UNIT)
  }

  function formatByteCount(byteCount) {
    let size = byteCount
    let unitIndex = 0
    while (Math.round(size) >= SIZE_UNIT_FACTOR && unitIndex < SIZE_UNITS.length - 1) {
      size /= SIZE_UNIT_FACTOR
      unitIndex += 1
    }
    const value = formatNumber(size, { maximumFractionDigits: size < 100 ? 1 : 0 })
    return t(`format:size.${SIZE_UNITS[unitIndex]}`, { value })
  }

  /** For screen readers, which would read "0:06:12" as a time of day. */
  function formatSpokenDuration(durationSec) {
    const phrases = Object.entries(splitDuration(Math.floor(durationSec)))
      .filter(([, count]) => count > 0)
      .map(([unit, count]) => t(`format:duration.${unit}`, { count }))
    return phrases.join(' ') || t('format:duration.seconds', { count: 0 })
  }

  return {
    formatNumber,
    formatCost,
    formatByteCount,
    formatSpokenDuration,
    // Intl.NumberFormat has no formatToParts on iOS.
    decimalSeparator: formatNumber(1.5)[1],
  }
}
