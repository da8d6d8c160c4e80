import { useState } from 'react'
import { usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { getDraftId } from '../../domain/importPlan'
import { ProgressDialog, Screen, useConfirm } from '../../ui'

import ColumnsStep from './components/ColumnsStep'
import PickStep from './components/PickStep'
import QuestionStep from './components/QuestionStep'
import ReparseStep from './components/ReparseStep'
import ResultStep from './components/ResultStep'
import ReviewStep from './components/ReviewStep'
import { useImportSession } from './useImportSession'

/** `ImportBatteryScreen` returns its result in the param `batteryDraft`. */
export default function ImportScreen({ navigation, route }) {
  const { t } = useTranslation('import')
  const confirm = useConfirm()
  const session = useImportSession()
  const [editedFileIndex, setEditedFileIndex] = useState(null)
  const [appliedDraft, setAppliedDraft] = useState(null)
  const { review, result, skippedFileIndexes } = session

  const batteryDraft = route.params?.batteryDraft
  if (batteryDraft && batteryDraft !== appliedDraft) {
    setAppliedDraft(batteryDraft)
    session.setChoice('batteryDrafts', batteryDraft.labelKey, batteryDraft.values)
    session.setChoice('batteryIds', batteryDraft.labelKey, getDraftId(batteryDraft.labelKey))
  }

  const hasUnsavedWork = !result && (session.hasCorrections || editedFileIndex !== null)
  usePreventRemove(hasUnsavedWork || session.progress.isOpen, async ({ data }) => {
    if (session.progress.isOpen) return
    const isConfirmed = await confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      cancelLabel: t('leave.cancel'),
      isDestructive: true,
    })
    if (isConfirmed) navigation.dispatch(data.action)
  })

  function renderColumns(fileIndex, onClose) {
    function submitFields(fields) {
      session.setFileOption([fileIndex], 'fields', fields)
      setEditedFileIndex(null)
    }
    return (
      <ColumnsStep
        key={fileIndex}
        file={review.files[fileIndex]}
        onSubmit={submitFields}
        onClose={onClose}
      />
    )
  }

  function renderQuestion(fileIndex) {
    const [{ option }] = review.files[fileIndex].questions
    if (option === 'fields') {
      return renderColumns(fileIndex, () => session.setFilesSkipped([fileIndex], true))
    }
    return <QuestionStep key={`${fileIndex}:${option}`} session={session} fileIndex={fileIndex} />
  }

  function renderStep() {
    if (result) return <ResultStep result={result} onUndo={session.undoResult} />
    if (session.needsReparse) return <ReparseStep onReparse={session.reparseFiles} />
    if (!review) return <PickStep error={session.pickError} onPick={session.pickFiles} />
    if (editedFileIndex !== null) {
      return renderColumns(editedFileIndex, () => setEditedFileIndex(null))
    }
    const questionFileIndex = review.files.findIndex(
      ({ questions }, index) => questions.length > 0 && !skippedFileIndexes.includes(index),
    )
    if (questionFileIndex !== -1) return renderQuestion(questionFileIndex)
    return <ReviewStep session={session} onEditColumns={setEditedFileIndex} />
  }

  return (
    <Screen>
      {renderStep()}
      <ProgressDialog {...session.progress} />
    </Screen>
  )
}
