import { formatDuration } from '../../domain/duration'
import { useFormatters } from '../../i18n'

/** Builders for the entries of `HeaderStats`. */
export function useStatBuilders() {
  const { formatNumber, formatSpokenDuration } = useFormatters()
  return {
    buildCountStat: (count, label) => ({ label, value: formatNumber(count) }),
    buildDurationStat: (durationSec, label) => ({
      label,
      value: formatDuration(durationSec),
      spokenValue: formatSpokenDuration(durationSec),
    }),
  }
}
