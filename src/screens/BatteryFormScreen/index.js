export { default } from './BatteryFormScreen'
