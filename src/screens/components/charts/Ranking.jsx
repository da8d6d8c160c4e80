import { View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { formatDuration } from '../../../domain/duration'
import { getAverageDurationSec } from '../../../domain/flights'
import { useFormatters } from '../../../i18n'
import { SPACING, useStyles } from '../../../styles'
import { ProgressBar, Text } from '../../../ui'
import { joinSpokenParts } from '../../../utils/text'
import AircraftPicture from '../photos/AircraftPicture'

export const TOP_RANK_COUNT = 5

const PICTURE_SIZE = 36
const ENTRY_BUILDERS = {
  aircraft: (totals) => ({
    name: totals.aircraftName,
    durationSec: totals.totalDurationSec,
    color: totals.aircraftType,
    picture: (
      <AircraftPicture
        type={totals.aircraftType}
        photoPath={totals.aircraftPhotoPath}
        size={PICTURE_SIZE}
      />
    ),
  }),
  batteries: (totals, t) => ({
    name: totals.label,
    detail: t('flightCount', { count: totals.flightCount }),
    durationSec: getAverageDurationSec(totals),
  }),
}

/** Horizontal bars for `insights[kind]`: total time per aircraft, or average flight per battery. */
export default function Ranking({ insights, kind, limit = TOP_RANK_COUNT }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('insights')
  const { formatSpokenDuration } = useFormatters()
  const entries = insights[kind]
    .slice(0, limit)
    .map((totals) => ({ id: totals.id, ...ENTRY_BUILDERS[kind](totals, t) }))

  return (
    <View style={styles.list}>
      {entries.map(({ id, name, detail, durationSec, color, picture }) => (
        <View
          key={id}
          accessible
          role="img"
          aria-label={joinSpokenParts(name, formatSpokenDuration(durationSec), detail)}
          style={styles.row}
        >
          {picture}
          <View style={styles.column}>
            <View style={styles.labels}>
              <Text numberOfLines={2} style={styles.name}>
                {name}
                {detail && (
                  <Text variant="bodySmall" color="onSurfaceVariant">{` · ${detail}`}</Text>
                )}
              </Text>
              <Text variant="figureSmall">{formatDuration(durationSec)}</Text>
            </View>
            <ProgressBar fraction={durationSec / entries[0].durationSec} color={color} />
          </View>
        </View>
      ))}
    </View>
  )
}

function createStyles({ sizeClass: { isLargeText } }) {
  return {
    list: { gap: SPACING.md, paddingVertical: SPACING.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    column: { flex: 1, gap: SPACING.xs },
    labels: isLargeText ? {} : { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
    name: { flexGrow: 1, flexShrink: 1 },
  }
}
