import { useState } from 'react'
import { View } from 'react-native'

import { KeyboardController } from 'react-native-keyboard-controller'

import { SPACING, useStyles, WRAPPING_FILL } from '../../styles'
import BareInput from '../controls/BareInput'
import Text from '../display/Text'

import Field from './Field'
import InputFrame from './InputFrame'

const COUNTER_THRESHOLD = 0.8
const NEXT_KEY_PROPS = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
}

/**
 * `onChange` receives the text. `maxLength` only shows a counter near the limit, because the native
 * prop would truncate pasted text. `trailing` is beside the input and `children` are below it.
 * The remaining props, including `ref`, go to the `TextInput`.
 */
export default function TextField({
  label,
  value,
  onChange,
  error,
  hint,
  unit,
  maxLength,
  multiline = false,
  returnKeyType = multiline ? undefined : 'done',
  trailing,
  style,
  inputStyle,
  children,
  ...inputProps
}) {
  const styles = useStyles(createStyles)
  const [isFocused, setIsFocused] = useState(false)
  const isNearLimit = maxLength !== undefined && value.length >= maxLength * COUNTER_THRESHOLD

  return (
    <Field
      label={label}
      detail={isNearLimit && `${value.length}/${maxLength}`}
      error={error}
      hint={hint}
      footer={children}
      style={style}
    >
      <View style={styles.row}>
        <InputFrame isFocused={isFocused} hasError={Boolean(error)} style={styles.frame}>
          <BareInput
            aria-label={label}
            accessibilityHint={error || hint || unit}
            value={value}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            multiline={multiline}
            returnKeyType={returnKeyType}
            autoComplete="off"
            style={[styles.input, multiline && styles.multiline, inputStyle]}
            {...(returnKeyType === 'next' && NEXT_KEY_PROPS)}
            {...inputProps}
          />
          {Boolean(unit) && (
            <Text color="onSurfaceVariant" style={styles.unit}>
              {unit}
            </Text>
          )}
        </InputFrame>
        {trailing}
      </View>
    </Field>
  )
}

function createStyles({ sizeClass: { isLargeText } }) {
  return {
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    // `trailing` wraps to the next line when less than flexBasis remains for the input.
    frame: { ...WRAPPING_FILL, flexBasis: isLargeText ? 200 : 136 },
    input: { paddingHorizontal: 14 },
    multiline: { minHeight: 104, maxHeight: 200, paddingVertical: 14, textAlignVertical: 'top' },
    unit: { paddingRight: 14 },
  }
}
