import { useTranslation } from 'react-i18next'

import { useFormatters } from '../../../i18n'
import { useStyles } from '../../../styles'
import { DetailRow, Screen, ScrollBody } from '../../../ui'
import AircraftLinkRow from '../../components/maintenance/AircraftLinkRow'
import {
  describeRepairKind,
  getRepairTitle,
} from '../../components/maintenance/describeMaintenance'
import MaintenanceDetailHeader from '../../components/maintenance/MaintenanceDetailHeader'
import { useCostFormatter } from '../../components/maintenance/useCostFormatter'

export default function RepairDetail({ repair }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('maintenance')
  const { formatDate } = useFormatters()
  const formatCost = useCostFormatter()
  const { costCents, date, notes } = repair

  return (
    <Screen>
      <MaintenanceDetailHeader
        kind="repairs"
        record={repair}
        title={getRepairTitle(t, repair)}
        subtitle={describeRepairKind(t, repair)}
      />
      <ScrollBody isPadded={false} contentStyle={styles.body}>
        <DetailRow
          icon="calendar-check"
          label={t('repair.date')}
          value={formatDate(date, 'full')}
        />
        <AircraftLinkRow record={repair} />
        {costCents !== null && (
          <DetailRow icon="cash" label={t('repair.cost')} value={formatCost(costCents)} />
        )}
        {notes !== '' && (
          <DetailRow icon="note-text-outline" label={t('common:notes')} value={notes} />
        )}
      </ScrollBody>
    </Screen>
  )
}

function createStyles() {
  return { body: { maxWidth: '100%' } }
}
