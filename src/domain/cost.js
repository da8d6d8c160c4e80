import { padTwoDigits } from './time'

export const CENTS_PER_UNIT = 100

// No pattern matches "1.234" or "1,234": the separator could be a decimal or a group separator.
const COST_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{1,2}))?$/,
]

/** Converts a typed amount to cents: null when empty, NaN for invalid or ambiguous text. */
export function parseCostEntry(text) {
  if (text === '') return null
  const match = COST_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean)
  if (!match || !/\d/.test(text)) return NaN
  const [, units, fraction = ''] = match
  return Number(units.replace(/\D/g, '') + fraction.padEnd(2, '0'))
}

/** The inverse of `parseCostEntry`. */
export function formatCostEntry(costCents, decimalSeparator) {
  if (costCents === null) return ''
  const units = Math.floor(costCents / CENTS_PER_UNIT)
  return `${units}${decimalSeparator}${padTwoDigits(costCents % CENTS_PER_UNIT)}`
}

export function sumCostCents(repairs) {
  return repairs.reduce((total, repair) => total + (repair.costCents ?? 0), 0)
}
