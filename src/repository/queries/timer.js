import { AIRCRAFT_LABEL_COLUMNS, BATTERY_LABEL_COLUMNS } from '../fragments'
import { selectRow } from '../sql'
import { timerTable } from '../tables'

/** The timer with the labels of its aircraft and batteries, and `targetDurationSec`. */
export async function getTimer(connection) {
  const row = await selectRow(
    connection,
    `SELECT ${timerTable.selectList}, ${AIRCRAFT_LABEL_COLUMNS}, ${BATTERY_LABEL_COLUMNS},
      target_duration_sec AS targetDurationSec
    FROM timer LEFT JOIN aircraft ON aircraft.id = timer.aircraft_id`,
  )
  return timerTable.toRecord(row)
}

export const setTimer = timerTable.upsertRecord
