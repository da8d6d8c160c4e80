import { formatDuration } from '../../../domain/duration'
import { useFormatters } from '../../../i18n'
import { Text } from '../../../ui'

export default function ElapsedTime({ elapsedSec, ...textProps }) {
  const { formatSpokenDuration } = useFormatters()
  return (
    <Text role="timer" aria-label={formatSpokenDuration(elapsedSec)} {...textProps}>
      {formatDuration(elapsedSec)}
    </Text>
  )
}
