export function hasRecords(recordCounts) {
  return Object.values(recordCounts).some((count) => count > 0)
}
