import { useState } from 'react'
import { View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { joinBatteryLabels } from '../../../domain/flights'
import { READABLE_COLUMN, SPACING, useSizeClass, useStyles } from '../../../styles'
import { Button, Header, Screen, Text } from '../../../ui'
import { joinDetails } from '../../../utils/text'
import AircraftPicture from '../../components/photos/AircraftPicture'
import { useTimerButtons } from '../../components/timer/useTimerButtons'

import TargetDialog from './TargetDialog'
import TimerDial from './TimerDial'

const AVATAR_SIZE = 64

export default function TimerPanel({ timer, site }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('timer')
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const { isShort, isLargeText, isCompactHeight } = useSizeClass()
  const [isTargetDialogOpen, setIsTargetDialogOpen] = useState(false)
  // popTo returns to the form that opened the timer, or else replaces this screen with a new form.
  const buttons = useTimerButtons(timer, (params) =>
    navigation.popTo('FlightForm', params, { merge: true }),
  )
  const targetAction = {
    icon: 'vibrate',
    label: t('target.title'),
    onPress: () => setIsTargetDialogOpen(true),
  }

  const identity = (
    <View style={styles.identity}>
      {timer.aircraftId && !isLargeText && (
        <AircraftPicture
          type={timer.aircraftType}
          photoPath={timer.aircraftPhotoPath}
          size={AVATAR_SIZE}
        />
      )}
      <Text
        variant="headline"
        color="onHeader"
        role="heading"
        numberOfLines={isCompactHeight ? 1 : 2}
        style={styles.centeredText}
      >
        {timer.aircraftName ?? t('title')}
      </Text>
      <Text color="onHeaderVariant" numberOfLines={1}>
        {joinDetails(joinBatteryLabels(timer), site)}
      </Text>
    </View>
  )
  const controls = (
    <View style={styles.controls}>
      <Button
        variant="headerTonal"
        size="large"
        style={styles.control}
        {...buttons.pauseOrResume}
      />
      <Button variant="accent" size="large" style={styles.control} {...buttons.stopOrSave} />
    </View>
  )

  return (
    <Screen color="header">
      <Header
        leading={{ icon: 'chevron-down', label: t('minimize'), onPress: () => navigation.goBack() }}
        actions={timer.aircraftId ? [buttons.discard, targetAction] : [buttons.discard]}
      />
      <View style={[styles.body, { marginBottom: insets.bottom }]}>
        {!isShort && identity}
        <TimerDial timer={timer} />
        <View style={isShort ? styles.sideColumn : READABLE_COLUMN}>
          {isShort && identity}
          {controls}
        </View>
      </View>
      {isTargetDialogOpen && (
        <TargetDialog timer={timer} onClose={() => setIsTargetDialogOpen(false)} />
      )}
    </Screen>
  )
}

function createStyles({ sizeClass }) {
  return {
    body: {
      flex: 1,
      flexDirection: sizeClass.isShort ? 'row' : 'column',
      gap: SPACING.lg,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.xl,
    },
    sideColumn: { flex: 1, justifyContent: 'space-between' },
    identity: { alignItems: 'center', gap: SPACING.xs },
    centeredText: { textAlign: 'center' },
    controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
    control: {
      flexGrow: 1,
      minWidth: '45%',
      paddingHorizontal: SPACING.sm,
      // Large text stacks the buttons.
      ...(sizeClass.isLargeText && { minHeight: 64 }),
    },
  }
}
