export { default } from './BatteryDetailScreen'
