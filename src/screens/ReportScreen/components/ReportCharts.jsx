import { useImperativeHandle, useRef } from 'react'
import { View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../../ServicesContext'
import { PALETTES, ThemeProvider, useStyles } from '../../../styles'
import { Card } from '../../../ui'
import CardGrid, { GRID_CARD_STYLE } from '../../components/charts/CardGrid'
import HeatMap from '../../components/charts/HeatMap'
import Ranking from '../../components/charts/Ranking'
import TimelineChart, { METRIC_NAMES } from '../../components/charts/TimelineChart'

// The report scales every chart to one column, which would shrink the text of a wider capture.
const MAX_CAPTURE_WIDTH = 360

// Both timelines together are about as tall as the heat map, which is printed beside them.
const TIMELINE_HEIGHT = 130

function listCharts(insights, t) {
  const { timeline, totals } = insights
  if (totals.flightCount === 0) return []
  // A ranking of one entry compares nothing, and the report's tables give its figure.
  const rankedKinds = ['aircraft', 'batteries'].filter((kind) => insights[kind].length > 1)
  return [
    ...METRIC_NAMES.map((metric) => ({
      title: t(`timeline.${timeline.unit}.${metric}`),
      element: <TimelineChart timeline={timeline} metric={metric} height={TIMELINE_HEIGHT} />,
    })),
    { title: t('calendar.title'), element: <HeatMap insights={insights} /> },
    ...rankedKinds.map((kind) => ({
      title: t(`rankings.${kind}`),
      element: <Ranking insights={insights} kind={kind} />,
    })),
  ]
}

/** The charts as they are printed. `ref.current.captureCharts()` resolves their `ChartImage`s. */
export default function ReportCharts({ insights, ref }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('insights')
  const { chartCapture } = useServices()
  const viewsByTitleRef = useRef({})
  const charts = listCharts(insights, t)

  useImperativeHandle(ref, () => ({
    async captureCharts() {
      const images = []
      for (const { title } of charts) {
        const imageUri = await chartCapture.captureView({ current: viewsByTitleRef.current[title] })
        images.push({ title, imageUri })
      }
      return images
    },
  }))

  return (
    <ThemeProvider colorScheme="light">
      <CardGrid>
        {charts.map(({ title, element }) => (
          <Card key={title} title={title} style={GRID_CARD_STYLE}>
            <View
              ref={(view) => {
                viewsByTitleRef.current[title] = view
              }}
              collapsable={false}
              style={styles.captureArea}
            >
              {element}
            </View>
          </Card>
        ))}
      </CardGrid>
    </ThemeProvider>
  )
}

function createStyles() {
  return {
    captureArea: {
      width: '100%',
      maxWidth: MAX_CAPTURE_WIDTH,
      alignSelf: 'center',
      backgroundColor: PALETTES.light.surface,
    },
  }
}
