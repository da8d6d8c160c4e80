import { View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { listsEachFlight, MAX_LISTED_FLIGHT_COUNT } from '../../../formats/report'
import { useFormatters } from '../../../i18n'
import { SPACING, useStyles } from '../../../styles'
import { Banner, Card, Icon, Text } from '../../../ui'
import { joinSpokenParts } from '../../../utils/text'
import { getPeriodLabel } from '../../components/charts/PeriodChips'

export default function ReportContents({ report, period }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('report')
  const { formatNumber } = useFormatters()
  const { flightCount } = report.insights.totals
  const sections = [
    { key: 'aircraft', icon: 'airplane', count: report.aircraft.length },
    { key: 'batteries', icon: 'battery-70', count: report.batteries.length },
    { key: 'repairs', icon: 'wrench-outline', count: report.repairs.length },
    { key: 'tasks', icon: 'calendar-check-outline', count: report.tasks.length },
    { key: 'flights', icon: 'history', count: flightCount },
  ].map((section) => ({
    ...section,
    title: t(`sections.${section.key}`, { count: section.count }),
  }))

  return (
    <Card
      title={t('contents.title')}
      trailing={
        <Text variant="bodySmall" color="onSurfaceVariant">
          {getPeriodLabel(t, period)}
        </Text>
      }
    >
      {sections.map(({ key, icon, title, count }) => (
        <View
          key={key}
          accessible
          aria-label={joinSpokenParts(title, formatNumber(count))}
          style={styles.row}
        >
          <Icon name={icon} size={20} color="primary" />
          <Text style={styles.title}>{title}</Text>
          <Text variant="figure">{formatNumber(count)}</Text>
        </View>
      ))}
      {listsEachFlight(report) ? (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t(flightCount > 0 ? 'contents.eachFlight' : 'notes.noFlights')}
        </Text>
      ) : (
        <Banner message={t('contents.monthlyTotals', { limit: MAX_LISTED_FLIGHT_COUNT })} />
      )}
    </Card>
  )
}

function createStyles() {
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    title: { flex: 1 },
  }
}
