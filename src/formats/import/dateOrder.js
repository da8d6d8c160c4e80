import maxBy from 'lodash/maxBy'

const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst']

/**
 * Finds the one order in which all dates of a file are valid. Dotted dates are day first unless
 * the file shows otherwise, because no locale writes them month first.
 *
 * @param {{ line: number, dateText: string, date: import('./dates').ParsedDate }[]} records
 * @param {string} [answer] The pilot's choice.
 * @returns {{ value: string, question?: import('./index').Question }}
 */
export function resolveDateOrder(records, answer) {
  if (answer) return { value: answer }
  const orderedRecords = records.filter(({ date }) => dependsOnOrder(date))
  if (orderedRecords.length === 0) return { value: 'dayFirst' }

  const candidates = DATE_ORDERS.map((order) => ({
    order,
    validCount: orderedRecords.filter(({ date }) => date[order]).length,
  })).filter(({ validCount }) => validCount > 0)
  const value = maxBy(candidates, 'validCount').order
  if (value === 'dayFirst' && orderedRecords.every(({ date }) => date.isDotted)) return { value }

  const fullMatches = candidates.filter(({ validCount }) => validCount === orderedRecords.length)
  const choices = (fullMatches.length > 0 ? fullMatches : candidates).map(({ order }) => order)
  const example = orderedRecords.find(({ date }) =>
    choices.some((order) => date[order] !== date[value]),
  )
  if (!example) return { value }
  const { line, dateText } = example
  return {
    value,
    question: { option: 'dateOrder', line, value: dateText, choices, suggestion: value },
  }
}

function dependsOnOrder({ dayFirst, monthFirst, yearFirst }) {
  return dayFirst !== monthFirst || dayFirst !== yearFirst
}
