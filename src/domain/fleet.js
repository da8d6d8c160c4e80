import { truncateText } from '../utils/text'

import { MAX_TEXT_LENGTH } from './schemas'

/**
 * Aircraft and batteries share their archive, delete and limit rules.
 *
 * @typedef {'aircraft' | 'batteries'} FleetKind
 */

export const FREE_ACTIVE_LIMIT = { aircraft: 3, batteries: 6 }

const NUMBERED_LABEL_PATTERN = /^(.*?)\s*#(\d{1,4})$/
const MAX_NUMBER_SUFFIX_LENGTH = ' #10000'.length

export function hasStartingTotals(aircraft) {
  return aircraft.startingFlightCount > 0 || aircraft.startingDurationSec > 0
}

/** How many more records of a kind can become active. */
export function countAvailableSlots({ kind, activeCount, isPremium }) {
  return isPremium ? Infinity : Math.max(0, FREE_ACTIVE_LIMIT[kind] - activeCount)
}

function splitNumberedLabel(label) {
  const [, prefix, number] = NUMBERED_LABEL_PATTERN.exec(label) ?? [label, label, '1']
  const maxPrefixLength = MAX_TEXT_LENGTH.batteryLabel - MAX_NUMBER_SUFFIX_LENGTH
  return { prefix: truncateText(prefix, maxPrefixLength), number: Number(number) }
}

/** Labels for copies of a battery. They continue after the highest number in use: "4S #2", "4S #3". */
export function createCopyLabels(label, existingLabels, copyCount) {
  const { prefix } = splitNumberedLabel(label)
  const usedNumbers = [label, ...existingLabels]
    .map(splitNumberedLabel)
    .filter((existing) => existing.prefix === prefix)
    .map((existing) => existing.number)
  const firstNumber = Math.max(...usedNumbers) + 1
  return Array.from({ length: copyCount }, (_, index) => `${prefix} #${firstNumber + index}`.trim())
}
