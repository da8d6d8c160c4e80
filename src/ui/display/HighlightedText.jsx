import { Text as NativeText } from 'react-native'

import { useStyles } from '../../styles'
import { findMatchRange } from '../../utils/text'

import Text from './Text'

// Keeps the match within one row line on a 320 dp screen.
const MAX_PREFIX_LENGTH = 14

function truncatePrefix(prefix) {
  const characters = [...prefix]
  if (characters.length <= MAX_PREFIX_LENGTH) return prefix
  const snippet = characters.slice(-MAX_PREFIX_LENGTH).join('')
  return `…${snippet.slice(snippet.indexOf(' ') + 1)}`
}

/** One line of `text` with the first match of `query` marked. */
export default function HighlightedText({
  text,
  query = '',
  variant = 'bodySmall',
  color = 'onSurfaceVariant',
  ...textProps
}) {
  const styles = useStyles(createStyles)
  const line = text.replace(/[\r\n]+/g, ' ')
  const range = findMatchRange(line, query)
  return (
    <Text variant={variant} color={color} numberOfLines={1} {...textProps}>
      {range ? (
        <>
          {truncatePrefix(line.slice(0, range.startIndex))}
          <NativeText style={styles.match}>
            {line.slice(range.startIndex, range.endIndex)}
          </NativeText>
          {line.slice(range.endIndex)}
        </>
      ) : (
        line
      )}
    </Text>
  )
}

function createStyles({ colors, fonts }) {
  return {
    match: {
      fontFamily: fonts.medium,
      color: colors.onSurface,
      backgroundColor: colors.warningContainer,
    },
  }
}
