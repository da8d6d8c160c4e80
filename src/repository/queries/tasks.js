import { AIRCRAFT_FLIGHT_COUNT, AIRCRAFT_LABEL_COLUMNS } from '../fragments'
import { JSON_LIST, selectRow, selectRows } from '../sql'
import { taskTable } from '../tables'

const COLUMNS = `${taskTable.selectList}, ${AIRCRAFT_LABEL_COLUMNS}`
const TASKS_WITH_AIRCRAFT = 'tasks JOIN aircraft ON aircraft.id = tasks.aircraft_id'

// Materialized so that each aircraft's flights are counted once, however many tasks it has.
const FLIGHT_COUNTS = `WITH counts AS MATERIALIZED (
  SELECT id AS aircraft_id, ${AIRCRAFT_FLIGHT_COUNT} AS flightCount FROM aircraft
  WHERE id IN (SELECT aircraft_id FROM tasks WHERE status = 'open' AND "trigger" = 'flights'))`

export const { upsertRecord, deleteByIds } = taskTable

function toTaskWithAircraft(row) {
  return { ...taskTable.toRecord(row), isAircraftArchived: Boolean(row.isAircraftArchived) }
}

/** The task with its aircraft's labels, `isAircraftArchived` and `flightCount`. */
export async function findById(connection, id) {
  const row = await selectRow(
    connection,
    `SELECT ${COLUMNS}, archived AS isAircraftArchived, ${AIRCRAFT_FLIGHT_COUNT} AS flightCount
    FROM ${TASKS_WITH_AIRCRAFT} WHERE tasks.id = ?`,
    [id],
  )
  return row && toTaskWithAircraft(row)
}

/**
 * Open tasks with their aircraft's labels and `isAircraftArchived`. A flight-count task also has
 * its aircraft's `flightCount`.
 */
export async function listOpen(connection) {
  const rows = await selectRows(
    connection,
    `${FLIGHT_COUNTS}
    SELECT ${COLUMNS}, archived AS isAircraftArchived, flightCount
    FROM ${TASKS_WITH_AIRCRAFT} LEFT JOIN counts USING (aircraft_id) WHERE status = 'open'`,
  )
  return rows.map(toTaskWithAircraft)
}

/** Only the fields that decide the group of each open task of an active aircraft. */
export function listDueValues(connection) {
  return selectRows(
    connection,
    `${FLIGHT_COUNTS}
    SELECT "trigger", due_date AS dueDate, due_flight_count AS dueFlightCount, flightCount
    FROM ${TASKS_WITH_AIRCRAFT} LEFT JOIN counts USING (aircraft_id)
    WHERE status = 'open' AND NOT archived`,
  )
}

/** The open tasks of an active aircraft that are due at exactly its current flight count. */
export async function listDueAtCurrentCount(connection, aircraftId) {
  const rows = await selectRows(
    connection,
    `SELECT ${COLUMNS} FROM ${TASKS_WITH_AIRCRAFT}
    WHERE aircraft.id = ?1 AND NOT archived AND status = 'open' AND "trigger" = 'flights'
      AND due_flight_count = (SELECT ${AIRCRAFT_FLIGHT_COUNT} FROM aircraft WHERE id = ?1)`,
    [aircraftId],
  )
  return rows.map(taskTable.toRecord)
}

/** Open date tasks of active aircraft with a reminder on or after `fromDate`, soonest first. */
export async function listWithDateReminder(connection, fromDate) {
  const rows = await selectRows(
    connection,
    `SELECT ${COLUMNS} FROM ${TASKS_WITH_AIRCRAFT}
    WHERE NOT archived AND status = 'open' AND "trigger" = 'date' AND remind AND due_date >= ?
    ORDER BY due_date`,
    [fromDate],
  )
  return rows.map(taskTable.toRecord)
}

/** Deletes the tasks that the repairs with `repairIds` completed. */
export async function deleteCompletedBy(connection, repairIds) {
  await connection.execute(
    `DELETE FROM tasks
    WHERE status = 'done' AND id IN (SELECT task_id FROM repairs WHERE repairs.id IN ${JSON_LIST})`,
    [JSON.stringify(repairIds)],
  )
}
