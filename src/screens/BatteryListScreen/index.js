export { default } from './BatteryListScreen'
