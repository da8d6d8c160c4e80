import { summarizeDays } from './insights'

function listTimelineCounts(...dates) {
  const days = dates.map((id) => ({ id, flightCount: 2, totalDurationSec: 600 }))
  const { buckets } = summarizeDays(days, dates.at(-1)).timeline
  return buckets.map(({ id, flightCount }) => `${id}: ${flightCount}`)
}

describe('summarizeDays', () => {
  it('includes a year without flights in the timeline', () => {
    expect(listTimelineCounts('2025-05-01', '2025-08-01', '2027-06-12')).toEqual([
      '2025: 4',
      '2026: 0',
      '2027: 2',
    ])
  })

  it('lists only the flown years if they span more than 40', () => {
    expect(listTimelineCounts('1027-05-01', '2027-06-12')).toEqual(['1027: 2', '2027: 2'])
  })
})
