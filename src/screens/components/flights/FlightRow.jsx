import { memo } from 'react'
import isEqual from 'lodash/isEqual'

import { formatDuration } from '../../../domain/duration'
import { joinBatteryLabels } from '../../../domain/flights'
import { getLocalDate, getLocalTime } from '../../../domain/time'
import { useFormatters } from '../../../i18n'
import { HighlightedText } from '../../../ui'
import { joinDetails, joinSpokenParts, matchesQuery } from '../../../utils/text'
import AircraftPicture from '../photos/AircraftPicture'
import RecordRow from '../RecordRow'

/** The subtitle that holds the match, or undefined if only the aircraft's name matches. */
function findMatchingText(flight, searchQuery) {
  const isMatch = (text) => matchesQuery(text, searchQuery)
  const context = [flight.conditions, flight.site].find(isMatch)
  if (!context) return isMatch(flight.notes) ? flight.notes : undefined

  // The search does not cover battery labels, so they must not take the highlight.
  const batteryLabels = joinBatteryLabels(flight)
  return isMatch(batteryLabels) ? context : joinDetails(batteryLabels, context)
}

function FlightRow({ flight, layout, today, searchQuery, ...rowProps }) {
  const { formatDate, formatDay, formatSpokenDuration, formatTime } = useFormatters()
  const { id, aircraftName, conditions, durationSec, site, startedAt } = flight
  const date = getLocalDate(startedAt)
  const time = formatTime(getLocalTime(startedAt))
  const isSingleAircraft = layout === 'singleAircraft'

  const title = isSingleAircraft ? `${formatDay(date, today)}, ${time}` : aircraftName
  const matchingText = searchQuery && findMatchingText(flight, searchQuery)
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

// Compared by value: after a new flight, a refetch returns a new object for every row.
export default memo(FlightRow, isEqual)
