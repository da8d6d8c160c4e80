let sqlitePromise

// The .cjs extension matches no Jest transform, so Babel does not rewrite import() to require().
module.exports = function importSqlite() {
  sqlitePromise ??= import('@sqlite.org/sqlite-wasm').then((sqlite) => sqlite.default())
  return sqlitePromise
}
