import { createDateFormatters } from './dateFormatters'
import { createNumberFormatters } from './numberFormatters'

/**
 * @param {object} locale
 * @param {Function} locale.t Translates into `language`, from any namespace.
 * @param {string} locale.language
 * @param {string} locale.countryCode Selects the English date order and the first day of the week.
 * @param {boolean} locale.uses24HourClock
 */
export function createFormatters(locale) {
  return { ...createDateFormatters(locale), ...createNumberFormatters(locale) }
}
