import { getRecentDefaults } from './flights'
import { HOUR_MS } from './time'

describe('getRecentDefaults', () => {
  const flight = { startedAt: '2027-06-12T08:00:00+02:00', site: 'North Field', conditions: 'Calm' }
  const startMs = Date.parse(flight.startedAt)

  it.each([0, 12 * HOUR_MS - 1])('reuses the values of a flight that is %i ms old', (ageMs) => {
    expect(getRecentDefaults(flight, startMs + ageMs)).toEqual({
      site: 'North Field',
      conditions: 'Calm',
    })
  })

  it.each([-1, 12 * HOUR_MS])('ignores a flight that is %i ms old', (ageMs) => {
    expect(getRecentDefaults(flight, startMs + ageMs)).toEqual({ site: '', conditions: '' })
  })

  it('is empty without a flight', () => {
    expect(getRecentDefaults(null, startMs)).toEqual({ site: '', conditions: '' })
  })
})
