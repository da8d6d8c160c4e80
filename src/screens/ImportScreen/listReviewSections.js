import partition from 'lodash/partition'
import sortBy from 'lodash/sortBy'

import { FREE_ACTIVE_LIMIT } from '../../domain/fleet'
import { getUncheckedReason } from '../../domain/importPlan'
import { QUESTION_CAUSES } from '../../formats/import'
import { getNaturalSortKey } from '../../utils/text'
import { FLEET_KINDS } from '../components/fleet/fleetKinds'
import { listNames } from '../components/listNames'

const COLLAPSED_ITEM_COUNT = { aircraft: 6, flights: 50, default: 3 }

/** The sections of the review, as `{ name, rowType, items, note, warning }`. */
export function listReviewSections(t, { review, plan, fileOptions }) {
  const [truncations, problems] = partition(listVisibleErrors(review), { cause: 'textTooLong' })
  const [fileProblems, lineProblems] = partition(problems, isFileProblem)
  const [uncheckedEntries, entries] = partition(plan.entries, getUncheckedReason)
  const hasUnlinkedLabel = plan.batteryLabels.some(({ key }) => !plan.mapping.batteryByKey.get(key))

  return [
    { name: 'problems', rowType: 'error', items: fileProblems.concat(lineProblems) },
    { name: 'truncations', rowType: 'error', items: truncations },
    {
      name: 'aircraft',
      rowType: 'aircraft',
      items: sortNames(plan.aircraftNames),
      warning: describeArchived(t, 'review.archivedAircraft', 'aircraft', plan.newAircraft),
    },
    { name: 'reductions', rowType: 'reduction', items: plan.reductions, note: t('reduction.hint') },
    {
      name: 'batteries',
      rowType: 'batteries',
      items: sortNames(plan.batteryLabels),
      note: hasUnlinkedLabel && t('review.unlinkedBatteries'),
      warning: describeArchived(t, 'review.archivedBatteries', 'batteries', plan.newBatteries),
    },
    {
      name: 'options',
      rowType: 'option',
      items: listOptions(review.files, fileOptions),
      note: describeSkippedLines(t, review.files),
    },
    { name: 'unchecked', rowType: 'flight', items: uncheckedEntries },
    { name: 'flights', rowType: 'flight', items: entries },
  ].filter(({ items }) => items.length > 0)
}

/** The rows of one virtualized list, as `{ id, type, section, item }`. */
export function flattenSections(sections, expandedNames) {
  return sections.flatMap((section) => {
    const { name, rowType, items } = section
    const collapsedCount = COLLAPSED_ITEM_COUNT[name] ?? COLLAPSED_ITEM_COUNT.default
    // The "Show all" row would take as much space as a single hidden item.
    const isCollapsed = items.length > collapsedCount + 1 && !expandedNames.includes(name)
    const visibleItems = isCollapsed ? items.slice(0, collapsedCount) : items
    return [{ id: name, type: 'header', section }].concat(
      visibleItems.map((item, index) => ({ id: `${name}:${index}`, type: rowType, item })),
      isCollapsed ? [{ id: `${name}:showAll`, type: 'showAll', section }] : [],
    )
  })
}

/** An SD card holds many logs of 0 s. They are listed only if no flight was found at all. */
function listVisibleErrors({ errors, files, entries }) {
  const isEmptyLog = ({ cause, fileIndex }) =>
    cause === 'noFlights' && files[fileIndex].kind === 'radioLog'
  return entries.length === 0 ? errors : errors.filter((error) => !isEmptyLog(error))
}

/** These come first, so that a collapsed section does not hide a whole file behind single lines. */
function isFileProblem(error) {
  return error.line === null || QUESTION_CAUSES.includes(error.cause)
}

/** Names without a match come first, because they need the pilot's attention. */
function sortNames(names) {
  return sortBy(names, [
    ({ matchedId }) => matchedId !== null,
    ({ text }) => getNaturalSortKey(text),
  ])
}

function describeArchived(t, messageKey, kind, newRecords) {
  const names = newRecords.filter(({ archived }) => archived).map(FLEET_KINDS[kind].getName)
  if (names.length === 0) return null
  return t(messageKey, { limit: FREE_ACTIVE_LIMIT[kind], names: listNames(t, names) })
}

function describeSkippedLines(t, files) {
  return files
    .filter(({ skippedLines }) => skippedLines.length > 0)
    .map(({ name, skippedLines }) =>
      t('review.skippedLines', {
        file: name,
        count: skippedLines.length,
        lines: listNames(t, skippedLines),
      }),
    )
    .join('\n')
}

/** The columns of each sheet, and each answer that the pilot gave. */
function listOptions(files, fileOptions) {
  return files.flatMap((file, fileIndex) => {
    const { fields, ...answers } = fileOptions[fileIndex] ?? {}
    const answerItems = Object.entries(answers)
      .filter(([, answer]) => answer)
      .map(([option, answer]) => ({ file, fileIndex, option, answer }))
    const columnItems = file.columns.length > 0 ? [{ file, fileIndex, option: 'fields' }] : []
    return [...columnItems, ...answerItems]
  })
}
