export { default as CrashScreen } from './CrashScreen'
export { default as DatabaseErrorScreen } from './DatabaseErrorScreen'
