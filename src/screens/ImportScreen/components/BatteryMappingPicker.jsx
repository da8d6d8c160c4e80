import { useNavigation, useRoute } from '@react-navigation/native'
import pick from 'lodash/pick'
import { useTranslation } from 'react-i18next'

import { parseBatteryLabel } from '../../../domain/importNames'
import { Avatar } from '../../../ui'
import BatteryAvatar from '../../components/fleet/BatteryAvatar'
import FleetPicker from '../../components/fleet/FleetPicker'

const AVATAR_SIZE = 40

/** Maps the label `name` to no battery, a new one or an existing one. */
export default function BatteryMappingPicker({ session, name, onClose }) {
  const { t } = useTranslation('import')
  const navigation = useNavigation()
  const route = useRoute()
  const { plan, choices, setChoice } = session
  const draft = choices.batteryDrafts.get(name.key)

  function openForm() {
    // Packs are bought in sets, so the previous draft is the best default for what a label omits.
    const previousDraft = [...choices.batteryDrafts.values()].at(-1)
    const values = draft ?? {
      ...pick(previousDraft, ['cells', 'capacityMah', 'chemistry']),
      ...parseBatteryLabel(name.text),
      label: name.text,
    }
    const flightCount = plan.checkedEntries.filter(({ batteryKeys }) =>
      batteryKeys.includes(name.key),
    ).length
    const battery = { ...values, flightCount, cycleCount: flightCount + (draft?.cycleOffset ?? 0) }
    navigation.navigate('ImportBattery', { battery, labelKey: name.key, importRouteKey: route.key })
  }

  return (
    <FleetPicker
      isOpen
      kind="batteries"
      title={name.text}
      isOffered={() => true}
      leadingOptions={[
        {
          value: null,
          label: t('mapping.noBattery'),
          leading: <Avatar icon="battery-off-outline" size={AVATAR_SIZE} />,
        },
        ...plan.newBatteries.map((battery) => ({
          value: battery.id,
          label: battery.label,
          description: t('batteries:form.newTitle'),
          leading: <BatteryAvatar battery={battery} size={AVATAR_SIZE} />,
        })),
      ]}
      value={plan.mapping.batteryByKey.get(name.key)?.id ?? null}
      action={{
        icon: draft ? 'pencil-outline' : 'plus',
        label: t(draft ? 'mapping.editBattery' : 'batteries:form.newTitle'),
        onPress: openForm,
      }}
      onSelect={(id) => setChoice('batteryIds', name.key, id)}
      onClose={onClose}
    />
  )
}
