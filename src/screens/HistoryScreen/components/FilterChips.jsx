import { useTranslation } from 'react-i18next'

import { SPACING, useStyles } from '../../../styles'
import { Chip, ChipRow } from '../../../ui'
import FleetFilterChip from '../../components/fleet/FleetFilterChip'

import PeriodChip from './PeriodChip'

export default function FilterChips({ criteria, onChange }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('history')

  return (
    <ChipRow wrap={false} bleed={false} style={styles.row}>
      <PeriodChip period={criteria.period} onChange={(period) => onChange({ period })} />
      <FleetFilterChip
        kind="aircraft"
        value={criteria.aircraftId}
        onChange={(aircraftId) => onChange({ aircraftId })}
      />
      <FleetFilterChip
        kind="batteries"
        value={criteria.batteryId}
        onChange={(batteryId) => onChange({ batteryId })}
      />
      <Chip
        label={t('hideArchived')}
        isSelected={criteria.excludesArchived}
        onPress={() => onChange({ excludesArchived: !criteria.excludesArchived })}
      />
    </ChipRow>
  )
}

function createStyles({ sizeClass }) {
  return { row: { marginVertical: sizeClass.isShort ? 0 : SPACING.sm } }
}
