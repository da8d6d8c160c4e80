const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')

const importSqlite = require('./importSqlite.cjs')

const DEFAULT_TIME_ZONE = 'Europe/Berlin'

// A test's process.env is a copy. Only an assignment to the real one resets V8's time zone.
function setTimeZone(timeZone) {
  process.env.TZ = timeZone
}

/** Adds the globals `setTimeZone(ianaName)`, which lasts for one test, and `sqlite`. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    setTimeZone(DEFAULT_TIME_ZONE)
    this.global.setTimeZone = setTimeZone
    // sqlite-wasm reads import.meta, so it is imported outside Jest's module registry.
    this.global.sqlite = await importSqlite()
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone(DEFAULT_TIME_ZONE)
  }
}
