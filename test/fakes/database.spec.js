import { createFakeDatabase } from './database'
import { toBytes } from './files'

async function openWithOneRow() {
  const database = createFakeDatabase()
  const connection = await database.open()
  await connection.execute('CREATE TABLE items (name TEXT, time_ms INTEGER) STRICT')
  await connection.execute('INSERT INTO items VALUES (?, ?)', ['first', 1_800_000_000_000])
  return { database, connection }
}

async function readRows(database) {
  const connection = await database.open()
  return (await connection.execute('SELECT * FROM items')).rows
}

describe('fake database', () => {
  it('keeps only committed rows after a restart', async () => {
    const { database, connection } = await openWithOneRow()
    await connection.execute('BEGIN')
    await connection.execute('DELETE FROM items')

    await connection.close()

    expect(await readRows(database)).toStrictEqual([{ name: 'first', time_ms: 1_800_000_000_000 }])
  })

  it('opens the bytes that it exported', async () => {
    const { database } = await openWithOneRow()

    const copy = createFakeDatabase({ bytes: await database.exportBytes() })

    expect(await readRows(copy)).toHaveLength(1)
  })

  it('rejects queries on a corrupt file and keeps its bytes', async () => {
    const bytes = toBytes('not a database'.repeat(100))
    const database = createFakeDatabase({ bytes })

    await expect(readRows(database)).rejects.toThrow('SQLITE_NOTADB')
    expect(await database.exportBytes()).toEqual(bytes)
  })

  it('rejects writes and serves reads after failWrites', async () => {
    const { database, connection } = await openWithOneRow()

    database.failWrites()

    await expect(connection.execute('DELETE FROM items')).rejects.toThrow('SQLITE_IOERR')
    expect(await readRows(database)).toHaveLength(1)
  })

  it('rejects a Date parameter, as op-sqlite does', async () => {
    const { connection } = await openWithOneRow()

    await expect(connection.execute('SELECT ?', [new Date()])).rejects.toThrow(Error)
  })
})
