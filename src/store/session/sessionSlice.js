import { createSlice } from '@reduxjs/toolkit'

import { getToday } from '../../domain/time'
import { isRecordsInvalidation } from '../api'

/** The values that can change outside the app. */
export function readDeviceState(services) {
  return { today: getToday(), deviceLocale: services.locale.getDeviceLocale() }
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** @type {'starting' | 'ready' | 'failed'} */
    status: 'starting',
    startError: null,
    launch: null,
    today: null,
    deviceLocale: null,
    writeCount: 0,
  },
  reducers: {
    appStarted(state, { payload: { launchedAtMs, isNewDatabase } }) {
      state.status = 'ready'
      state.launch = { launchedAtMs, isNewDatabase }
      state.startError = null
    },
    appStartFailed(state, action) {
      state.status = 'failed'
      state.startError = action.payload
    },
    appResumed(state, action) {
      state.today = action.payload.today
      state.deviceLocale = action.payload.deviceLocale
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isRecordsInvalidation, (state) => {
      state.writeCount += 1
    }),
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectStartError: (state) => state.startError,
    selectLaunch: (state) => state.launch,
    selectToday: (state) => state.today,
    selectDeviceLocale: (state) => state.deviceLocale,
    selectWriteCount: (state) => state.writeCount,
  },
})

export const { appResumed, appStarted, appStartFailed } = sessionSlice.actions
export const {
  selectDeviceLocale,
  selectLaunch,
  selectSessionStatus,
  selectStartError,
  selectToday,
  selectWriteCount,
} = sessionSlice.selectors
