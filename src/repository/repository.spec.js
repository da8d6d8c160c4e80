import { buildAircraft, buildFlight } from '../../test/builders'
import { createDevice } from '../../test/createDevice'
import { createFakeDatabase } from '../../test/fakes'

import { createRepository } from '.'

describe('opening the database', () => {
  async function createNewerDatabase() {
    const database = createFakeDatabase()
    const connection = await database.open()
    await connection.execute('PRAGMA user_version = 999')
    return database
  }

  it('reports a database as new only at its first launch', async () => {
    const database = createFakeDatabase()

    const results = [
      await createRepository(database).open(),
      await createRepository(database).open(),
    ]

    expect(results).toEqual([{ isNewDatabase: true }, { isNewDatabase: false }])
  })

  it('refuses a newer schema version', async () => {
    const repository = createRepository(await createNewerDatabase())

    await expect(repository.open()).rejects.toMatchObject({ code: 'newerDatabase' })
  })

  it('runs nothing but the version query on a file that is not a database', async () => {
    const database = createFakeDatabase({ bytes: new Uint8Array(4096).fill(7) })

    await expect(createRepository(database).open()).rejects.toThrow('SQLITE_NOTADB')

    expect(database.executedStatements.map(({ sql }) => sql)).toEqual(['PRAGMA user_version'])
  })

  it('can repeat a migration that failed halfway', async () => {
    const database = createFakeDatabase()
    const repository = createRepository(database)
    database.failWrites(/CREATE TABLE photos/)
    await expect(repository.open()).rejects.toThrow('SQLITE_IOERR')
    database.allowWrites()

    await expect(repository.open()).resolves.toEqual({ isNewDatabase: true })
  })

  it('keeps temporary storage in memory', async () => {
    const { services } = await createDevice()
    const connection = await services.database.open()

    expect(await connection.execute('PRAGMA temp_store')).toEqual({ rows: [{ temp_store: 2 }] })
  })

  it('enforces foreign keys', async () => {
    const { repository } = await createDevice()

    await expect(repository.flights.upsertRecord(buildFlight())).rejects.toThrow('FOREIGN KEY')
  })
})

describe('transaction', () => {
  function insertThenFail(repository) {
    return repository.transaction(async (transaction) => {
      await transaction.aircraft.upsertRecord(buildAircraft())
      throw new Error('operation failed')
    })
  }

  it('resolves the result of its operation', async () => {
    const { repository } = await createDevice()

    await expect(repository.transaction(async () => 42)).resolves.toBe(42)
  })

  it('rolls back when its operation rejects', async () => {
    const { repository } = await createDevice()

    await expect(insertThenFail(repository)).rejects.toThrow('operation failed')

    expect(await repository.aircraft.listAll()).toEqual([])
  })

  it('rolls back when COMMIT fails', async () => {
    const { repository, services } = await createDevice()
    services.database.failWrites(/COMMIT/)

    const write = repository.transaction((transaction) =>
      transaction.aircraft.upsertRecord(buildAircraft()),
    )

    await expect(write).rejects.toThrow('SQLITE_IOERR')
    expect(await repository.aircraft.listAll()).toEqual([])
  })

  it('hides uncommitted rows from a concurrent query', async () => {
    const { repository } = await createDevice()
    let concurrentRead

    const write = repository.transaction(async (transaction) => {
      await transaction.aircraft.upsertRecord(buildAircraft())
      concurrentRead = repository.aircraft.listAll()
      throw new Error('operation failed')
    })

    await expect(write).rejects.toThrow('operation failed')
    expect(await concurrentRead).toEqual([])
  })
})
