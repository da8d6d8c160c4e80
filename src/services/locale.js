import { getCountry, getCurrencies, getLocales, uses24HourClock } from 'react-native-localize'

/** @type {import('../ServicesContext').Locale} */
export const locale = {
  getDeviceLocale: () => ({
    languageCodes: getLocales().map(({ languageCode }) => languageCode),
    countryCode: getCountry(),
    currencyCode: getCurrencies()[0],
    uses24HourClock: uses24HourClock(),
  }),
}
