import { View } from 'react-native'

import { listTwelveMonths } from '../../../domain/insights'
import { useFormatters } from '../../../i18n'
import { useStyles, useTheme } from '../../../styles'
import { Text } from '../../../ui'

import { createHeatScale } from './heatScale'

const CELL_GAP = 3
const LABEL_PROPS = { variant: 'captionStrong', color: 'onSurfaceVariant', allowFontScaling: false }

function listYearMonths(year) {
  return listTwelveMonths(`${year.id}-12`)
}

/** A row for each of `years`, with one cell per month. Both props hold buckets. */
export default function MonthGrid({ years, months }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { formatMonth } = useFormatters()
  const getColor = createHeatScale(months, colors)

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <View style={styles.year} />
        {listYearMonths(years[0]).map((month) => (
          <Text key={month} {...LABEL_PROPS} style={styles.monthName}>
            {formatMonth(month, 'narrow')}
          </Text>
        ))}
      </View>
      {years.map((year) => (
        <View key={year.id} style={styles.row}>
          <Text {...LABEL_PROPS} style={styles.year}>
            {year.id}
          </Text>
          {listYearMonths(year).map((month) => (
            <View key={month} style={[styles.cell, { backgroundColor: getColor(month) }]} />
          ))}
        </View>
      ))}
    </View>
  )
}

function createStyles() {
  return {
    grid: { gap: CELL_GAP },
    row: { flexDirection: 'row', alignItems: 'center', gap: CELL_GAP },
    year: { width: 32 },
    monthName: { flex: 1, textAlign: 'center' },
    cell: { flex: 1, height: 20, borderRadius: 4 },
  }
}
