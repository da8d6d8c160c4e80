export { default } from './ImportBatteryScreen'
