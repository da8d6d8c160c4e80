import minBy from 'lodash/minBy'

import { parseDate, parseTimeCell } from './dates'
import { parseDuration } from './durations'
import { MAX_TYPICAL_DURATION_SEC } from './durationUnits'
import { getHeaderUnits, matchHeader } from './headers'
import { parseAircraftType, parseId } from './textFields'
import { countSecondsBetween } from './times'

/** The fields that a column can be assigned to. */
export const IMPORT_FIELDS = [
  'date',
  'startTime',
  'landingTime',
  'duration',
  'aircraft',
  'aircraftType',
  'battery',
  'site',
  'conditions',
  'notes',
  'id',
]

const MULTI_COLUMN_FIELDS = ['battery', 'conditions', 'notes']
const SAMPLE_VALUE_COUNT = 3
const DAYTIME_PATTERN = /^(09|1\d|2[01])[:h]\d\d/

/**
 * Assigns a field to each column: the pilot's `fields`, else by header, else by the values.
 *
 * @param {import('./layout').Layout} layout
 * @param {(?string)[]} [fields]
 * @returns {{ columns: import('./index').Column[], question?: import('./index').Question }}
 */
export function resolveColumns({ headerRow, sampleRows, columnCount }, fields) {
  const candidates = Array.from({ length: columnCount }, (_, index) => ({
    header: headerRow?.cells[index] ?? '',
    cells: sampleRows.map(({ cells }) => cells[index] ?? ''),
    field: fields?.[index] ?? null,
    isInferred: false,
  }))
  if (!fields) {
    assignByHeader(candidates)
    assignByValues(candidates)
    inferStartTime(candidates)
  }

  const columns = candidates.map(({ header, cells, field }) => ({
    header,
    sampleValues: [...new Set(cells.filter(Boolean))].slice(0, SAMPLE_VALUE_COUNT),
    field,
  }))
  const inferredColumn = candidates.find(({ isInferred }) => isInferred)
  if (!inferredColumn) return { columns }
  const question = {
    option: 'fields',
    line: sampleRows[0].line,
    value: inferredColumn.cells[0],
    choices: [],
    suggestion: columns.map(({ field }) => field),
  }
  return { columns, question }
}

function assignByHeader(columns) {
  const matches = columns.map((column) => ({ column, ...matchHeader(column.header) }))
  for (const field of IMPORT_FIELDS) {
    const fieldMatches = matches.filter((match) => match.field === field)
    const isMultiColumn =
      MULTI_COLUMN_FIELDS.includes(field) || (field === 'duration' && isSplitDuration(fieldMatches))
    const selectedMatches = isMultiColumn
      ? fieldMatches
      : [selectBestMatch(fieldMatches, field)].filter(Boolean)
    for (const { column } of selectedMatches) column.field = field
  }

  // In full-size logbooks "Type" is the make, such as "Discus".
  const typeColumn = findColumn(columns, 'aircraftType')
  if (typeColumn && !findColumn(columns, 'aircraft') && !typeColumn.cells.some(parseAircraftType)) {
    typeColumn.field = 'aircraft'
  }
  // A date with its time can have the header "Start" or "Time", or an unknown one.
  if (!findColumn(columns, 'date')) {
    const dateColumn = columns.find(
      (column) => [null, 'startTime'].includes(column.field) && matchesMostCells(column, parseDate),
    )
    if (dateColumn) dateColumn.field = 'date'
  }
  for (const { column, field } of matches) {
    if (field === 'time' && !column.field) assignTimeColumn(column, columns)
  }
}

/** True for "Min" beside "Sec" as parts of one duration, false for one duration in two units. */
function isSplitDuration(matches) {
  const units = new Set(matches.map(({ column }) => getHeaderUnits(column.header)[0]))
  if (matches.length < 2 || units.size < matches.length || units.has(undefined)) return false
  return matches.every(
    ({ column }, index) =>
      matchesMostCells(
        column,
        (cell) => /^\d+$/.test(cell) && (index === 0 || Number(cell) < 60),
      ) || !column.cells.some(Boolean),
  )
}

/** "Start" can hold a launch method and "Day" a weekday, so values count before the rank. */
function selectBestMatch(matches, field) {
  const isClockField = field === 'startTime' || field === 'landingTime'
  const parsers = { date: parseDate, duration: parseDuration, id: parseId }
  const parseValue = isClockField ? parseTimeCell : (parsers[field] ?? Boolean)
  const readableMatches = matches.filter(({ column }) => column.cells.some(parseValue))
  if (readableMatches.length > 0 || field === 'id') return minBy(readableMatches, 'rank')
  return matches.find(({ column }) => !isClockField || !matchesMostCells(column, hasNoDigit))
}

