export { createOutputFile } from './createOutputFile'
export { exportCsv } from './exportCsv'
