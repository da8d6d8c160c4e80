import { buildFlightCondition } from './flightFilter'
import { BATTERY_ID_COLUMNS } from './fragments'
import { selectRow } from './sql'

// Sorting this many matches costs about as much as finding a page of them among 100,000 flights.
const MAX_SORTED_MATCH_COUNT = 5000

const BY_START = { column: 'started_at_ms', getKey: (flight) => Date.parse(flight.startedAt) }
const BY_DURATION = { column: 'duration_sec', getKey: (flight) => flight.durationSec }
const SORT_ORDERS = {
  newest: { ...BY_START, isDescending: true },
  oldest: { ...BY_START, isDescending: false },
  longest: { ...BY_DURATION, isDescending: true },
  shortest: { ...BY_DURATION, isDescending: false },
}

export function buildOrderClause(sortOrder, isReversed = false) {
  const { column, isDescending } = SORT_ORDERS[sortOrder]
  const direction = isDescending === isReversed ? 'ASC' : 'DESC'
  return `ORDER BY ${column} ${direction}, row_id ${direction}`
}

function buildCursorCondition({ sortOrder, after, before }) {
  const cursor = before ?? after
  if (!cursor) return { condition: 'TRUE', params: [] }
  const { column, getKey, isDescending } = SORT_ORDERS[sortOrder]
  return {
    condition: `(${column}, row_id) ${isDescending === Boolean(before) ? '>' : '<'} (?, ?)`,
    params: [getKey(cursor), cursor.rowId],
  }
}

function createRecordRange(column, id) {
  const indexPrefix = `flights_by_${column.replace(/_id$/, '')}`
  return { indexPrefix, condition: `${column} = ?`, params: [id] }
}

/** The index ranges that hold all matches of a filter. A battery has one per battery column. */
function listIndexRanges({ aircraftId, batteryId }) {
  if (batteryId) return BATTERY_ID_COLUMNS.map((column) => createRecordRange(column, batteryId))
  if (aircraftId) return [createRecordRange('aircraft_id', aircraftId)]
  return [{ indexPrefix: 'flights_by', condition: 'TRUE', params: [] }]
}

/** A duration index cannot seek to a date or a text, so it is slow to find rare matches. */
async function chooseIndexSuffix(connection, { filter, sortOrder }) {
  if (SORT_ORDERS[sortOrder].column === BY_START.column) return 'start'
  if (!filter.fromDate && !filter.toDate && !filter.query) return 'duration'
  const { condition, params } = buildFlightCondition(filter)
  const sql = `SELECT 1 FROM flights WHERE ${condition} LIMIT 1 OFFSET ${MAX_SORTED_MATCH_COUNT}`
  return (await selectRow(connection, sql, params)) ? 'duration' : 'start'
}

/**
 * The query for the row ids of one page. It names its indexes, because the planner would sort all
 * matches of a battery or a date range instead of reading them in order and stopping at `limit`.
 *
 * @param {object} request As for `flights.listPage`.
 * @returns {Promise<{ sql: string, params: unknown[] }>}
 */
export async function buildPageQuery(connection, request) {
  const { filter, sortOrder, limit, before } = request
  const indexSuffix = await chooseIndexSuffix(connection, request)
  const ranges = listIndexRanges(filter)
  const cursor = buildCursorCondition(request)
  const { condition, params } = buildFlightCondition(filter)
  const selects = ranges.map(
    (range) => `SELECT ${SORT_ORDERS[sortOrder].column}, row_id
      FROM flights INDEXED BY ${range.indexPrefix}_${indexSuffix}
      WHERE ${range.condition} AND ${cursor.condition} AND ${condition}`,
  )
  return {
    sql: `SELECT row_id FROM (
      ${selects.join(' UNION ALL ')} ${buildOrderClause(sortOrder, Boolean(before))} LIMIT ?)`,
    params: [...ranges.flatMap((range) => [...range.params, ...cursor.params, ...params]), limit],
  }
}
