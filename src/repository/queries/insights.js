import { buildFlightCondition } from '../flightFilter'
import { AIRCRAFT_LABEL_COLUMNS, buildGroupTotalsSql, FLIGHT_TOTAL_COLUMNS } from '../fragments'
import { selectRows, selectValues } from '../sql'

/** One `Bucket` per local date that has flights, oldest first. */
export function listDayTotals(connection, filter) {
  const { condition, params } = buildFlightCondition(filter)
  return selectRows(
    connection,
    `SELECT local_date AS id, ${FLIGHT_TOTAL_COLUMNS} FROM flights WHERE ${condition}
    GROUP BY local_date ORDER BY local_date`,
    params,
  )
}

/** The totals of each flown aircraft, longest time first. They exclude the starting totals. */
export function listAircraftTotals(connection, filter) {
  const { condition, params } = buildFlightCondition(filter)
  return selectRows(
    connection,
    `SELECT id, ${AIRCRAFT_LABEL_COLUMNS}, flightCount, totalDurationSec
    FROM (${buildRecordTotalsSql('aircraft', 'aircraft_id', condition)}) JOIN aircraft USING (id)
    ORDER BY totalDurationSec DESC, name`,
    params,
  )
}

/** The totals of each flown battery, from both battery columns, longest average flight first. */
export function listBatteryTotals(connection, filter) {
  const { condition, params } = buildFlightCondition(filter)
  return selectRows(
    connection,
    `SELECT id, label, SUM(totals.flightCount) AS flightCount,
      SUM(totals.totalDurationSec) AS totalDurationSec
    FROM (
      ${buildRecordTotalsSql('batteries', 'battery_id', condition)} UNION ALL
      ${buildRecordTotalsSql('batteries', 'second_battery_id', condition)}
    ) AS totals JOIN batteries USING (id)
    GROUP BY id ORDER BY TOTAL(totals.totalDurationSec) / SUM(totals.flightCount) DESC, label`,
    [...params, ...params],
  )
}

/** The years that have flights, newest first. */
export function listFlownYears(connection) {
  return selectValues(
    connection,
    `SELECT DISTINCT CAST(substr(local_date, 1, 4) AS INTEGER) AS value FROM flights
    ORDER BY value DESC`,
  )
}

// The IN term makes SQLite read one date range per record from the covering index of `column`.
// Without it, a date filter selects flights_by_start and reads each flight from the table.
function buildRecordTotalsSql(table, column, condition) {
  return buildGroupTotalsSql(column, `${column} IN (SELECT id FROM ${table}) AND ${condition}`)
}
