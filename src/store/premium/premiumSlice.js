import { createSlice } from '@reduxjs/toolkit'

import { appStarted } from '../session'

export const premiumSlice = createSlice({
  name: 'premium',
  initialState: { isPremium: false, isPurchasePending: false },
  reducers: {
    /** The payload is the store's status: `owned`, `notOwned` or `pending`. */
    entitlementReceived(state, { payload: status }) {
      if (status !== 'pending') state.isPremium = status === 'owned'
      state.isPurchasePending = status === 'pending'
    },
  },
  extraReducers: (builder) =>
    builder.addCase(appStarted, (state, action) => {
      state.isPremium = action.payload.isPremium
    }),
  selectors: {
    selectIsPremium: (state) => state.isPremium,
    selectIsPurchasePending: (state) => state.isPurchasePending,
  },
})

export const { entitlementReceived } = premiumSlice.actions
export const { selectIsPremium, selectIsPurchasePending } = premiumSlice.selectors
