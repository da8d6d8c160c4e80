import AircraftPicture from '../photos/AircraftPicture'

import BatteryAvatar from './BatteryAvatar'
import { describeBattery, formatCellCount } from './describeBattery'

const describeAircraft = (t, aircraft) => t(`aircraft:types.${aircraft.type}`)

/** What the shared fleet components need per `FleetKind`. A kind is also an i18n namespace. */
export const FLEET_KINDS = {
  aircraft: {
    icon: 'airplane',
    formScreen: 'AircraftForm',
    detailScreen: 'AircraftDetail',
    getName: (aircraft) => aircraft.name,
    describe: describeAircraft,
    listSearchTexts: (t, aircraft) => [
      aircraft.name,
      describeAircraft(t, aircraft),
      aircraft.notes,
    ],
    renderAvatar: (aircraft, size) => (
      <AircraftPicture type={aircraft.type} photoPath={aircraft.photoPath} size={size} />
    ),
  },
  batteries: {
    icon: 'battery',
    formScreen: 'BatteryForm',
    detailScreen: 'BatteryDetail',
    getName: (battery) => battery.label,
    describe: describeBattery,
    listSearchTexts: (t, battery) => [
      battery.label,
      formatCellCount(battery),
      describeBattery(t, battery),
      // The description has a thousands separator, which a typed capacity lacks.
      String(battery.capacityMah),
      battery.notes,
    ],
    renderAvatar: (battery, size) => <BatteryAvatar battery={battery} size={size} />,
  },
}
