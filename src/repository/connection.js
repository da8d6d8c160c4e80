import { AppError } from '../domain/AppError'
import { ignoreError } from '../utils/async'

import { MIGRATIONS } from './migrations'
import { selectRow } from './sql'

const SCHEMA_VERSION = MIGRATIONS.length
const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  // Large sorts and the journal of a bulk insert would otherwise need temporary files, for which
  // Android 12 and earlier give SQLite no directory.
  'temp_store = MEMORY',
]

export async function runTransaction(connection, operation) {
  try {
    await connection.execute('BEGIN IMMEDIATE')
    const result = await operation()
    await connection.execute('COMMIT')
    return result
  } catch (error) {
    // ROLLBACK fails if SQLite has already rolled back, as it can after SQLITE_FULL.
    await connection.execute('ROLLBACK').catch(ignoreError)
    throw error
  }
}

async function migrateSchema(connection, currentVersion) {
  for (const statement of MIGRATIONS.slice(currentVersion).flat()) {
    await connection.execute(statement)
  }
  await connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`)
}

/** Opens and migrates the database. Writes nothing to one that is unreadable or newer. */
export async function openConnection(database) {
  const connection = await database.open()
  try {
    const { user_version: version } = await selectRow(connection, 'PRAGMA user_version')
    if (version > SCHEMA_VERSION) {
      const message = `user_version ${version} exceeds supported version ${SCHEMA_VERSION}`
      throw new AppError('newerDatabase', message)
    }
    for (const pragma of PRAGMAS) await connection.execute(`PRAGMA ${pragma}`)
    if (version < SCHEMA_VERSION) {
      await runTransaction(connection, () => migrateSchema(connection, version))
    }
    return { connection, isNewDatabase: version === 0 }
  } catch (error) {
    await connection.close().catch(ignoreError)
    throw error
  }
}
