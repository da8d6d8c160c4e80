/** The right side of `IN`. It binds one JSON array, so a list of any length is one parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))'

export async function selectRows(connection, sql, params) {
  const { rows } = await connection.execute(sql, params)
  return rows
}

/** The first row, or null. */
export async function selectRow(connection, sql, params) {
  const rows = await selectRows(connection, sql, params)
  return rows[0] ?? null
}

/** The `value` column of every row. */
export async function selectValues(connection, sql, params) {
  const rows = await selectRows(connection, sql, params)
  return rows.map((row) => row.value)
}

/**
 * Parses the `value` of a `json_group_array` query. For a long list it is faster than
 * `selectValues` and needs less heap, because no row objects are created.
 */
export async function selectJsonArray(connection, sql, params) {
  const { value } = await selectRow(connection, sql, params)
  return JSON.parse(value)
}
