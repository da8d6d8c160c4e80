const DATE_PATTERNS = {
  en: {
    full: 'ddd, D MMMM YYYY',
    long: 'D MMMM YYYY',
    medium: 'D MMM YYYY',
    dayHeading: 'ddd, D MMMM',
    short: 'D MMM',
    numeric: 'DD/MM/YYYY',
  },
  'en-US': {
    full: 'ddd, MMMM D, YYYY',
    long: 'MMMM D, YYYY',
    medium: 'MMM D, YYYY',
    dayHeading: 'ddd, MMMM D',
    short: 'MMM D',
    numeric: 'MM/DD/YYYY',
  },
  fr: {
    full: 'ddd Do MMMM YYYY',
    long: 'Do MMMM YYYY',
    medium: 'Do MMM YYYY',
    dayHeading: 'ddd Do MMMM',
    short: 'Do MMM',
    numeric: 'DD/MM/YYYY',
  },
  de: {
    full: 'ddd, D. MMMM YYYY',
    long: 'D. MMMM YYYY',
    medium: 'D. MMM YYYY',
    dayHeading: 'ddd, D. MMMM',
    short: 'D. MMM',
    numeric: 'DD.MM.YYYY',
  },
}

const SUNDAY = 0
const MONDAY = 1

// Hermes lacks Intl.Locale and its week data.
const SUNDAY_FIRST_COUNTRY_CODES = ['BR', 'CA', 'IL', 'IN', 'JP', 'KR', 'MX', 'PH', 'US', 'ZA']

/** moment patterns by date style. */
export function getDatePatterns(language, countryCode) {
  return DATE_PATTERNS[`${language}-${countryCode}`] ?? DATE_PATTERNS[language]
}

/** A weekday index as in `Date.prototype.getDay`. */
export function getFirstDayOfWeek(countryCode) {
  return SUNDAY_FIRST_COUNTRY_CODES.includes(countryCode) ? SUNDAY : MONDAY
}
