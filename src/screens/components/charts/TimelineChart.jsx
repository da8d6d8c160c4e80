import { useState } from 'react'
import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { BarChart } from 'react-native-gifted-charts'
import { useSelector } from 'react-redux'

import { useFormatters } from '../../../i18n'
import { selectToday } from '../../../store/session'
import { SPACING, useStyles, useTheme } from '../../../styles'
import { Text } from '../../../ui'

const METRICS = {
  flights: { countKey: 'flightCount', getValue: (bucket) => bucket.flightCount },
  minutes: {
    countKey: 'minuteCount',
    getValue: (bucket) => Math.round(bucket.totalDurationSec / 60),
  },
}
export const METRIC_NAMES = Object.keys(METRICS)

const AXIS_HEIGHT = 24
const LABEL_HEIGHT = 16
const LABEL_BOX_WIDTH = 56
const MIN_LABEL_GAP = 2
// The width of a digit in the `caption` variant. The labels do not scale, so that they fit.
const CHARACTER_WIDTH = 6.75
// BarChart clips its content, and the first label can be wider than its bar.
const LABEL_OVERHANG = 3
const BAR_WIDTH_RATIO = 0.76
const MAX_BAR_WIDTH = 56
const MIN_BAR_HEIGHT = 3
const BAR_RADIUS = 5

/** Bars for the buckets of a timeline. That of the current month or year has the accent color. */
export default function TimelineChart({ timeline: { unit, buckets }, metric, height = 180 }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { t } = useTranslation('insights')
  const { formatMonth, formatNumber } = useFormatters()
  const today = useSelector(selectToday)
  const [width, setWidth] = useState(0)

  const { countKey, getValue } = METRICS[metric]
  const maxValue = Math.max(1, ...buckets.map(getValue))
  const slotWidth = width / buckets.length
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH)
  const barGap = slotWidth - barWidth
  const valueWidth = formatNumber(maxValue).length * CHARACTER_WIDTH
  const isValueRotated = valueWidth + MIN_LABEL_GAP > slotWidth
  const valueHeight = (isValueRotated ? valueWidth : LABEL_HEIGHT) + SPACING.xs

  function getAxisLabel({ id }, index) {
    const characterCount = slotWidth / CHARACTER_WIDTH
    if (unit === 'month') return formatMonth(id, characterCount >= 5 ? 'short' : 'narrow')
    if (characterCount >= 5) return id
    return index % Math.ceil(3 / characterCount) === 0 ? `’${id.slice(2)}` : ''
  }

  function buildBar(bucket) {
    const color = today.startsWith(bucket.id) ? colors.accent : colors.primary
    if (bucket.flightCount === 0) return { value: 0, frontColor: colors.surfaceVariant }
    return {
      value: getValue(bucket),
      frontColor: color,
      topLabelComponent: () => (
        <View style={[styles.value, isValueRotated && styles.rotatedValue]}>
          <Text variant="caption" color="onSurfaceVariant" allowFontScaling={false}>
            {formatNumber(getValue(bucket))}
          </Text>
        </View>
      ),
    }
  }

  const spokenValues = buckets
    .filter((bucket) => bucket.flightCount > 0)
    .map((bucket) => {
      const name = unit === 'month' ? formatMonth(bucket.id) : bucket.id
      return `${name}: ${t(countKey, { count: getValue(bucket) })}`
    })

  return (
    <View
      accessible
      role="img"
      aria-label={[t(`timeline.${unit}.${metric}`), ...spokenValues].join('. ')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.chart, { height }]}
    >
      {width > 0 && (
        <View aria-hidden style={{ marginLeft: barGap / 2 - LABEL_OVERHANG }}>
          <BarChart
            data={buckets.map((bucket, index) => ({
              ...buildBar(bucket),
              labelComponent: () => (
                <Text
                  variant="caption"
                  color="onSurfaceVariant"
                  allowFontScaling={false}
                  style={styles.axisLabel}
                >
                  {getAxisLabel(bucket, index)}
                </Text>
              ),
            }))}
            width={width}
            height={height - valueHeight - AXIS_HEIGHT}
            yAxisExtraHeight={valueHeight}
            maxValue={maxValue}
            minHeight={MIN_BAR_HEIGHT}
            barWidth={barWidth}
            spacing={barGap}
            initialSpacing={LABEL_OVERHANG}
            endSpacing={0}
            barBorderTopLeftRadius={BAR_RADIUS}
            barBorderTopRightRadius={BAR_RADIUS}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            hideAxesAndRules
            disablePress
            disableScroll
          />
        </View>
      )}
    </View>
  )
}

function createStyles() {
  return {
    chart: { overflow: 'hidden', pointerEvents: 'box-only' },
    axisLabel: { textAlign: 'center' },
    value: { width: LABEL_BOX_WIDTH, height: LABEL_HEIGHT, alignItems: 'center', marginBottom: 2 },
    rotatedValue: {
      alignItems: 'flex-start',
      transform: [{ translateY: (LABEL_HEIGHT - LABEL_BOX_WIDTH) / 2 - 2 }, { rotate: '-90deg' }],
    },
  }
}
