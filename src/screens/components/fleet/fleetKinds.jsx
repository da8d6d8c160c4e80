import AircraftPicture from '../photos/AircraftPicture'

import BatteryAvatar from './BatteryAvatar'
import { describeBattery } from './describeBattery'

/** What the shared fleet components need per `FleetKind`. A kind is also an i18n namespace. */
export const FLEET_KINDS = {
  aircraft: {
    icon: 'airplane',
    formScreen: 'AircraftForm',
    detailScreen: 'AircraftDetail',
    getName: (aircraft) => aircraft.name,
    describe: (t, aircraft) => t(`aircraft:types.${aircraft.type}`),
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
    renderAvatar: (battery, size) => <BatteryAvatar battery={battery} size={size} />,
  },
}
