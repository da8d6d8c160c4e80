import { Avatar } from '../../../ui'

import { formatCellCount } from './describeBattery'

export default function BatteryAvatar({ battery, size }) {
  return <Avatar label={formatCellCount(battery)} size={size} />
}
