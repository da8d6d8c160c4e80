import { View } from 'react-native'
import upperFirst from 'lodash/upperFirst'
import { useTranslation } from 'react-i18next'

import { formatDuration } from '../../../domain/duration'
import { useFormatters } from '../../../i18n'
import { RADIUS, SPACING, useSizeClass, useStyles } from '../../../styles'
import { Icon, Text } from '../../../ui'
import { joinSpokenParts } from '../../../utils/text'
import CardGrid, { GRID_CARD_STYLE } from '../../components/charts/CardGrid'

function listHighlights(insights, t, formatters) {
  const { longestFlight, busiestDay, topMonth, busiestWeekday, totals } = insights
  const { formatDate, formatMonth, formatSpokenDuration, weekdayNames } = formatters
  const describeDuration = (durationSec) => ({
    value: formatDuration(durationSec),
    spokenValue: formatSpokenDuration(durationSec),
  })

  return [
    {
      icon: 'timer-outline',
      title: t('highlights.longestFlight'),
      ...describeDuration(longestFlight.durationSec),
      detail: longestFlight.aircraftName,
    },
    {
      icon: 'tally-mark-5',
      title: t('highlights.busiestDay'),
      value: t('flightCount', { count: busiestDay.flightCount }),
      detail: formatDate(busiestDay.id, 'medium'),
    },
    {
      icon: 'trophy-outline',
      title: t('highlights.topMonth'),
      ...describeDuration(topMonth.totalDurationSec),
      detail: formatMonth(topMonth.id),
    },
    {
      icon: 'calendar-heart',
      title: t('highlights.busiestWeekday'),
      value: upperFirst(weekdayNames[busiestWeekday.id]),
      detail: t('highlights.flightShare', {
        percentage: Math.round((100 * busiestWeekday.flightCount) / totals.flightCount),
      }),
    },
  ]
}

export default function Highlights({ insights }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('insights')
  const { isLargeText, isNarrow } = useSizeClass()
  const highlights = listHighlights(insights, t, useFormatters())

  return (
    <CardGrid columnCount={isLargeText ? 1 : 2}>
      {highlights.map(({ icon, title, value, spokenValue = value, detail }) => (
        <View
          key={icon}
          accessible
          aria-label={joinSpokenParts(title, spokenValue, detail)}
          style={styles.tile}
        >
          <View style={styles.heading}>
            <Text variant="label" color="onHeaderVariant" style={styles.title}>
              {title}
            </Text>
            <Icon name={icon} size={22} color="accent" />
          </View>
          <Text variant={isNarrow ? 'titleSmall' : 'headline'} color="onHeader">
            {value}
          </Text>
          <Text variant="bodySmall" color="onHeaderVariant" numberOfLines={2}>
            {detail}
          </Text>
        </View>
      ))}
    </CardGrid>
  )
}

function createStyles({ colors, sizeClass }) {
  return {
    tile: {
      ...GRID_CARD_STYLE,
      padding: sizeClass.isNarrow ? SPACING.md : SPACING.lg,
      borderRadius: RADIUS.card,
      backgroundColor: colors.header,
    },
    heading: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.sm },
    title: { flex: 1 },
  }
}
