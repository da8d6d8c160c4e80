import { openAsync } from '@op-engineering/op-sqlite'

/** op-sqlite's web build, which keeps the file in OPFS and serves one tab at a time. */
export function createDatabase(storageName) {
  return {
    async open() {
      const db = await openAsync({ name: `${storageName}.sqlite` })
      return {
        execute: (sql, params) => db.execute(sql, params),
        close: () => db.closeAsync(),
      }
    },
  }
}
