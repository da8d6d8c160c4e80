export * from './settingsSlice'
export * from './settingsUseCases'
