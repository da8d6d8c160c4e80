import { View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '../../../i18n'
import { SPACING, useStyles, useTheme } from '../../../styles'
import { Text } from '../../../ui'

import DayGrid from './DayGrid'
import { listHeatColors } from './heatScale'
import MonthGrid from './MonthGrid'

/** Flights per day, or per month if the timeline is in years. It needs at least one flight. */
export default function HeatMap({ insights: { timeline, days, months, totals, busiestDay } }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { t } = useTranslation('insights')
  const { formatDate } = useFormatters()
  const summary = t('calendar.summary', {
    count: totals.dayCount,
    date: formatDate(busiestDay.id),
    flights: t('flightCount', { count: busiestDay.flightCount }),
  })

  return (
    <View accessible role="img" aria-label={summary} style={styles.heatMap}>
      {timeline.unit === 'month' ? (
        <DayGrid months={timeline.buckets} days={days} />
      ) : (
        <MonthGrid
          years={timeline.buckets.filter((year) => year.flightCount > 0)}
          months={months}
        />
      )}
      <View style={styles.legend}>
        <Text variant="caption" color="onSurfaceVariant">
          {t('calendar.fewer')}
        </Text>
        {listHeatColors(colors).map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
        ))}
        <Text variant="caption" color="onSurfaceVariant">
          {t('calendar.more')}
        </Text>
      </View>
    </View>
  )
}

function createStyles() {
  return {
    heatMap: { gap: SPACING.sm },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: SPACING.xs,
    },
    swatch: { width: 10, height: 10, borderRadius: 2.5 },
  }
}
