import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ALL_TIME } from '../../../domain/insights'
import { SPACING, useStyles } from '../../../styles'
import { Card, EmptyState, ScrollBody } from '../../../ui'
import CardGrid, { GRID_CARD_STYLE } from '../../components/charts/CardGrid'
import HeatMap from '../../components/charts/HeatMap'
import PeriodChips from '../../components/charts/PeriodChips'

import ChartPicture from './ChartPicture'
import Highlights from './Highlights'
import RankingCard from './RankingCard'
import TimelineCard from './TimelineCard'

export default function InsightsBody({ insights, years, period, onPeriodChange }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('insights')
  const navigation = useNavigation()
  const chipProps = { years, value: period, onChange: onPeriodChange, wrap: false }

  const renderEmptyState = (key, onPress) => (
    <EmptyState
      picture={<ChartPicture />}
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      action={{ label: t(`${key}.action`), onPress }}
    />
  )

  if (years.length === 0) return renderEmptyState('empty', () => navigation.goBack())
  if (insights.totals.flightCount === 0) {
    return (
      <>
        <PeriodChips {...chipProps} style={styles.unpaddedChips} />
        {renderEmptyState('noResults', () => onPeriodChange(ALL_TIME))}
      </>
    )
  }

  return (
    <ScrollBody contentStyle={styles.content}>
      <PeriodChips {...chipProps} style={styles.chips} />
      <CardGrid>
        <TimelineCard timeline={insights.timeline} />
        <RankingCard insights={insights} kind="aircraft" />
      </CardGrid>
      {insights.totals.flightCount > 1 && <Highlights insights={insights} />}
      <CardGrid>
        {insights.batteries.length > 0 && <RankingCard insights={insights} kind="batteries" />}
        <Card title={t('calendar.title')} style={GRID_CARD_STYLE}>
          <HeatMap insights={insights} />
        </Card>
      </CardGrid>
    </ScrollBody>
  )
}

function createStyles() {
  return {
    content: { maxWidth: '100%', gap: SPACING.md, paddingTop: SPACING.sm },
    chips: { marginBottom: -SPACING.xs },
    unpaddedChips: { marginHorizontal: 0, marginTop: SPACING.sm },
  }
}
