export { default } from './CsvExportScreen'
