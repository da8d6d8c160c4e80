export default function MaintenanceScreen() {
  return null
}
