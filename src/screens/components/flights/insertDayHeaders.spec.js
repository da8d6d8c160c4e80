import { insertDayHeaders } from './insertDayHeaders'

const FLIGHTS = [
  { id: 'a', startedAt: '2027-06-12T11:00:00+02:00' },
  { id: 'b', startedAt: '2027-06-11T21:00:00-04:00' },
  { id: 'c', startedAt: '2027-06-12T09:00:00+10:00' },
  { id: 'd', startedAt: '2027-06-12T08:00:00+10:00' },
]

const describeItems = (items) => items.map((item) => item.day?.date ?? item.id).join(' ')

describe('insertDayHeaders', () => {
  it('adds a header before each run of flights with the same local date', () => {
    expect(describeItems(insertDayHeaders(FLIGHTS))).toBe(
      '2027-06-12 a 2027-06-11 b 2027-06-12 c d',
    )
  })

  it('gives a recurring date unique ids', () => {
    const ids = insertDayHeaders(FLIGHTS).map((item) => item.id)

    expect(new Set(ids).size).toBe(ids.length)
  })

  it('keeps the id of the top header when a new day is added', () => {
    expect(insertDayHeaders(FLIGHTS)[0].id).toBe(insertDayHeaders(FLIGHTS.slice(1))[0].id)
  })

  it('omits the header of a day that can start on the previous page', () => {
    expect(describeItems(insertDayHeaders(FLIGHTS, true))).toBe('a 2027-06-11 b 2027-06-12 c d')
  })
})
