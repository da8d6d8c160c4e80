import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SPACING, useSizeClass, useStyles } from '../../../styles'
import { Button, Card, Sheet } from '../../../ui'
import { GRID_CARD_STYLE } from '../../components/charts/CardGrid'
import Ranking, { TOP_RANK_COUNT } from '../../components/charts/Ranking'

const LANDSCAPE_RANK_COUNT = 3

export default function RankingCard({ insights, kind }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('insights')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const limit = useSizeClass().isShort ? LANDSCAPE_RANK_COUNT : TOP_RANK_COUNT
  const title = t(`rankings.${kind}`)
  const entryCount = insights[kind].length

  return (
    <Card title={title} style={GRID_CARD_STYLE}>
      <Ranking insights={insights} kind={kind} limit={limit} />
      {entryCount > limit && (
        <Button
          variant="text"
          size="small"
          label={t('showAll', { total: entryCount })}
          onPress={() => setIsSheetOpen(true)}
          style={styles.showAll}
        />
      )}
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <Ranking insights={insights} kind={kind} limit={entryCount} />
      </Sheet>
    </Card>
  )
}

function createStyles() {
  return { showAll: { marginTop: 'auto', marginBottom: -SPACING.md } }
}
