import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '../../../i18n'
import { CountPill } from '../../../ui'
import { joinSpokenParts } from '../../../utils/text'
import BatteryAvatar from '../../components/fleet/BatteryAvatar'
import { describeBattery, formatCellCount } from '../../components/fleet/describeBattery'
import RecordRow from '../../components/RecordRow'

function BatteryRow({ record: battery, today, ...rowProps }) {
  const { t } = useTranslation('batteries')
  const { formatDate } = useFormatters()
  const { label, lastFlownDate } = battery
  const subtitle = describeBattery(t, battery)
  const cycles = t('cycleCount', { count: battery.cycleCount })
  const lastFlown =
    lastFlownDate === today
      ? t('format:relative.today')
      : lastFlownDate && formatDate(lastFlownDate, 'short', today)

  return (
    <RecordRow
      id={battery.id}
      label={joinSpokenParts(label, formatCellCount(battery), subtitle, cycles, lastFlown)}
      leading={<BatteryAvatar battery={battery} />}
      title={label}
      subtitle={subtitle}
      value={<CountPill label={cycles} />}
      caption={lastFlown}
      {...rowProps}
    />
  )
}

export default memo(BatteryRow)
