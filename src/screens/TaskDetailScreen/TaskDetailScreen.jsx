export default function TaskDetailScreen() {
  return null
}
