export * from './sessionSlice'
