import { AIRCRAFT_LABEL_COLUMNS } from '../fragments'
import { selectRow, selectRows } from '../sql'
import { repairTable } from '../tables'

const SELECT_REPAIRS = `SELECT ${repairTable.selectList}, ${AIRCRAFT_LABEL_COLUMNS}
  FROM repairs JOIN aircraft ON aircraft.id = repairs.aircraft_id`

export const { upsertRecord, deleteByIds } = repairTable

export function findById(connection, id) {
  return selectRow(connection, `${SELECT_REPAIRS} WHERE repairs.id = ?`, [id])
}

/** The repairs of all aircraft, or of the one with `aircraftId`, newest first. */
export function listAll(connection, aircraftId = null) {
  return selectRows(
    connection,
    `${SELECT_REPAIRS} WHERE ?1 IS NULL OR aircraft.id = ?1 ORDER BY date DESC, repairs.rowid DESC`,
    [aircraftId],
  )
}
