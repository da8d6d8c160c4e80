/** Per file. 100,000 exported flights with 300 characters of notes each take about 45 MB. */
export const MAX_IMPORT_FILE_BYTES = 50 * 1000 * 1000

/** Flights plus unreadable lines, per file. Bounds the heap for a file of very short rows. */
export const MAX_IMPORT_ROW_COUNT = 200000

export const MAX_ROW_LENGTH = 100000

/** Longer text is not a header, date, time or duration. Bounds regular expression backtracking. */
export const MAX_VALUE_LENGTH = 64

export const ROWS_PER_STEP = 500
