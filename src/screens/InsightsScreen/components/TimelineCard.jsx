import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SPACING, useSizeClass, useStyles } from '../../../styles'
import { Card, SegmentedControl } from '../../../ui'
import { GRID_CARD_STYLE } from '../../components/charts/CardGrid'
import TimelineChart, { METRIC_NAMES } from '../../components/charts/TimelineChart'

function getChartHeight({ isSplitView, isShort }) {
  if (isSplitView) return 250
  return isShort ? 170 : 190
}

export default function TimelineCard({ timeline }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('insights')
  const chartHeight = getChartHeight(useSizeClass())
  const [metric, setMetric] = useState('flights')

  return (
    <Card
      title={t(`timeline.${timeline.unit}.title`)}
      style={styles.card}
      trailing={
        <SegmentedControl
          isCompact
          label={t('metric')}
          options={METRIC_NAMES.map((value) => ({ value, label: t(`metrics.${value}`) }))}
          value={metric}
          onChange={setMetric}
        />
      }
    >
      <TimelineChart timeline={timeline} metric={metric} height={chartHeight} />
    </Card>
  )
}

function createStyles({ sizeClass }) {
  return {
    card: {
      ...GRID_CARD_STYLE,
      justifyContent: sizeClass.isLargeText ? 'flex-start' : 'space-between',
      paddingTop: SPACING.sm,
    },
  }
}
