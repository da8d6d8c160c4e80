import { memo } from 'react'

import { formatDuration } from '../../../domain/duration'
import { joinBatteryLabels } from '../../../domain/flights'
import { getLocalDate, getLocalTime } from '../../../domain/time'
import { useFormatters } from '../../../i18n'
import { HighlightedText } from '../../../ui'
import { joinDetails, joinSpokenParts, matchesQuery } from '../../../utils/text'
import AircraftPicture from '../photos/AircraftPicture'
import RecordRow from '../RecordRow'

function findMatchingText({ conditions, site, notes }, searchQuery) {
  return searchQuery && [conditions, site, notes].find((text) => matchesQuery(text, searchQuery))
}

function FlightRow({ flight, layout, today, searchQuery, ...rowProps }) {
  const { formatDate, formatDay, formatSpokenDuration, formatTime } = useFormatters()
  const { id, aircraftName, conditions, durationSec, site, startedAt } = flight
  const date = getLocalDate(startedAt)
  const time = formatTime(getLocalTime(startedAt))
  const isSingleAircraft = layout === 'singleAircraft'

  const title = isSingleAircraft ? `${formatDay(date, today)}, ${time}` : aircraftName
  const matchingText = findMatchingText(flight, searchQuery)
  const context = isSingleAircraft ? site || conditions : conditions || site
  const subtitle = matchingText || joinDetails(joinBatteryLabels(flight), context)
  const caption = layout === 'dated' ? formatDate(date, 'short', today) : !isSingleAircraft && time

  return (
    <RecordRow
      id={id}
      label={joinSpokenParts(title, formatSpokenDuration(durationSec), caption, subtitle)}
      leading={
        !isSingleAircraft && (
          <AircraftPicture type={flight.aircraftType} photoPath={flight.aircraftPhotoPath} />
        )
      }
      title={title}
      searchQuery={searchQuery}
      subtitle={
        matchingText ? <HighlightedText text={matchingText} query={searchQuery} /> : subtitle
      }
      value={formatDuration(durationSec)}
      caption={caption}
      {...rowProps}
    />
  )
}

export default memo(FlightRow)
