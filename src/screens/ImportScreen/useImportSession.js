import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DEFAULT_IMPORT_CHOICES, planImport } from '../../domain/importPlan'
import { BACKUP_LIMITS } from '../../formats/backup'
import { useServices } from '../../ServicesContext'
import { useBoundUseCase } from '../../store'
import { createImportReview, importFlights, readImportFiles, undoImport } from '../../store/import'
import { useToast } from '../../ui'
import { scaleProgress } from '../../utils/progress'
import { useExclusiveRunner } from '../hooks/useExclusiveRunner'
import { useProgress } from '../hooks/useProgress'

const READING_FRACTION = 0.2
const EMPTY_SOURCE = { files: [], fileOptions: {}, review: null }

/** The state of one import, from the picked files to the result. It is too large for Redux. */
export function useImportSession() {
  const { t } = useTranslation('import')
  const { documentPicker } = useServices()
  const showToast = useToast()
  const readFiles = useBoundUseCase(readImportFiles)
  const createReview = useBoundUseCase(createImportReview)
  const writePlan = useBoundUseCase(importFlights)
  const revertResult = useBoundUseCase(undoImport)
  const { isRunning, fraction, runWithProgress } = useProgress()
  const runExclusively = useExclusiveRunner()
  const [phase, setPhase] = useState('reading')
  const [{ files, fileOptions, review }, setSource] = useState(EMPTY_SOURCE)
  const [pickError, setPickError] = useState(null)
  const [choices, setChoices] = useState(DEFAULT_IMPORT_CHOICES)
  const [skippedFileIndexes, setSkippedFileIndexes] = useState([])
  const [result, setResult] = useState(null)
  const plan = useMemo(() => review && planImport(review, choices), [review, choices])

  async function runPhase(nextPhase, operation) {
    setPhase(nextPhase)
    try {
      await runWithProgress(operation)
    } catch (error) {
      showToast({ message: describeFailure(t, error), tone: 'error' })
    }
  }

  function startSession(source, error) {
    setSource(source)
    setPickError(error)
    setChoices(DEFAULT_IMPORT_CHOICES)
    setSkippedFileIndexes([])
  }

  async function reviewDocuments(documents, onProgress) {
    const pickedFiles = await readFiles({
      documents,
      onProgress: scaleProgress(onProgress, 0, READING_FRACTION),
    })
    const nextReview = await createReview({
      files: pickedFiles,
      onProgress: scaleProgress(onProgress, READING_FRACTION, 1),
    })
    if (isSingleRefusal(nextReview)) startSession(EMPTY_SOURCE, nextReview.errors[0])
    else startSession({ files: pickedFiles, fileOptions: {}, review: nextReview }, null)
  }

  async function pickFiles() {
    setPhase('reading')
    try {
      const documents = await documentPicker.pickDocuments('csv')
      if (documents.length === 0) return
      await runWithProgress((onProgress) => reviewDocuments(documents, onProgress))
    } catch (error) {
      const cause = error.code === 'selectionTooLarge' ? error.code : 'unreadableFile'
      startSession(EMPTY_SOURCE, { cause })
    }
  }

  /** Drops the review. New `fields` also discard the answers that depend on the old columns. */
  function setFileOption(fileIndexes, option, value) {
    const nextOptions = { ...fileOptions }
    for (const fileIndex of fileIndexes) {
      const previous = fileOptions[fileIndex]
      const kept = option === 'fields' ? { aircraftName: previous?.aircraftName } : previous
      nextOptions[fileIndex] = { ...kept, [option]: value }
    }
    setSource({ files, fileOptions: nextOptions, review: null })
    setFilesSkipped(fileIndexes, false)
  }

  function reparseFiles() {
    setPhase('reading')
    return runWithProgress(async (onProgress) => {
      const nextReview = await createReview({ files, options: { files: fileOptions }, onProgress })
      setSource({ files, fileOptions, review: nextReview })
    })
  }

  /** The questions of a skipped file are not asked, and the flights they concern are left out. */
  function setFilesSkipped(fileIndexes, isSkipped) {
    setSkippedFileIndexes((previous) => [
      ...previous.filter((fileIndex) => !fileIndexes.includes(fileIndex)),
      ...(isSkipped ? fileIndexes : []),
    ])
  }

  /** Sets one entry in the map `choices[mapName]`. */
  function setChoice(mapName, key, value) {
    setChoices((previous) => ({
      ...previous,
      [mapName]: new Map(previous[mapName]).set(key, value),
    }))
  }

  function savePlan() {
    return runPhase('saving', async (onProgress) =>
      setResult(await writePlan({ plan, onProgress })),
    )
  }

  function undoResult() {
    return runPhase('undoing', async (onProgress) => {
      await revertResult({ result, onProgress })
      setResult(null)
      showToast({ message: t('result.undone') })
    })
  }

  return {
    progress: { isOpen: isRunning, fraction, title: t(`progress.${phase}`) },
    hasCorrections: choices !== DEFAULT_IMPORT_CHOICES || Object.keys(fileOptions).length > 0,
    needsReparse: files.length > 0 && !review,
    pickError,
    review,
    fileOptions,
    skippedFileIndexes,
    choices,
    plan,
    result,
    pickFiles: () => runExclusively(pickFiles),
    setFileOption,
    reparseFiles,
    setFilesSkipped,
    setChoice,
    savePlan,
    undoResult,
  }
}

function describeFailure(t, error) {
  if (error.code === 'backupTooLarge') return t('logbookFull', BACKUP_LIMITS)
  return t('errors:writeFailed')
}

/** True for one file that has nothing to review or to correct. */
function isSingleRefusal({ files, errors }) {
  return files.length === 1 && files[0].columns.length === 0 && errors[0]?.line === null
}
