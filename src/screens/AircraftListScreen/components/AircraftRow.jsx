import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDuration } from '../../../domain/duration'
import { useFormatters } from '../../../i18n'
import { useSizeClass } from '../../../styles'
import { CountPill, Text } from '../../../ui'
import { joinDetails, joinSpokenParts } from '../../../utils/text'
import AircraftPicture from '../../components/photos/AircraftPicture'
import RecordRow from '../../components/RecordRow'

function AircraftRow({ record: aircraft, today, ...rowProps }) {
  const { t } = useTranslation('aircraft')
  const { formatNumber, formatRelativeDay, formatSpokenDuration } = useFormatters()
  const { isCompactWidth } = useSizeClass()
  const { flightCount, lastFlownDate, name, totalDurationSec, type } = aircraft
  const lastFlown =
    lastFlownDate === today
      ? t('flownToday')
      : lastFlownDate && formatRelativeDay(lastFlownDate, today)
  const subtitle = joinDetails(t(`types.${type}`), lastFlown)

  return (
    <RecordRow
      id={aircraft.id}
      label={joinSpokenParts(
        name,
        subtitle,
        t('flights:count', { count: flightCount }),
        formatSpokenDuration(totalDurationSec),
      )}
      leading={<AircraftPicture type={type} photoPath={aircraft.photoPath} />}
      title={name}
      // The picture conveys the type where the line has no room for both.
      subtitle={(isCompactWidth && lastFlown) || subtitle}
      value={<CountPill label={formatNumber(flightCount)} />}
      caption={
        <Text variant="figureSmall" color="onSurfaceVariant">
          {formatDuration(totalDurationSec)}
        </Text>
      }
      {...rowProps}
    />
  )
}

export default memo(AircraftRow)
