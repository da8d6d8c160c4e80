import { View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { joinBatteryLabels } from '../../../domain/flights'
import { getTimerStatus } from '../../../domain/timer'
import { RADIUS, SIZES, SPACING, useSizeClass, useStyles } from '../../../styles'
import { Button, Icon, IconButton, Text, Touchable } from '../../../ui'
import { joinDetails } from '../../../utils/text'
import ElapsedTime from '../../components/timer/ElapsedTime'
import { useElapsedSec } from '../../components/timer/useElapsedSec'
import { useTimerButtons } from '../../components/timer/useTimerButtons'

import LogCard from './LogCard'

function CardReadout({ timer }) {
  return <ElapsedTime variant="readout" elapsedSec={useElapsedSec(timer)} />
}

export default function TimerCard({ timer }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('timer')
  const navigation = useNavigation()
  const { isNarrow } = useSizeClass()
  const buttons = useTimerButtons(timer, (params) => navigation.navigate('FlightForm', params))
  const summary = joinDetails(
    t(`status.${getTimerStatus(timer)}`),
    timer.aircraftName,
    joinBatteryLabels(timer),
  )
  const hasIconButtons = !timer.stopped && !isNarrow
  const secondaryButton = timer.stopped
    ? { ...buttons.discard, variant: 'dangerText', label: t('common:discard') }
    : { ...buttons.pauseOrResume, variant: 'tonal' }

  return (
    <LogCard isAccented>
      <Touchable
        label={t('open')}
        aria-valuetext={summary}
        onPress={() => navigation.navigate('Timer')}
        style={styles.summary}
      >
        <View style={[styles.statusDot, timer.running && styles.runningDot]} />
        <Text
          variant="bodySmall"
          color="onSurfaceVariant"
          numberOfLines={2}
          style={styles.summaryText}
        >
          {summary}
        </Text>
        <Icon name="chevron-right" color="onSurface" />
      </Touchable>
      <View style={styles.row}>
        <CardReadout timer={timer} />
        {hasIconButtons && (
          <View style={styles.row}>
            <IconButton variant="tonal" size="large" {...buttons.pauseOrResume} />
            <IconButton variant="accent" size="large" {...buttons.stopOrSave} />
          </View>
        )}
      </View>
      {!hasIconButtons && (
        <View style={styles.row}>
          <Button style={styles.button} {...secondaryButton} />
          <Button style={styles.button} {...buttons.stopOrSave} />
        </View>
      )}
    </LogCard>
  )
}

function createStyles({ colors }) {
  return {
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: SIZES.touchTarget,
      paddingVertical: SPACING.sm,
      marginTop: -SPACING.md,
      marginBottom: -SPACING.sm,
    },
    summaryText: { flex: 1 },
    statusDot: {
      width: 10,
      height: 10,
      borderRadius: RADIUS.full,
      backgroundColor: colors.outline,
    },
    runningDot: { backgroundColor: colors.accent },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACING.sm,
    },
    button: { flexGrow: 1 },
  }
}
