const ASCII_PATTERN = /^[ -~\n]*$/
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g
// Characters that Unicode normalization does not decompose.
const REPLACEMENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', ς: 'σ', '’': "'" }
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g')
const NUMBER_SORT_WIDTH = 12

/** Removes letter case and accents, so that "boig" equals "Böig". */
export function foldText(text) {
  const lowerCaseText = text.toLowerCase()
  if (ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character])
}

/** True if `text` contains `query`, ignoring case and accents. An empty query matches any text. */
export function matchesQuery(text, query) {
  return foldText(text).includes(foldText(query.trim()))
}

/**
 * Locates the first match of `query`, ignoring case and accents.
 *
 * @returns {{ startIndex: number, endIndex: number } | null} Indexes into the unfolded `text`.
 */
export function findMatchRange(text, query) {
  const foldedQuery = foldText(query.trim())
  const foldedStartIndex = foldedQuery === '' ? -1 : foldText(text).indexOf(foldedQuery)
  if (foldedStartIndex === -1) return null

  // Folding changes the length ("ß" becomes "ss"), so both lengths are counted per character.
  const foldedEndIndex = foldedStartIndex + foldedQuery.length
  let foldedLength = 0
  let startIndex = 0
  let endIndex = 0
  for (const character of text) {
    const characterLength = foldText(character).length
    if (foldedLength >= foldedEndIndex && characterLength > 0) break
    foldedLength += characterLength
    endIndex += character.length
    if (foldedLength <= foldedStartIndex) startIndex = endIndex
  }
  return { startIndex, endIndex }
}

/** A sort key that ignores case and accents and orders numbers by value: "#2" before "#10". */
export function getNaturalSortKey(text) {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(NUMBER_SORT_WIDTH, '0'))
}

/** Keeps at most `maxLength` code units, without half a surrogate pair or trailing white space. */
export function truncateText(text, maxLength) {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd()
}

/** Joins the non-empty parts of a subtitle: "4S #2 · North Field". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ')
}

/** Joins the non-empty parts of an accessibility label, with a pause between them. */
export function joinSpokenParts(...parts) {
  return parts.filter(Boolean).join(', ')
}
