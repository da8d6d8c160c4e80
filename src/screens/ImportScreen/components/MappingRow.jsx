import { useTranslation } from 'react-i18next'

import { getDraftId } from '../../../domain/importPlan'
import { useSizeClass } from '../../../styles'
import { Avatar, Icon, ListRow, Text } from '../../../ui'
import { joinDetails, joinSpokenParts } from '../../../utils/text'
import { FLEET_KINDS } from '../../components/fleet/fleetKinds'

/** An aircraft name or battery label of the files, and the record that it maps to. */
export default function MappingRow({ kind, name, mapping, onPress }) {
  const { t } = useTranslation('import')
  const { isLargeText } = useSizeClass()
  const { getName, renderAvatar } = FLEET_KINDS[kind]
  const record = (kind === 'aircraft' ? mapping.aircraftByKey : mapping.batteryByKey).get(name.key)

  function describeTarget() {
    if (!record) return t('mapping.noBattery')
    if (!record.isDraft && getName(record) === name.text) return t('mapping.known')
    if (record.id !== getDraftId(name.key)) return t('mapping.existing', { name: getName(record) })
    return t(kind === 'aircraft' ? `mapping.newTypes.${record.type}` : 'batteries:form.newTitle')
  }
  const details = [t('flights:count', { count: name.flightCount }), describeTarget()]

  return (
    <ListRow
      label={joinSpokenParts(name.text, ...details)}
      leading={record ? renderAvatar(record) : <Avatar icon="battery-off-outline" />}
      title={name.text}
      subtitle={
        <Text variant="bodySmall" color="onSurfaceVariant">
          {joinDetails(...details)}
        </Text>
      }
      value={!isLargeText && <Icon name="chevron-right" />}
      onPress={onPress}
    />
  )
}
