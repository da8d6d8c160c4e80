export { default } from './ReportScreen'
