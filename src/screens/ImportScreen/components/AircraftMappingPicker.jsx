import { useTranslation } from 'react-i18next'

import { getDraftId } from '../../../domain/importPlan'
import { AIRCRAFT_TYPES } from '../../../domain/schemas'
import { AircraftAvatar } from '../../../ui'
import FleetPicker from '../../components/fleet/FleetPicker'

const AVATAR_SIZE = 40

/** Maps `name` to a new aircraft of a type, to another name's new aircraft or to an existing one. */
export default function AircraftMappingPicker({ session: { plan, setChoice }, name, onClose }) {
  const { t } = useTranslation('import')
  const draftId = getDraftId(name.key)
  const aircraft = plan.mapping.aircraftByKey.get(name.key)

  const createTypeOption = (type) => ({
    value: type,
    label: t(`mapping.newTypes.${type}`),
    leading: <AircraftAvatar type={type} size={AVATAR_SIZE} />,
  })
  const otherDraftOptions = plan.newAircraft
    .filter(({ id }) => id !== draftId)
    .map((draft) => {
      const { label, leading } = createTypeOption(draft.type)
      return { value: draft.id, label: draft.name, description: label, leading }
    })

  function selectOption(value) {
    const isType = AIRCRAFT_TYPES.includes(value)
    if (isType) setChoice('aircraftTypes', name.key, value)
    setChoice('aircraftIds', name.key, isType ? draftId : value)
  }

  return (
    <FleetPicker
      isOpen
      kind="aircraft"
      title={name.text}
      isOffered={() => true}
      leadingOptions={[...AIRCRAFT_TYPES.map(createTypeOption), ...otherDraftOptions]}
      value={aircraft.id === draftId ? aircraft.type : aircraft.id}
      onSelect={selectOption}
      onClose={onClose}
    />
  )
}
