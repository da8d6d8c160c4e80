/** Per file. 100,000 exported flights with 300 characters of notes each take about 45 MB. */
export const MAX_IMPORT_FILE_BYTES = 50 * 1000 * 1000

/** All files of one import. Their bytes stay in memory, because a correction parses them again. */
export const MAX_IMPORT_TOTAL_BYTES = 250 * 1000 * 1000

/** Flights plus unreadable lines, of all files together. Bounds the heap for very short rows. */
export const MAX_IMPORT_ROW_COUNT = 200000

export const MAX_ROW_LENGTH = 100000

/** Longer text is not a header, date, time or duration. Bounds regular expression backtracking. */
export const MAX_VALUE_LENGTH = 64

export const ROWS_PER_STEP = 500
