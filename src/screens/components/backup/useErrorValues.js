import { BACKUP_LIMITS } from '../../../formats/backup'
import { useFormatters } from '../../../i18n'

/** Returns `getErrorValues(error)`: the placeholder values of a backup or restore error text. */
export function useErrorValues() {
  const { formatByteCount } = useFormatters()
  return function getErrorValues(error) {
    return {
      ...BACKUP_LIMITS,
      fileSize: formatByteCount(BACKUP_LIMITS.fileByteCount),
      missingSize: formatByteCount(error.details.missingByteCount ?? 0),
    }
  }
}
