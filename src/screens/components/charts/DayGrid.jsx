import { useState } from 'react'
import { View } from 'react-native'
import chunk from 'lodash/chunk'
import Svg, { Rect } from 'react-native-svg'

import { getWeekdayIndex, listMonthDates } from '../../../domain/insights'
import { useFormatters } from '../../../i18n'
import { SPACING, useStyles, useTheme } from '../../../styles'
import { Text } from '../../../ui'

import { createHeatScale } from './heatScale'

const DAYS_PER_WEEK = 7
const MAX_WEEKS_PER_MONTH = 6
const CELL_FILL_RATIO = 0.84
const CELL_RADIUS_RATIO = 0.22
const SIX_COLUMN_MIN_WIDTH = 560

/** A small calendar for each of `months`, with one cell per day. Both props hold buckets. */
export default function DayGrid({ months, days }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { firstDayOfWeek, formatMonth } = useFormatters()
  const [width, setWidth] = useState(0)

  const getColor = createHeatScale(days, colors)
  const columnCount = width >= SIX_COLUMN_MIN_WIDTH ? 6 : 4
  // One empty cell separates two months.
  const cellSize = width / (columnCount * (DAYS_PER_WEEK + 1) - 1)

  function renderCells(month) {
    const dates = listMonthDates(month)
    const firstIndex = (getWeekdayIndex(dates[0]) - firstDayOfWeek + DAYS_PER_WEEK) % DAYS_PER_WEEK
    return dates.map((date, index) => (
      <Rect
        key={date}
        x={((firstIndex + index) % DAYS_PER_WEEK) * cellSize}
        y={Math.floor((firstIndex + index) / DAYS_PER_WEEK) * cellSize}
        width={cellSize * CELL_FILL_RATIO}
        height={cellSize * CELL_FILL_RATIO}
        rx={cellSize * CELL_RADIUS_RATIO}
        fill={getColor(date)}
      />
    ))
  }

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.grid}>
      {chunk(months, columnCount).map((row) => (
        <View key={row[0].id} style={styles.row}>
          {row.map(({ id }) => (
            <View key={id} style={styles.month}>
              <Text variant="captionStrong" color="onSurfaceVariant" maxFontSizeMultiplier={1.5}>
                {formatMonth(id, 'short')}
              </Text>
              {width > 0 && (
                <Svg width={cellSize * DAYS_PER_WEEK} height={cellSize * MAX_WEEKS_PER_MONTH}>
                  {renderCells(id)}
                </Svg>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

function createStyles() {
  return {
    grid: { gap: SPACING.xs },
    row: { flexDirection: 'row', justifyContent: 'space-between' },
    month: { gap: SPACING.xs },
  }
}
