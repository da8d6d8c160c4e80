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
      return {
        execute: (sql, params) => connection.execute(sql, params),
        close: () => connection.closeAsync(),
      }
    },
  }
}
