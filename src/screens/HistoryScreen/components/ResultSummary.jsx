import { useTranslation } from 'react-i18next'

import { formatDuration } from '../../../domain/duration'
import { useFormatters } from '../../../i18n'
import { SPACING, useStyles } from '../../../styles'
import { Text } from '../../../ui'
import { joinSpokenParts } from '../../../utils/text'

/** The totals can arrive after the first page, so the line keeps its height without them. */
export default function ResultSummary({ totals }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('flights')
  const { formatSpokenDuration } = useFormatters()

  if (!totals)
    return (
      <Text variant="bodySmall" style={styles.summary}>
        {' '}
      </Text>
    )

  const count = t('count', { count: totals.flightCount })
  return (
    <Text
      variant="bodySmall"
      color="onSurfaceVariant"
      aria-label={joinSpokenParts(count, formatSpokenDuration(totals.totalDurationSec))}
      aria-live="polite"
      style={styles.summary}
    >
      {`${count} · `}
      <Text variant="figureSmall" color="onSurfaceVariant">
        {formatDuration(totals.totalDurationSec)}
      </Text>
    </Text>
  )
}

function createStyles() {
  return { summary: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs } }
}
