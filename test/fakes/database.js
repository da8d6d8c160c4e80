import zipObject from 'lodash/zipObject'

import importSqlite from '../setup/importSqlite.cjs'

const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP)\b/i

async function openEngine(fileBytes) {
  // The Jest environment provides the global. Plain Node imports the module.
  const { capi, oo1, wasm } = globalThis.sqlite ?? (await importSqlite())
  const db = new oo1.DB(':memory:')
  if (fileBytes) {
    const pointer = wasm.allocFromTypedArray(new Uint8Array(fileBytes))
    const { length } = fileBytes
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE
    db.checkRc(capi.sqlite3_deserialize(db.pointer, 'main', pointer, length, length, flags))
  }
  return { capi, db }
}

export function runStatement(db, sql, params) {
  let statement
  try {
    statement = db.prepare(sql)
    if (params.length > 0) statement.bind(params.map((value) => value ?? null))
    const rows = []
    while (statement.step()) rows.push(statement.get([]))
    // `get({})` would decode the column names again for each row.
    const columnNames = rows.length > 0 ? statement.getColumnNames() : []
    return rows.map((values) => zipObject(columnNames, values))
  } catch (cause) {
    // sqlite-wasm runs outside Jest's realm, so its errors fail `instanceof Error`.
    throw new Error(cause.message, { cause })
  } finally {
    statement?.finalize()
  }
}

/**
 * `Database` over real SQLite in memory. All connections share one SQLite handle, so the records
 * outlive `close` and a test can query them while the app runs.
 *
 * @param {{ bytes?: Uint8Array }} [options] `bytes` is the content of a database file.
 */
export function createFakeDatabase({ bytes } = {}) {
  const openConnections = new Set()
  const executedStatements = []
  let enginePromise
  let failurePattern = null
  let isOpenFailing = false

  function getEngine() {
    enginePromise ??= openEngine(bytes)
    return enginePromise
  }

  return {
    async open() {
      if (isOpenFailing) throw new Error('SQLITE_CANTOPEN: unable to open database file')
      const { capi, db } = await getEngine()
      const connection = {
        async execute(sql, params = []) {
          if (!openConnections.has(connection)) throw new Error(`Connection is closed: ${sql}`)
          executedStatements.push({ sql, params })
          if (failurePattern?.test(sql)) throw new Error('SQLITE_IOERR: disk I/O error')
          return { rows: runStatement(db, sql, params) }
        },

        async close() {
          openConnections.delete(connection)
          if (openConnections.size > 0) return
          // A real connection takes its transaction and its pragmas with it.
          if (!capi.sqlite3_get_autocommit(db.pointer)) db.exec('ROLLBACK')
          db.exec('PRAGMA foreign_keys = OFF')
        },
      }
      openConnections.add(connection)
      return connection
    },

    /** @type {{ sql: string, params: unknown[] }[]} */
    executedStatements,

    /** Rejects each statement that matches `pattern`, until `allowWrites`. */
    failWrites(pattern = WRITE_PATTERN) {
      failurePattern = pattern
    },

    allowWrites() {
      failurePattern = null
    },

    failOpen() {
      isOpenFailing = true
    },

    allowOpen() {
      isOpenFailing = false
    },

    async exportBytes() {
      const { capi, db } = await getEngine()
      return capi.sqlite3_js_db_export(db.pointer)
    },
  }
}
