import { combineSlices, configureStore } from '@reduxjs/toolkit'

import { createI18n, findSupportedLanguage } from '../i18n'
import { createRepository } from '../repository'

import { api } from './api'
import { premiumSlice } from './premium'
import { createReminderMiddleware } from './reminders'
import { readDeviceState, sessionSlice } from './session'
import { settingsSlice } from './settings'

/**
 * Returns the Redux store with its i18next instance as `i18n`. Dispatch `startApp` next.
 *
 * @param {import('../ServicesContext').Services} services
 */
export function createStore(services) {
  const deviceState = readDeviceState(services)
  const i18n = createI18n(findSupportedLanguage(deviceState.deviceLocale.languageCodes))
  const dependencies = { services, i18n, repository: createRepository(services.database) }

  const store = configureStore({
    reducer: combineSlices(api, premiumSlice, sessionSlice, settingsSlice),
    preloadedState: { session: { ...sessionSlice.getInitialState(), ...deviceState } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks traverse every cached row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createReminderMiddleware(dependencies), api.middleware),
    // Batching delays each query result until the next frame, and React batches renders itself.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: false }),
  })

  return { ...store, i18n }
}
