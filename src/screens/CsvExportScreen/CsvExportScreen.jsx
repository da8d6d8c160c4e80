export default function CsvExportScreen() {
  return null
}
