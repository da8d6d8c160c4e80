import { View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { formatDuration } from '../../../domain/duration'
import { getLocalDate, getLocalTime } from '../../../domain/time'
import { useFormatters } from '../../../i18n'
import { SPACING, useStyles } from '../../../styles'
import { DetailRow, Screen, ScrollBody, SectionHeader } from '../../../ui'
import { joinDetails } from '../../../utils/text'
import DetailHeader, { DETAIL_AVATAR_SIZE } from '../../components/DetailHeader'
import { useDeleteFlights } from '../../components/flights/useDeleteFlights'
import AircraftPicture from '../../components/photos/AircraftPicture'
import PhotoGrid from '../../components/photos/PhotoGrid'
import { useDetailPane } from '../../hooks/usePanes'
import { useStatBuilders } from '../../hooks/useStatBuilders'

const TEXT_FIELD_ICONS = {
  site: 'map-marker-outline',
  conditions: 'weather-windy',
  notes: 'note-text-outline',
}

export default function FlightDetail({ flight }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('flights')
  const navigation = useNavigation()
  const { formatDate, formatTime } = useFormatters()
  const { buildDurationStat } = useStatBuilders()
  const { close } = useDetailPane()
  const confirmAndDelete = useDeleteFlights()

  const { id, aircraftId, aircraftName, durationSec, photos, startedAt } = flight
  const date = formatDate(getLocalDate(startedAt), 'full')
  const time = formatTime(getLocalTime(startedAt))
  const batteries = [
    { field: 'battery', id: flight.batteryId, label: flight.batteryLabel },
    { field: 'secondBattery', id: flight.secondBatteryId, label: flight.secondBatteryLabel },
  ].filter((battery) => battery.id)

  async function deleteFlight() {
    const summary = joinDetails(aircraftName, date, formatDuration(durationSec))
    if (await confirmAndDelete({ filter: { ids: [id] }, count: 1, summary })) close()
  }

  return (
    <Screen>
      <DetailHeader
        title={aircraftName}
        subtitle={t(`aircraft:types.${flight.aircraftType}`)}
        avatar={
          <AircraftPicture
            type={flight.aircraftType}
            photoPath={flight.aircraftPhotoPath}
            size={DETAIL_AVATAR_SIZE}
          />
        }
        stats={[
          buildDurationStat(durationSec, t('stats.duration')),
          { value: time, label: t('stats.takeOff') },
        ]}
        actions={[
          {
            icon: 'pencil-outline',
            label: t('common:edit'),
            onPress: () => navigation.navigate('FlightForm', { id }),
          },
          { icon: 'trash-can-outline', label: t('common:delete'), onPress: deleteFlight },
        ]}
      />
      <ScrollBody isPadded={false} contentStyle={styles.body}>
        <DetailRow icon="calendar" label={t('ui:date')} value={date} />
        <DetailRow
          icon="airplane"
          label={t('fields.aircraft')}
          value={aircraftName}
          onPress={() => navigation.navigate('AircraftDetail', { id: aircraftId })}
        />
        {batteries.map((battery) => (
          <DetailRow
            key={battery.field}
            icon="battery"
            label={t(`fields.${battery.field}`)}
            value={battery.label}
            onPress={() => navigation.navigate('BatteryDetail', { id: battery.id })}
          />
        ))}
        {Object.entries(TEXT_FIELD_ICONS)
          .filter(([field]) => flight[field] !== '')
          .map(([field, icon]) => (
            <DetailRow key={field} icon={icon} label={t(`fields.${field}`)} value={flight[field]} />
          ))}
        {photos.length > 0 && (
          <>
            <SectionHeader
              title={t('photos:label', { count: photos.length })}
              detail={photos.length}
            />
            <View style={styles.photos}>
              <PhotoGrid photos={photos} />
            </View>
          </>
        )}
      </ScrollBody>
    </Screen>
  )
}

function createStyles() {
  return {
    body: { maxWidth: '100%' },
    photos: { paddingHorizontal: SPACING.lg },
  }
}
