export default function TaskFormScreen() {
  return null
}
