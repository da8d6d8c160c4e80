export { default } from './RepairDetailScreen'
