import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { formatDuration } from '../../../domain/duration'
import { hasStartingTotals } from '../../../domain/fleet'
import { getAverageDurationSec } from '../../../domain/flights'
import { useFormatters } from '../../../i18n'
import { DetailRow, Fab, Screen } from '../../../ui'
import { joinDetails } from '../../../utils/text'
import DetailHeader from '../../components/DetailHeader'
import ArchivedBanner from '../../components/fleet/ArchivedBanner'
import { useFleetDetailHeader } from '../../components/fleet/useFleetDetailHeader'
import RecordFlights from '../../components/flights/RecordFlights'
import { usePhotoUri } from '../../components/photos/usePhotoUri'
import { useStatBuilders } from '../../hooks/useStatBuilders'

import AircraftMaintenance from './AircraftMaintenance'

export default function AircraftDetail({ aircraft }) {
  const { t } = useTranslation('aircraft')
  const navigation = useNavigation()
  const { formatDate, formatSpokenDuration } = useFormatters()
  const { buildCountStat, buildDurationStat } = useStatBuilders()
  const { actions, menuItems, ...headerProps } = useFleetDetailHeader('aircraft', aircraft)
  const photoUri = usePhotoUri({ path: aircraft.photoPath })

  const {
    id,
    firstFlownDate,
    flightCount,
    photos,
    startingFlightCount,
    startingDurationSec,
    targetDurationSec,
  } = aircraft
  // The starting count and time are often rough or incomplete, so the average leaves them out.
  const loggedTotals = {
    flightCount: flightCount - startingFlightCount,
    totalDurationSec: aircraft.totalDurationSec - startingDurationSec,
  }
  const firstFlight =
    firstFlownDate &&
    t(hasStartingTotals(aircraft) ? 'loggedSince' : 'firstFlown', {
      date: formatDate(firstFlownDate),
    })
  const viewPhotoAction = {
    icon: 'image-outline',
    label: t('viewPhoto'),
    onPress: () => navigation.navigate('PhotoViewer', { photos, initialIndex: 0 }),
  }
  const reportMenuItem = {
    icon: 'file-pdf-box',
    label: t('report'),
    onPress: () => navigation.navigate('Report', { aircraftId: id }),
  }

  return (
    <Screen>
      <DetailHeader
        {...headerProps}
        actions={photos.length > 0 ? [viewPhotoAction, ...actions] : actions}
        menuItems={[reportMenuItem, ...menuItems]}
        subtitle={joinDetails(t(`types.${aircraft.type}`), firstFlight)}
        backgroundImageUri={photoUri}
        stats={[
          buildCountStat(flightCount, t('flights:stats.flights', { count: flightCount })),
          buildDurationStat(aircraft.totalDurationSec, t('flights:stats.totalTime')),
          buildDurationStat(getAverageDurationSec(loggedTotals), t('flights:stats.average')),
        ]}
      />
      <RecordFlights
        filter={{ aircraftId: id }}
        layout="singleAircraft"
        flightCount={loggedTotals.flightCount}
        emptyMessage={t('noFlights')}
        hasFab
      >
        {aircraft.archived && <ArchivedBanner kind="aircraft" record={aircraft} />}
        {Boolean(aircraft.notes) && (
          <DetailRow icon="note-text-outline" label={t('common:notes')} value={aircraft.notes} />
        )}
        {targetDurationSec !== null && (
          <DetailRow
            icon="timer-outline"
            label={t('timer:target.title')}
            value={formatDuration(targetDurationSec)}
            spokenValue={formatSpokenDuration(targetDurationSec)}
          />
        )}
        {hasStartingTotals(aircraft) && (
          <DetailRow
            icon="book-clock-outline"
            label={t('startingTotals.title')}
            value={joinDetails(
              t('flights:count', { count: startingFlightCount }),
              formatDuration(startingDurationSec),
            )}
          />
        )}
        <AircraftMaintenance aircraft={aircraft} />
      </RecordFlights>
      {!aircraft.archived && (
        <Fab
          label={t('flights:log')}
          onPress={() => navigation.navigate('FlightForm', { aircraftId: id })}
        />
      )}
    </Screen>
  )
}
