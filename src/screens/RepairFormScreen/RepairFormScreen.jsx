export default function RepairFormScreen() {
  return null
}
