import { Avatar } from '../../../ui'

export default function BatteryAvatar({ battery, size }) {
  return <Avatar label={`${battery.cells}S`} size={size} />
}
