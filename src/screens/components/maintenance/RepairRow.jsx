import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '../../../i18n'
import { Avatar } from '../../../ui'
import { joinDetails, joinSpokenParts } from '../../../utils/text'
import AircraftPicture from '../photos/AircraftPicture'
import RecordRow from '../RecordRow'

import { describeRepairKind, getRepairTitle } from './describeMaintenance'
import { useCostFormatter } from './useCostFormatter'

/** With `isSingleAircraft`, the row omits the aircraft's name and picture. */
function RepairRow({ repair, isSingleAircraft = false, ...rowProps }) {
  const { t } = useTranslation('maintenance')
  const { formatDate } = useFormatters()
  const formatCost = useCostFormatter()

  const title = getRepairTitle(t, repair)
  const detail = isSingleAircraft ? describeRepairKind(t, repair) : repair.aircraftName
  const date = formatDate(repair.date, 'short')
  const cost = repair.costCents !== null && formatCost(repair.costCents)

  return (
    <RecordRow
      id={repair.id}
      label={joinSpokenParts(title, detail, date, cost)}
      leading={
        isSingleAircraft ? (
          <Avatar icon="wrench-check-outline" tone="success" />
        ) : (
          <AircraftPicture type={repair.aircraftType} photoPath={repair.aircraftPhotoPath} />
        )
      }
      title={title}
      subtitle={joinDetails(detail, date)}
      value={cost}
      {...rowProps}
    />
  )
}

export default memo(RepairRow)
