import snakeCase from 'lodash/snakeCase'

import { JSON_LIST } from './sql'

const ROWS_PER_INSERT = 200

/**
 * Maps a record type to its table. A field's column is its name in snake case.
 *
 * @param {object} definition
 * @param {string} definition.name
 * @param {string[]} definition.fields
 * @param {string[]} [definition.booleanFields] Further fields, stored as 0 or 1.
 * @param {Record<string, (record: object) => unknown>} [definition.derivedColumns] Columns that
 *   are computed on write and are not part of the record on read.
 */
export function defineTable({ name, fields, booleanFields = [], derivedColumns = {} }) {
  const recordFields = [...fields, ...booleanFields]
  const columns = [...recordFields.map(snakeCase), ...Object.keys(derivedColumns)]
  const valueGetters = [
    ...fields.map((field) => (record) => record[field]),
    ...booleanFields.map((field) => (record) => Number(record[field])),
    ...Object.values(derivedColumns),
  ]
  const insertClause = `INSERT INTO ${name} (${columns.map((column) => `"${column}"`)}) VALUES`
  const rowPlaceholders = `(${columns.map(() => '?')})`
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = excluded."${column}"`)

  const toParams = (record) => valueGetters.map((getValue) => getValue(record))

  return {
    /** A select list that names each column after its field. */
    selectList: recordFields.map((field) => `${name}."${snakeCase(field)}" AS "${field}"`).join(),

    toRecord(row) {
      const record = { ...row }
      for (const field of booleanFields) record[field] = Boolean(row[field])
      return record
    },

    // INSERT OR REPLACE would delete the row first, and with it the rows that cascade from it.
    async upsertRecord(connection, record) {
      await connection.execute(
        `${insertClause} ${rowPlaceholders} ON CONFLICT (id) DO UPDATE SET ${assignments}`,
        toParams(record),
      )
    },

    /** `onProgress` receives the inserted fraction after each statement. */
    async insertRecords(connection, records, onProgress) {
      for (let index = 0; index < records.length; index += ROWS_PER_INSERT) {
        const batch = records.slice(index, index + ROWS_PER_INSERT)
        const sql = `${insertClause} ${batch.map(() => rowPlaceholders)}`
        await connection.execute(sql, batch.flatMap(toParams))
        onProgress?.((index + batch.length) / records.length)
      }
    },

    async deleteByIds(connection, ids) {
      const sql = `DELETE FROM ${name} WHERE id IN ${JSON_LIST}`
      await connection.execute(sql, [JSON.stringify(ids)])
    },
  }
}
