export { default } from './ExportScreen'
