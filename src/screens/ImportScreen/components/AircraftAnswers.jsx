import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import * as v from 'valibot'

import { aircraftSchema, MAX_TEXT_LENGTH } from '../../../domain/schemas'
import { Button } from '../../../ui'
import FleetPicker from '../../components/fleet/FleetPicker'
import FormDialog from '../../components/forms/FormDialog'

const nameFormSchema = v.pick(aircraftSchema, ['name'])

/** Calls `onAnswer` with the name of one of `aircraft`, or with a new name. */
export default function AircraftAnswers({ aircraft, onAnswer }) {
  const { t } = useTranslation('aircraft')
  const [openDialog, setOpenDialog] = useState(null)
  const closeDialog = () => setOpenDialog(null)

  function submitName({ name }) {
    onAnswer(name)
    return true
  }

  return (
    <>
      {aircraft.length > 0 && (
        <Button
          variant="tonal"
          icon="airplane"
          label={t('choose')}
          onPress={() => setOpenDialog('picker')}
        />
      )}
      <Button
        variant="tonal"
        icon="plus"
        label={t('form.newTitle')}
        onPress={() => setOpenDialog('name')}
      />
      <FleetPicker
        isOpen={openDialog === 'picker'}
        kind="aircraft"
        isOffered={() => true}
        onSelect={(id) => onAnswer(aircraft.find((record) => record.id === id).name)}
        onClose={closeDialog}
      />
      {openDialog === 'name' && (
        <FormDialog
          title={t('form.newTitle')}
          schema={nameFormSchema}
          field={{ name: 'name', label: t('form.name'), maxLength: MAX_TEXT_LENGTH.aircraftName }}
          defaultValue=""
          onSubmit={submitName}
          onClose={closeDialog}
        />
      )}
    </>
  )
}
