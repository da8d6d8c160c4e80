import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SPACING, useSizeClass, useStyles } from '../../../styles'
import { Card, SegmentedControl } from '../../../ui'
import { GRID_CARD_STYLE } from '../../components/charts/CardGrid'
import TimelineChart, { METRIC_NAMES } from '../../components/charts/TimelineChart'

const TABLET_CHART_HEIGHT = 230

export default function TimelineCard({ timeline }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('insights')
  const { isSplitView } = useSizeClass()
  const [metric, setMetric] = useState('flights')

  return (
    <Card
      title={t(`timeline.${timeline.unit}.title`)}
      style={styles.card}
      trailing={
        <SegmentedControl
          label={t('metric')}
          options={METRIC_NAMES.map((value) => ({ value, label: t(`metrics.${value}`) }))}
          value={metric}
          onChange={setMetric}
        />
      }
    >
      <TimelineChart
        timeline={timeline}
        metric={metric}
        height={isSplitView ? TABLET_CHART_HEIGHT : undefined}
      />
    </Card>
  )
}

function createStyles() {
  return { card: { ...GRID_CARD_STYLE, justifyContent: 'space-between', paddingTop: SPACING.sm } }
}
