import { useTranslation } from 'react-i18next'

import { formatDuration } from '../../../domain/duration'
import { useFormatters } from '../../../i18n'
import { useDeleteFlightsMutation, useRepeatFlightMutation } from '../../../store/flights'
import { Button, useToast } from '../../../ui'
import { createId } from '../../../utils/createId'
import { useFlightSavedToast } from '../../components/flights/useFlightSavedToast'
import { useExclusiveRunner } from '../../hooks/useExclusiveRunner'
import { useWrite } from '../../hooks/useWrite'

const DOUBLE_TAP_WINDOW_MS = 600

export default function RepeatButton({ references, durationSec, onSaved, style }) {
  const { t } = useTranslation('log')
  const { formatSpokenDuration } = useFormatters()
  const showToast = useToast()
  const showSavedToast = useFlightSavedToast()
  const runWrite = useWrite()
  const [repeatFlight] = useRepeatFlightMutation()
  const [deleteFlights] = useDeleteFlightsMutation()
  const runExclusively = useExclusiveRunner()

  async function undoRepeat(id) {
    if (await runWrite(deleteFlights, { ids: [id] })) showToast({ message: t('repeat.undone') })
  }

  async function saveRepeat() {
    const id = createId()
    const result = await runWrite(repeatFlight, { ...references, id, durationSec })
    if (result) {
      onSaved()
      // A save completes between the two presses of a double tap, so the lock outlasts it. The
      // toast waits too: on a small screen its Undo covers this button.
      await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_WINDOW_MS))
      const undoAction = { label: t('common:undo'), onPress: () => undoRepeat(id) }
      showSavedToast(result.data.dueTasks, undoAction)
    }
  }

  return (
    <Button
      variant="tonal"
      icon="repeat"
      label={t('repeat.label')}
      value={formatDuration(durationSec)}
      spokenLabel={`${t('repeat.label')} ${formatSpokenDuration(durationSec)}`}
      onPress={() => runExclusively(saveRepeat)}
      style={style}
    />
  )
}
