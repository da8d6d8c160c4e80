export default function RepairDetailScreen() {
  return null
}
