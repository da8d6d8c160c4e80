import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar, Card, DetailRow } from '../../../ui'
import FleetPicker from '../../components/fleet/FleetPicker'

/** Selects one aircraft, archived ones included. A null `aircraft` or id stands for all of them. */
export default function AircraftScopeRow({ aircraft, onChange }) {
  const { t } = useTranslation('report')
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const name = aircraft?.name ?? t('allAircraft')

  return (
    <Card isPadded={false}>
      <DetailRow
        icon="airplane"
        label={t('columns.aircraft')}
        value={name}
        spokenValue={name}
        onPress={() => setIsPickerOpen(true)}
      />
      <FleetPicker
        kind="aircraft"
        isOpen={isPickerOpen}
        isOffered={() => true}
        leadingOptions={[
          { value: null, label: t('allAircraft'), leading: <Avatar icon="warehouse" size={40} /> },
        ]}
        value={aircraft?.id ?? null}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </Card>
  )
}
