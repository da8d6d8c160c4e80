export { default } from './MaintenanceScreen'
