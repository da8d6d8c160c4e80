import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, Checkbox, Header, ScrollBody, Text } from '../../../ui'
import { useBackAction } from '../../hooks/useBackAction'
import { useImportMessages } from '../useImportMessages'

import AircraftAnswers from './AircraftAnswers'

/** Asks the first open question of the file at `fileIndex`. */
export default function QuestionStep({ session, fileIndex }) {
  const { t } = useTranslation('import')
  const { describeLocation } = useImportMessages()
  const backAction = useBackAction()
  const [appliesToAll, setAppliesToAll] = useState(false)
  const { files, aircraft } = session.review
  const [{ option, line, value, choices }] = files[fileIndex].questions
  const isAircraftQuestion = option === 'aircraftName'

  const similarFileIndexes = [...files.keys()].filter(
    (index) =>
      files[index].questions[0]?.option === option && !session.skippedFileIndexes.includes(index),
  )
  const fileIndexes = appliesToAll ? similarFileIndexes : [fileIndex]
  const submitAnswer = (answer) => session.setFileOption(fileIndexes, option, answer)

  return (
    <>
      <Header title={t('title')} leading={backAction} />
      <ScrollBody>
        <Text variant="label" color="onSurfaceVariant">
          {describeLocation({ file: files[fileIndex].name, line })}
        </Text>
        <Text variant="title" role="heading" aria-live="polite">
          {t(`questions.${option}`, { value })}
        </Text>
        <Text color="onSurfaceVariant">
          {t(isAircraftQuestion ? 'questions.aircraftHint' : 'questions.hint')}
        </Text>
        {similarFileIndexes.length > 1 && (
          <Checkbox
            label={t('questions.applyToAll', { count: similarFileIndexes.length - 1 })}
            value={appliesToAll}
            onChange={setAppliesToAll}
          />
        )}
        {isAircraftQuestion && <AircraftAnswers aircraft={aircraft} onAnswer={submitAnswer} />}
        {choices.map((choice) => (
          <Button
            key={choice}
            variant="tonal"
            label={t(`answers.${choice}`)}
            onPress={() => submitAnswer(choice)}
          />
        ))}
        <Button
          variant="text"
          label={t('questions.skip')}
          onPress={() => session.setFilesSkipped(fileIndexes, true)}
        />
      </ScrollBody>
    </>
  )
}
