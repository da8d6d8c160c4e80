import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getAverageDurationSec } from '../../../domain/flights'
import { useFormatters } from '../../../i18n'
import { DetailRow, Screen, SettingRow } from '../../../ui'
import DetailHeader from '../../components/DetailHeader'
import ArchivedBanner from '../../components/fleet/ArchivedBanner'
import { describeBattery } from '../../components/fleet/describeBattery'
import { useFleetDetailHeader } from '../../components/fleet/useFleetDetailHeader'
import RecordFlights from '../../components/flights/RecordFlights'
import { useStatBuilders } from '../../hooks/useStatBuilders'

import CopiesDialog from './CopiesDialog'
import CycleDialog from './CycleDialog'

export default function BatteryDetail({ battery }) {
  const { t } = useTranslation('batteries')
  const { formatDate } = useFormatters()
  const { buildCountStat, buildDurationStat } = useStatBuilders()
  const headerProps = useFleetDetailHeader('batteries', battery)
  const [openDialog, setOpenDialog] = useState(null)
  const closeDialog = () => setOpenDialog(null)
  const { cycleCount, cycleOffset, flightCount, notes, purchaseDate } = battery

  return (
    <Screen>
      <DetailHeader
        {...headerProps}
        subtitle={describeBattery(t, battery)}
        stats={[
          buildCountStat(cycleCount, t('cycleUnit', { count: cycleCount })),
          buildDurationStat(battery.totalDurationSec, t('flights:stats.totalTime')),
          buildDurationStat(getAverageDurationSec(battery), t('flights:stats.average')),
        ]}
      />
      <RecordFlights
        filter={{ batteryId: battery.id }}
        layout="dated"
        flightCount={flightCount}
        emptyMessage={t('noFlights')}
      >
        {battery.archived && <ArchivedBanner kind="batteries" record={battery} />}
        {purchaseDate && (
          <DetailRow icon="calendar" label={t('purchaseDate')} value={formatDate(purchaseDate)} />
        )}
        {Boolean(notes) && (
          <DetailRow icon="note-text-outline" label={t('common:notes')} value={notes} />
        )}
        <SettingRow
          icon="counter"
          title={t('adjustCycles.title')}
          description={t('adjustCycles.description', { flightCount, cycleOffset })}
          onPress={() => setOpenDialog('cycles')}
        />
        <SettingRow
          icon="content-copy"
          title={t('copies.title')}
          description={t('copies.description')}
          onPress={() => setOpenDialog('copies')}
        />
      </RecordFlights>
      {openDialog === 'cycles' && <CycleDialog battery={battery} onClose={closeDialog} />}
      {openDialog === 'copies' && <CopiesDialog battery={battery} onClose={closeDialog} />}
    </Screen>
  )
}
