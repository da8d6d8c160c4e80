export default function ImportBatteryScreen() {
  return null
}
