export { default } from './TimerScreen'
