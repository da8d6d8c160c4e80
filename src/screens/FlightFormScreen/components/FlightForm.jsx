import { useEffect, useRef } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { formatDuration } from '../../../domain/duration'
import { flightFormSchema } from '../../../domain/formSchemas'
import { MAX_PHOTO_COUNT } from '../../../domain/schemas'
import { NEW_FLIGHT_MUTATION_OPTIONS, useSaveFlightMutation } from '../../../store/flights'
import { useGetTimerQuery } from '../../../store/timer'
import { Button, DateTimeField, DurationField } from '../../../ui'
import AircraftField from '../../components/fleet/AircraftField'
import { useFlightSavedToast } from '../../components/flights/useFlightSavedToast'
import FormField from '../../components/forms/FormField'
import FormScreen from '../../components/forms/FormScreen'
import NotesField from '../../components/forms/NotesField'
import { useRecordId } from '../../components/forms/useRecordId'
import { useSchemaForm } from '../../components/forms/useSchemaForm'
import PhotosField from '../../components/photos/PhotosField'
import { useTimerControls } from '../../components/timer/useTimerControls'
import { useWrite } from '../../hooks/useWrite'
import {
  exceedsMaxDuration,
  getTimedValues,
  getTimerReferences,
  toFormValues,
} from '../flightFormValues'

import BatteryFields from './BatteryFields'
import RecentValueField from './RecentValueField'

function assignValues(setValue, values) {
  for (const [name, value] of Object.entries(values)) setValue(name, value)
}

export default function FlightForm({ flight, stoppedTimer }) {
  const { t } = useTranslation('flights')
  const navigation = useNavigation()
  const runWrite = useWrite()
  const showSavedToast = useFlightSavedToast()
  const { startTimer, discardTimer } = useTimerControls()
  const { data: currentTimer } = useGetTimerQuery()
  const id = useRecordId(flight.id)
  const isNew = !flight.id
  const [saveFlight] = useSaveFlightMutation(isNew ? NEW_FLIGHT_MUTATION_OPTIONS : undefined)
  const isTimed = Boolean(stoppedTimer)
  const initialValues = {
    ...toFormValues(flight),
    ...(isTimed && { ...getTimerReferences(stoppedTimer), ...getTimedValues(stoppedTimer) }),
  }
  const form = useSchemaForm(flightFormSchema, initialValues)
  const { getValues, setValue, clearErrors } = form
  const hasTimerReferencesRef = useRef(isTimed)
  const initialTimerRef = useRef(stoppedTimer)

  // The timer screen returns to this form when "Use timer" opened it.
  useEffect(() => {
    if (stoppedTimer === initialTimerRef.current) return
    assignValues(setValue, getTimedValues(stoppedTimer))
    clearErrors('durationSec')
  }, [stoppedTimer, setValue, clearErrors])

  async function openTimer() {
    const { aircraftId, batteryId, secondBatteryId, site } = getValues()
    const timer = await startTimer({ aircraftId, batteryId, secondBatteryId })
    if (!timer) return
    // A timer that was already running has its own aircraft and batteries. They are copied only
    // once, so that a later correction in this form is kept.
    if (!hasTimerReferencesRef.current) assignValues(setValue, getTimerReferences(timer))
    hasTimerReferencesRef.current = true
    navigation.navigate('Timer', { site })
  }

  async function submitFlight(values) {
    // The timer was resumed after it filled this form, so saving would lose the added time.
    if (isTimed && currentTimer?.stopped === false) return openTimer()

    const result = await runWrite(saveFlight, { ...values, id, resetsTimer: isTimed })
    if (result) showSavedToast(result.data.dueTasks)
    return result
  }

  const timerDiscardProps = isTimed && {
    hasUnsavedValues: true,
    discardMessage: t('form.discardTimed', {
      duration: formatDuration(stoppedTimer.accumulatedSec),
    }),
    onDiscard: discardTimer,
  }

  return (
    <FormScreen
      title={t(isNew ? 'log' : 'form.editTitle')}
      form={form}
      submitLabel={t('form.save')}
      onSubmit={submitFlight}
      {...timerDiscardProps}
    >
      <FormField name="aircraftId" component={AircraftField} retainedId={flight.aircraftId} />
      <FormField
        name="durationSec"
        component={DurationField}
        label={t('form.duration')}
        hint={isTimed && exceedsMaxDuration(stoppedTimer) ? t('form.timerTooLong') : undefined}
        autoFocus={initialValues.durationSec === ''}
        trailing={
          isNew && (
            <Button
              variant="tonal"
              icon="timer-outline"
              label={t('form.useTimer')}
              onPress={openTimer}
            />
          )
        }
      />
      <BatteryFields
        retainedIds={isNew ? [] : [flight.batteryId, flight.secondBatteryId].filter(Boolean)}
      />
      <FormField name="startedAt" component={DateTimeField} label={t('fields.startedAt')} />
      <FormField name="site" component={RecentValueField} field="site" />
      <FormField name="conditions" component={RecentValueField} field="conditions" />
      <NotesField placeholder={t('form.placeholders.notes')} />
      <FormField name="photos" component={PhotosField} maxCount={MAX_PHOTO_COUNT.flight} />
    </FormScreen>
  )
}
