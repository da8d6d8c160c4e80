export default function AircraftMaintenance() {
  return null
}
