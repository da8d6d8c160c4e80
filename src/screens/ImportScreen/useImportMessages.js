import { useTranslation } from 'react-i18next'

import {
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_ROW_COUNT,
  MAX_IMPORT_TOTAL_BYTES,
} from '../../formats/import'
import { useFormatters } from '../../i18n'

/** The texts that state the import's limits or describe an `ImportError`. */
export function useImportMessages() {
  const { t } = useTranslation('import')
  const { formatByteCount } = useFormatters()
  const limits = {
    fileSize: formatByteCount(MAX_IMPORT_FILE_BYTES),
    totalSize: formatByteCount(MAX_IMPORT_TOTAL_BYTES),
    rowCount: MAX_IMPORT_ROW_COUNT,
  }
  return {
    describeLimits: () => t('pick.limits', limits),
    describeCause: ({ cause, maxLength }) => t(`causes.${cause}`, { ...limits, maxLength }),
    describeLocation: ({ file, line }) => (line ? t('location', { file, line }) : file),
  }
}
