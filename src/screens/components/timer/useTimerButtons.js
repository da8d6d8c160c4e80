import { useTranslation } from 'react-i18next'

import { useConfirm } from '../../../ui'

import { useTimerControls } from './useTimerControls'

/** Button props for a started timer. `openFlightForm(params)` runs once it has stopped. */
export function useTimerButtons(timer, openFlightForm) {
  const { t } = useTranslation('timer')
  const confirm = useConfirm()
  const { discardTimer, pauseTimer, resumeTimer, stopTimer } = useTimerControls()

  async function stopAndOpenForm() {
    const stoppedTimer = await stopTimer()
    if (stoppedTimer?.stopped) openFlightForm({ stoppedTimer })
  }

  async function confirmAndDiscard() {
    const isConfirmed = await confirm({
      title: t('discardDialog.title'),
      message: t('discardDialog.message'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    })
    if (isConfirmed) await discardTimer()
  }

  return {
    pauseOrResume: timer.running
      ? { icon: 'pause', label: t('pause'), onPress: pauseTimer }
      : { icon: 'play', label: t('resume'), onPress: resumeTimer },
    stopOrSave: timer.stopped
      ? { icon: 'check', label: t('common:save'), onPress: stopAndOpenForm }
      : { icon: 'stop', label: t('stop'), onPress: stopAndOpenForm },
    discard: { icon: 'trash-can-outline', label: t('discard'), onPress: confirmAndDiscard },
  }
}
