const A4 = { widthPt: 595, heightPt: 842 }
const LETTER = { widthPt: 612, heightPt: 792 }
const MARGIN_PT = 40

// The territories for which Unicode CLDR gives the paper size US-Letter.
const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ')

export function getPageFormat(countryCode) {
  return { ...(LETTER_COUNTRY_CODES.includes(countryCode) ? LETTER : A4), marginPt: MARGIN_PT }
}
