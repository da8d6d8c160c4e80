export default function InsightsScreen() {
  return null
}
