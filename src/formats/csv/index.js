import Papa from 'papaparse'

import { formatDuration } from '../../domain/duration'
import { joinBatteryLabels } from '../../domain/flights'

export const CSV_COLUMNS = [
  'flight_id',
  'date_time',
  'aircraft',
  'aircraft_type',
  'duration_sec',
  'duration_hms',
  'battery',
  'site',
  'conditions',
  'notes',
]

const BYTE_ORDER_MARK = '\ufeff'
const NEWLINE = '\r\n'
// A leading apostrophe is escaped too, which makes the escape reversible.
const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠']/

/**
 * The start of an export: the byte order mark and the header line.
 *
 * @param {',' | ';'} [separator]
 */
export function formatCsvHeader(separator = ',') {
  return BYTE_ORDER_MARK + CSV_COLUMNS.join(separator) + NEWLINE
}

/**
 * One CRLF-terminated record per flight, so that chunks can be appended to the header in any size.
 *
 * @param {{ id: string, startedAt: string, aircraftName: string, aircraftType: string,
 *   durationSec: number, batteryLabel: ?string, secondBatteryLabel: ?string, site: ?string,
 *   conditions: ?string, notes: ?string }[]} flights
 * @param {',' | ';'} [separator]
 */
export function formatCsvRows(flights, separator = ',') {
  if (flights.length === 0) return ''
  const config = { delimiter: separator, newline: NEWLINE, escapeFormulae: FORMULA_PATTERN }
  return Papa.unparse(flights.map(toCells), config) + NEWLINE
}

/** Removes the apostrophe that `formatCsvRows` puts before text that starts like a formula. */
export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text.slice(1)) ? text.slice(1) : text
}

function toCells(flight) {
  return [
    flight.id,
    flight.startedAt,
    flight.aircraftName,
    flight.aircraftType,
    flight.durationSec,
    formatDuration(flight.durationSec),
    joinBatteryLabels(flight),
    flight.site,
    flight.conditions,
    flight.notes,
  ]
}
