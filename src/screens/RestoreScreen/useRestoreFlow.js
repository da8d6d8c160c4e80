import { useEffect, useState } from 'react'
import { usePreventRemove } from '@react-navigation/native'
import noop from 'lodash/noop'

import { useServices } from '../../ServicesContext'
import { serializeError, useBoundUseCase } from '../../store'
import { closeBackup, openBackup, restoreBackup } from '../../store/backup'
import { useExclusiveRunner } from '../hooks/useExclusiveRunner'
import { useProgress } from '../hooks/useProgress'

/**
 * `state.status` is `idle`, `verified` (with `backup` and `fileName`), `restored` or `failed`
 * (with `error`).
 */
export function useRestoreFlow() {
  const { documentPicker } = useServices()
  const runOpenBackup = useBoundUseCase(openBackup)
  const runRestoreBackup = useBoundUseCase(restoreBackup)
  const runCloseBackup = useBoundUseCase(closeBackup)
  const { isRunning, fraction, runWithProgress } = useProgress()
  const [state, setState] = useState({ status: 'idle' })
  // The picker rejects the second call of a double tap.
  const runExclusively = useExclusiveRunner()
  const { backup } = state

  usePreventRemove(isRunning, noop)

  useEffect(() => {
    if (!backup) return undefined
    return () => {
      runCloseBackup(backup)
    }
  }, [backup, runCloseBackup])

  function showError(error) {
    setState({ status: 'failed', error: serializeError(error) })
  }

  async function pickAndVerify() {
    const [pickedDocument] = await documentPicker.pickDocuments('zip')
    if (!pickedDocument) return
    await runWithProgress(async (onProgress) => {
      const openedBackup = await runOpenBackup({ pickedDocument, onProgress })
      setState({ status: 'verified', backup: openedBackup, fileName: pickedDocument.name })
    })
  }

  function chooseFile() {
    runExclusively(pickAndVerify).catch(showError)
  }

  function confirmRestore() {
    runWithProgress(async (onProgress) => {
      await runRestoreBackup({ backup, onProgress })
      setState({ status: 'restored' })
    }).catch(showError)
  }

  function cancelRestore() {
    setState({ status: 'idle' })
  }

  return { state, isRunning, fraction, chooseFile, confirmRestore, cancelRestore }
}
