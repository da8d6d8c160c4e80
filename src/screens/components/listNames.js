const MAX_LISTED_COUNT = 5

/** "Extra 330, ASW 28", or the first names followed by "and 12 more". */
export function listNames(t, names) {
  const listedNames = names.slice(0, MAX_LISTED_COUNT).join(', ')
  const omittedCount = names.length - MAX_LISTED_COUNT
  return omittedCount > 0
    ? t('common:andMore', { names: listedNames, count: omittedCount })
    : listedNames
}
