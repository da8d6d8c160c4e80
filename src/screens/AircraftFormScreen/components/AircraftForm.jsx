import { useTranslation } from 'react-i18next'

import { formatDurationEntry, splitDuration } from '../../../domain/duration'
import { aircraftFormSchema } from '../../../domain/formSchemas'
import { MAX_PHOTO_COUNT, MAX_TEXT_LENGTH } from '../../../domain/schemas'
import { useSaveAircraftMutation } from '../../../store/fleet'
import { DurationField, useToast } from '../../../ui'
import FormField from '../../components/forms/FormField'
import FormScreen from '../../components/forms/FormScreen'
import NotesField from '../../components/forms/NotesField'
import { useRecordId } from '../../components/forms/useRecordId'
import { useSchemaForm } from '../../components/forms/useSchemaForm'
import PhotosField from '../../components/photos/PhotosField'
import { useWrite } from '../../hooks/useWrite'

import AircraftTypeField from './AircraftTypeField'
import StartingTotalsFields from './StartingTotalsFields'

function toFormValues(aircraft) {
  const startingDurationSec = aircraft.startingDurationSec ?? 0
  const { hours, minutes } = splitDuration(startingDurationSec)
  return {
    name: aircraft.name ?? '',
    type: aircraft.type ?? 'airplane',
    targetDurationSec: formatDurationEntry(aircraft.targetDurationSec),
    notes: aircraft.notes ?? '',
    photos: aircraft.photos ?? [],
    startingFlightCount: String(aircraft.startingFlightCount || ''),
    startingHours: String(hours || ''),
    startingMinutes: String(minutes || ''),
    startingDurationSec,
  }
}

export default function AircraftForm({ aircraft = {} }) {
  const { t } = useTranslation('aircraft')
  const showToast = useToast()
  const runWrite = useWrite()
  const [saveAircraft] = useSaveAircraftMutation()
  const id = useRecordId(aircraft.id)
  const form = useSchemaForm(aircraftFormSchema, toFormValues(aircraft))

  async function submitAircraft(values) {
    const result = await runWrite(saveAircraft, { ...values, id })
    if (result) showToast({ message: t('saved') })
    return result
  }

  return (
    <FormScreen
      title={t(aircraft.id ? 'form.editTitle' : 'form.newTitle')}
      form={form}
      submitLabel={t('form.save')}
      onSubmit={submitAircraft}
    >
      <FormField
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        maxLength={MAX_TEXT_LENGTH.aircraftName}
        autoFocus={!aircraft.id}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField name="type" component={AircraftTypeField} />
      <FormField
        name="targetDurationSec"
        component={DurationField}
        label={t('timer:target.label')}
        hint={t('timer:target.hint')}
      />
      <NotesField placeholder={t('form.notesPlaceholder')} />
      <FormField name="photos" component={PhotosField} maxCount={MAX_PHOTO_COUNT.aircraft} />
      <StartingTotalsFields />
    </FormScreen>
  )
}
