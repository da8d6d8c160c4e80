import { View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { formatDuration } from '../../../domain/duration'
import { joinBatteryLabels } from '../../../domain/flights'
import { getEntryRecords, getUncheckedReason } from '../../../domain/importPlan'
import { getLocalDate, getLocalTime } from '../../../domain/time'
import { useFormatters } from '../../../i18n'
import { SPACING, useStyles } from '../../../styles'
import { Icon, RowContainer, Text } from '../../../ui'
import { joinDetails, joinSpokenParts } from '../../../utils/text'

/** A flight as it will be saved. The whole row is its checkbox. */
export default function ImportFlightRow({ entry, mapping, isChecked, onChange }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('import')
  const { formatDate, formatSpokenDuration, formatTime } = useFormatters()
  const { startedAt, durationSec, site, conditions, notes } = entry.flight
  const { aircraft, batteries } = getEntryRecords(mapping, entry)
  const [batteryLabel, secondBatteryLabel] = batteries.map(({ label }) => label)

  const start = `${formatDate(getLocalDate(startedAt), 'medium')}, ${formatTime(getLocalTime(startedAt))}`
  const details = joinDetails(start, joinBatteryLabels({ batteryLabel, secondBatteryLabel }))
  const texts = joinDetails(site, conditions, notes)
  const uncheckedReason = getUncheckedReason(entry)
  const reason = uncheckedReason && t(`reasons.${uncheckedReason}`)

  return (
    <RowContainer
      role="checkbox"
      aria-checked={isChecked}
      label={joinSpokenParts(aircraft.name, formatSpokenDuration(durationSec), details, reason)}
      accessibilityHint={texts}
      onPress={() => onChange(!isChecked)}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'primary' : 'onSurfaceVariant'}
      />
      <View style={styles.fill}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" style={styles.fill}>
            {aircraft.name}
          </Text>
          <Text variant="figure">{formatDuration(durationSec)}</Text>
        </View>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {details}
        </Text>
        {texts !== '' && (
          <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
            {texts}
          </Text>
        )}
        {reason && (
          <Text variant="label" color="warning">
            {reason}
          </Text>
        )}
      </View>
    </RowContainer>
  )
}

function createStyles() {
  return {
    fill: { flex: 1 },
    titleLine: { flexDirection: 'row', gap: SPACING.sm },
  }
}
