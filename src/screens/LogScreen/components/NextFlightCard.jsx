import { useState } from 'react'
import { View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { RADIUS, SIZES, SPACING, useStyles } from '../../../styles'
import { Button, Icon, Text, Touchable } from '../../../ui'
import BatteryChips from '../../components/fleet/BatteryChips'
import FleetPicker from '../../components/fleet/FleetPicker'
import { useAddFleetRecord } from '../../components/fleet/useAddFleetRecord'
import AircraftPicture from '../../components/photos/AircraftPicture'
import { useTimerControls } from '../../components/timer/useTimerControls'

import LogCard from './LogCard'
import RepeatButton from './RepeatButton'

/** @param {{ nextFlight: object }} props The result of `useNextFlight`, with its data loaded. */
export default function NextFlightCard({ nextFlight }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('log')
  const navigation = useNavigation()
  const { startTimer } = useTimerControls()
  const addAircraft = useAddFleetRecord('aircraft')
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const { aircraft, batteries, lastFlight } = nextFlight.query.data

  async function startTimedFlight() {
    if (!(await startTimer(nextFlight.references))) return
    nextFlight.clearBatteries()
    navigation.navigate('Timer')
  }

  return (
    <LogCard>
      <Touchable
        label={t('nextFlight.spoken', { name: aircraft.name })}
        accessibilityHint={t('aircraft:choose')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.aircraftButton}
      >
        <AircraftPicture type={aircraft.type} photoPath={aircraft.photoPath} />
        <View style={styles.aircraftText}>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t('nextFlight.title')}
          </Text>
          <Text variant="subtitle" numberOfLines={2}>
            {aircraft.name}
          </Text>
        </View>
        <Icon name="unfold-more-horizontal" />
      </Touchable>
      <BatteryChips
        key={aircraft.id}
        suggestions={batteries}
        selectedIds={nextFlight.batteryIds}
        onToggle={nextFlight.toggleBattery}
      />
      <View style={styles.actions}>
        <Button
          icon="play"
          label={t('timer:start')}
          onPress={startTimedFlight}
          style={styles.action}
        />
        {lastFlight && (
          <RepeatButton
            references={nextFlight.references}
            durationSec={lastFlight.durationSec}
            onSaved={nextFlight.clearBatteries}
            style={styles.action}
          />
        )}
      </View>
      <FleetPicker
        kind="aircraft"
        isOpen={isPickerOpen}
        value={aircraft.id}
        action={{ icon: 'plus', label: t('aircraft:add'), onPress: addAircraft }}
        onSelect={nextFlight.chooseAircraft}
        onClose={() => setIsPickerOpen(false)}
      />
    </LogCard>
  )
}

function createStyles() {
  return {
    aircraftButton: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: SIZES.touchTarget,
      borderRadius: RADIUS.control,
    },
    aircraftText: { flex: 1 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    action: { flexGrow: 1, gap: 6, paddingHorizontal: SPACING.sm },
  }
}
