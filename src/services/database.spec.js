import { open } from '@op-engineering/op-sqlite'

import { createDatabase } from './database'

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }))

const database = createDatabase(async () => '/Library/logbook')

beforeEach(() => open.mockReset())

it('runs statements on the database in the prepared directory', async () => {
  const execute = jest.fn().mockResolvedValue({ rows: [{ value: 1 }] })
  open.mockReturnValue({ execute })

  const connection = await database.open()

  expect(await connection.execute('SELECT ? AS value', [1])).toEqual({ rows: [{ value: 1 }] })
  expect(execute).toHaveBeenCalledWith('SELECT ? AS value', [1])
  expect(open).toHaveBeenCalledWith({ name: 'logbook.sqlite', location: '/Library/logbook' })
})

it('turns the exception of the synchronous open into a rejection', async () => {
  open.mockImplementation(() => {
    throw new Error('unable to open database file')
  })

  await expect(database.open()).rejects.toThrow('unable to open database file')
})

it('creates no database if the directory cannot be prepared', async () => {
  const prepareDirectory = () => Promise.reject(new Error('No space left'))

  await expect(createDatabase(prepareDirectory).open()).rejects.toThrow('No space left')
  expect(open).not.toHaveBeenCalled()
})
