import mapValues from 'lodash/mapValues'

import { createSerialQueue } from '../utils/async'

import { openConnection, runTransaction } from './connection'
import { QUERY_MODULES } from './queries'

function bindQueries(bindQuery) {
  return mapValues(QUERY_MODULES, (queries) => mapValues(queries, bindQuery))
}

/**
 * Exposes each query without its connection parameter, as in `repository.flights.findById(id)`.
 * Call `open()` first.
 *
 * Queries and transactions share one queue, because a statement that ran on the connection during
 * a transaction would see uncommitted rows.
 *
 * @param {import('../ServicesContext').Database} database
 */
export function createRepository(database) {
  const enqueue = createSerialQueue()
  let opened = null
  const transactionQueries = bindQueries(
    (query) =>
      (...args) =>
        query(opened.connection, ...args),
  )

  return {
    ...bindQueries(
      (query) =>
        (...args) =>
          enqueue(() => query(opened.connection, ...args)),
    ),

    /** @returns {Promise<{ isNewDatabase: boolean }>} */
    open: () =>
      enqueue(async () => {
        opened ??= await openConnection(database)
        return { isNewDatabase: opened.isNewDatabase }
      }),

    /**
     * Commits if `operation(transaction)` resolves, and rolls back if it rejects. `operation` must
     * use only the queries of `transaction`: those of the repository would wait for it forever.
     */
    transaction: (operation) =>
      enqueue(() => runTransaction(opened.connection, () => operation(transactionQueries))),
  }
}
