export { default } from './RepairFormScreen'
