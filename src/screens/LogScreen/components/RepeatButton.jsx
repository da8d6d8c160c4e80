import { useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDuration } from '../../../domain/duration'
import { useFormatters } from '../../../i18n'
import { useDeleteFlightsMutation, useRepeatFlightMutation } from '../../../store/flights'
import { Button, useToast } from '../../../ui'
import { useFlightSavedToast } from '../../components/flights/useFlightSavedToast'
import { useWrite } from '../../hooks/useWrite'

// A save completes between the two presses of a double tap, so a pending flag would not catch it.
const DOUBLE_TAP_WINDOW_MS = 1000

export default function RepeatButton({ nextFlight, durationSec, style }) {
  const { t } = useTranslation('log')
  const { formatSpokenDuration } = useFormatters()
  const showToast = useToast()
  const showSavedToast = useFlightSavedToast()
  const runWrite = useWrite()
  const [repeatFlight] = useRepeatFlightMutation()
  const [deleteFlights] = useDeleteFlightsMutation()
  const lastPressMsRef = useRef(-Infinity)

  async function undoRepeat(id) {
    if (await runWrite(deleteFlights, { ids: [id] })) showToast({ message: t('repeat.undone') })
  }

  async function saveRepeat() {
    const isWithinWindow = performance.now() - lastPressMsRef.current < DOUBLE_TAP_WINDOW_MS
    // A pack that was chosen since the last press shows that this is another flight.
    if (isWithinWindow && nextFlight.batteryIds.length === 0) return
    lastPressMsRef.current = performance.now()

    const id = nextFlight.flightId
    const result = await runWrite(repeatFlight, { ...nextFlight.consumeChoice(), id, durationSec })
    if (result)
      showSavedToast(result.data.dueTasks, {
        label: t('common:undo'),
        onPress: () => undoRepeat(id),
      })
  }

  return (
    <Button
      variant="tonal"
      icon="repeat"
      label={t('repeat.label')}
      value={formatDuration(durationSec)}
      spokenLabel={`${t('repeat.label')} ${formatSpokenDuration(durationSec)}`}
      onPress={saveRepeat}
      style={style}
    />
  )
}
