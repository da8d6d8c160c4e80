import { addDays, isCalendarDate, padTwoDigits } from '../../domain/time'
import { foldText } from '../../utils/text'

import { MAX_VALUE_LENGTH } from './limits'
import { fromDayFraction, parseDecimal, parseTime } from './times'

const TWO_DIGIT_YEAR_PIVOT = 70
// Any other year is a typing error or a placeholder such as 9999.
const CENTURY_PATTERN = /^(19|20)/
// Spreadsheet serial numbers of 1970-01-01 and 2070-01-01.
const MIN_SERIAL = 25569
const MAX_SERIAL = 62094
const MONTH_PATTERNS = [
  /^jan(uary|v|vier|uar|ner)?$/,
  /^(feb(r|ruary?)?|fev(r|rier)?)$/,
  /^(mar(ch|s|z)?|maerz|mrz)$/,
  /^a[pv]r(il)?$/,
  /^ma[iy]$/,
  /^(jun[ei]?|juin)$/,
  /^(jul[iy]?|juil(l|let)?)$/,
  /^(aug(ust)?|aout?)$/,
  /^sep(t|tember|tembre)?$/,
  /^o[ck]t(ober|obre)?$/,
  /^nov(ember|embre)?$/,
  /^de[cz](ember|embre)?$/,
]
const WEEKDAY_PATTERN = /^(mo|tu|we|th|fr|sa|su|lu|ma|me|je|ve|di|mi|do|so)[a-z]*[.,\s]+(den |le )?/
const TIME_PREFIX_PATTERN = /^[,\s_]+((at|a|um|-)\s)?/
const SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/
const DATE_FORMATS = [
  {
    pattern: /^(\d{4})[-/.](\d\d?|[a-z]+)[-/.](\d\d?)(?!\d)/,
    read: (match) => readFixedDate(match[1], match[2], match[3]),
  },
  {
    pattern: /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?![\d:])/,
    read: (match) => readNumericDate(match[1], match[3], match[4], match[2]),
  },
  {
    pattern: /^(\d\d?)(?:st|nd|rd|th|er)?[-/.\s]*([a-z]+)[-/.,\s]*(\d{4}|\d\d)(?![\d:])/,
    read: (match) => readFixedDate(match[3], match[2], match[1]),
  },
  {
    pattern: /^([a-z]+)[-.\s]+(\d\d?)(?:st|nd|rd|th)?[-,\s]+(\d{4}|\d\d)(?![\d:])/,
    read: (match) => readFixedDate(match[3], match[1], match[2]),
  },
  {
    pattern: /^(\d{4})(\d\d)(\d\d)(?!\d)/,
    read: (match) => readFixedDate(match[1], match[2], match[3]),
  },
]

/**
 * @typedef {object} ParsedDate The calendar date in each order, or null where it is not valid.
 * @property {?string} dayFirst
 * @property {?string} monthFirst
 * @property {?string} yearFirst
 * @property {boolean} isDotted
 * @property {?import('./times').ClockTime} time The time that follows the date, if any.
 */

/**
 * Reads an ISO, dotted, slashed or spelled-out date or a spreadsheet's serial number, with an
 * optional weekday before it and an optional time after it.
 *
 * @returns {?ParsedDate}
 */
export function parseDate(text) {
  if (text.length > MAX_VALUE_LENGTH) return null
  if (SERIAL_PATTERN.test(text)) return readSerial(parseDecimal(text))
  const foldedText = foldText(text)
  return matchDateFormats(foldedText) ?? matchDateFormats(foldedText.replace(WEEKDAY_PATTERN, ''))
}

/** The ClockTime of a cell that holds a time, or a date with a time. */
export function parseTimeCell(text) {
  return parseTime(text) ?? parseDate(text)?.time ?? null
}

function matchDateFormats(text) {
  for (const { pattern, read } of DATE_FORMATS) {
    const match = pattern.exec(text)
    if (!match) continue
    const date = read(match)
    if (!date.dayFirst && !date.monthFirst && !date.yearFirst) return null
    if (match[0].length === text.length) return date
    date.time = parseTime(text.slice(match[0].length).replace(TIME_PREFIX_PATTERN, ''))
    return date.time ? date : null
  }
  return null
}

function readSerial(serial) {
  if (serial < MIN_SERIAL || serial >= MAX_SERIAL) return null
  const time = Number.isInteger(serial) ? null : fromDayFraction(serial % 1)
  return toUnambiguousDate(addDays('1970-01-01', Math.floor(serial) - MIN_SERIAL), time)
}

function readFixedDate(year, month, day) {
  const monthNumber = Number(month) || MONTH_PATTERNS.findIndex((name) => name.test(month)) + 1
  return toUnambiguousDate(toCalendarDate(year, monthNumber, day), null)
}

function toUnambiguousDate(date, time) {
  return { dayFirst: date, monthFirst: date, yearFirst: date, isDotted: false, time }
}

function readNumericDate(first, second, third, delimiter) {
  const canBeYearFirst = delimiter === '-' && first.length === 2 && third.length === 2
  return {
    dayFirst: toCalendarDate(third, second, first),
    monthFirst: toCalendarDate(third, first, second),
    yearFirst: canBeYearFirst ? toCalendarDate(first, second, third) : null,
    isDotted: delimiter === '.',
    time: null,
  }
}

function toCalendarDate(year, month, day) {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19'
  const fullYear = year.length === 2 ? century + year : year
  const date = `${fullYear}-${padTwoDigits(month)}-${padTwoDigits(day)}`
  return CENTURY_PATTERN.test(date) && isCalendarDate(date) ? date : null
}
