import { DATE_RANGE_PRESETS } from './dateRanges'

describe('DATE_RANGE_PRESETS', () => {
  it.each([
    ['today', '2028-02-03', '2028-02-03'],
    ['last7Days', '2028-01-28', '2028-02-03'],
    ['last30Days', '2028-01-05', '2028-02-03'],
    ['thisMonth', '2028-02-01', '2028-02-29'],
    ['thisYear', '2028-01-01', '2028-12-31'],
    ['lastYear', '2027-01-01', '2027-12-31'],
  ])('on 3 February 2028, %s spans %s to %s', (preset, fromDate, toDate) => {
    expect(DATE_RANGE_PRESETS[preset]('2028-02-03')).toEqual({ fromDate, toDate })
  })
})
