import { maskDurationEntry } from '../../domain/duration'
import { useStyles } from '../../styles'

import TextField from './TextField'

/** A `TextField` whose `value` is `mm:ss` or the empty string. */
export default function DurationField({ value, onChange, ...fieldProps }) {
  const styles = useStyles(createStyles)
  return (
    <TextField
      value={value}
      onChange={(text) => onChange(maskDurationEntry(text))}
      // Digits fill from the right, so the caret stays at the end.
      selection={{ start: value.length, end: value.length }}
      inputMode="numeric"
      placeholder="00:00"
      autoCorrect={false}
      maxFontSizeMultiplier={1.5}
      inputStyle={styles.input}
      {...fieldProps}
    />
  )
}

function createStyles({ fonts }) {
  return { input: { minHeight: 58, fontFamily: fonts.mono, fontSize: 28 } }
}
