export { readImportFiles } from './importFiles'
export { createImportReview } from './importReview'
export { importFlights, undoImport } from './importWrites'
