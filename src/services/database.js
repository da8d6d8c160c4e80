import { open } from '@op-engineering/op-sqlite'

const DATABASE_FILE_NAME = 'logbook.sqlite'

/**
 * @param {() => Promise<string>} prepareDirectory Resolves the directory of the database file.
 * @returns {import('../ServicesContext').Database}
 */
export function createDatabase(prepareDirectory) {
  return {
    async open() {
      const connection = open({ name: DATABASE_FILE_NAME, location: await prepareDirectory() })
      // Android 12 and earlier give SQLite no temporary directory, so a statement that needs a
      // temporary file, such as a bulk insert, would fail with SQLITE_IOERR_GETTEMPPATH.
      await connection.execute('PRAGMA temp_store = MEMORY')
      return {
        execute: (sql, params) => connection.execute(sql, params),
        close: () => connection.closeAsync(),
      }
    },
  }
}
