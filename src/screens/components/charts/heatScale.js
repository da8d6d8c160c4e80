import { applyOpacity } from '../../../styles'

const LEVEL_OPACITIES = [0.4, 0.6, 0.8, 1]

/** The color of a cell without flights, followed by that of each level. */
export function listHeatColors(colors) {
  return [
    colors.surfaceVariant,
    ...LEVEL_OPACITIES.map((opacity) => applyOpacity(colors.primary, opacity)),
  ]
}

/** Returns `getColor(bucketId)`. The levels divide the range up to the highest flight count. */
export function createHeatScale(buckets, colors) {
  const heatColors = listHeatColors(colors)
  const flightCounts = new Map(buckets.map((bucket) => [bucket.id, bucket.flightCount]))
  const maxFlightCount = Math.max(1, ...flightCounts.values())
  return (bucketId) => {
    const fraction = (flightCounts.get(bucketId) ?? 0) / maxFlightCount
    return heatColors[Math.ceil(fraction * LEVEL_OPACITIES.length)]
  }
}