/** "Time", "Temps" and "Zeit" name a start or a duration, and "Temps" also the weather. */
function assignTimeColumn(column, columns) {
  const hasStart = hasStartTime(columns)
  const hasDurationUnit = ['minutes', 'seconds'].includes(getHeaderUnits(column.header)[0])

  if (matchesMostCells(column, hasNoDigit)) {
    column.field = /temps/i.test(column.header) ? 'conditions' : null
  } else if (findColumn(columns, 'duration')) {
    column.field = hasStart || hasDurationUnit ? null : 'startTime'
  } else if (hasStart || hasDurationUnit) {
    column.field = 'duration'
  } else if (findColumn(columns, 'landingTime') || !matchesMostCells(column, parseDuration)) {
    column.field = 'startTime'
  } else {
    const canBeStart = matchesMostCells(column, (cell) => DAYTIME_PATTERN.test(cell))
    const hasOtherDuration = findUnassignedColumns(columns, parseDuration).length > 1
    column.field = canBeStart && hasOtherDuration ? 'startTime' : 'duration'
    column.isInferred = canBeStart
  }
}

/** Fills in a duration that no header names. The pilot confirms these assignments. */
function assignByValues(columns) {
  const dateColumn = findColumn(columns, 'date')
  if (!dateColumn || findColumn(columns, 'duration') || findColumn(columns, 'landingTime')) return
  const inferField = (field, column) => {
    if (column && !findColumn(columns, field)) Object.assign(column, { field, isInferred: true })
  }

  inferField('id', findUnassignedColumns(columns, parseId)[0])
  const clockColumns = findUnassignedColumns(
    columns,
    (cell) => /[:h]/i.test(cell) && parseTimeCell(cell),
  )
  const hasOtherTimeValue = findUnassignedColumns(
    columns,
    (cell) => parseDuration(cell) ?? parseTimeCell(cell),
  ).some((column) => columns.indexOf(column) > columns.indexOf(clockColumns[0]))
  if (hasOtherTimeValue && !matchesMostCells(dateColumn, parseTimeCell)) {
    inferField('startTime', clockColumns[0])
  }

  const startColumn = findColumn(columns, 'startTime') ?? dateColumn
  const landingColumn = clockColumns.find((column) => followsStart(column, startColumn))
  inferField('landingTime', landingColumn)
  // Numbers before the date are usually a running flight number.
  const trailingColumns = columns.slice(columns.indexOf(dateColumn))
  if (!landingColumn)
    inferField('duration', findUnassignedColumns(trailingColumns, parseDuration)[0])
  inferField('aircraft', findUnassignedColumns(columns, isName)[0])
}

/** A column of times of day under an unknown header is probably the start. */
function inferStartTime(columns) {
  if (hasStartTime(columns)) return
  const [column] = findUnassignedColumns(
    columns,
    (cell) => DAYTIME_PATTERN.test(cell) && parseTimeCell(cell),
  )
  if (column) Object.assign(column, { field: 'startTime', isInferred: true })
}

function hasStartTime(columns) {
  const dateColumn = findColumn(columns, 'date')
  return (
    findColumn(columns, 'startTime') || (dateColumn && matchesMostCells(dateColumn, parseTimeCell))
  )
}

function followsStart(column, startColumn) {
  return matchesMostCells(column, (cell, rowIndex) => {
    const startTime = parseTimeCell(startColumn.cells[rowIndex])
    const landingTime = parseTimeCell(cell)
    const elapsedSec = startTime && landingTime ? countSecondsBetween(startTime, landingTime) : 0
    return elapsedSec > 0 && elapsedSec <= MAX_TYPICAL_DURATION_SEC
  })
}

function findColumn(columns, field) {
  return columns.find((column) => column.field === field)
}

function findUnassignedColumns(columns, isMatch) {
  return columns.filter((column) => !column.field && matchesMostCells(column, isMatch))
}

function matchesMostCells({ cells }, isMatch) {
  const matchCount = cells.filter((cell, rowIndex) => cell && isMatch(cell, rowIndex)).length
  return matchCount > cells.filter(Boolean).length / 2
}

function hasNoDigit(cell) {
  return !/\d/.test(cell)
}

function isName(cell) {
  return /[^\d\s.,:+-]/.test(cell) && !parseDuration(cell) && !parseTimeCell(cell)
}

/**
 * Returns `columns` with `field` at `columnIndex`. The column that had the field loses it, unless
 * the two can be joined: otherwise the earlier column would still be the one that is read.
 */
export function assignField(columns, columnIndex, field) {
  const [unit] = getHeaderUnits(columns[columnIndex].header)
  function isJoinable({ header }) {
    if (field !== 'duration') return MULTI_COLUMN_FIELDS.includes(field)
    const [otherUnit] = getHeaderUnits(header)
    return Boolean(unit && otherUnit) && unit !== otherUnit
  }
  return columns.map((column, index) => {
    if (index === columnIndex) return { ...column, field }
    return column.field === field && !isJoinable(column) ? { ...column, field: null } : column
  })
}
