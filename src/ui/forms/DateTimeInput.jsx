import { useState } from 'react'
import { Keyboard } from 'react-native'

import { useTranslation } from 'react-i18next'

import { toTimestamp } from '../../domain/time'
import { useServices } from '../../ServicesContext'
import { RADIUS, SPACING, useStyles, useTheme } from '../../styles'
import Touchable from '../controls/Touchable'
import Icon from '../display/Icon'
import Text from '../display/Text'

import InputFrame from './InputFrame'

const MODE_ICONS = { date: 'calendar', time: 'clock-outline' }

/**
 * Shows `text` and opens the system picker at the Date `pickerValue`. `onPick` receives a timestamp
 * in the device's time zone.
 */
export default function DateTimeInput({
  mode,
  label,
  text,
  placeholder,
  pickerValue,
  onPick,
  error,
  trailing,
  style,
}) {
  const styles = useStyles(createStyles)
  const { isDark } = useTheme()
  const { t, i18n } = useTranslation('ui')
  const { DateTimePicker } = useServices()
  // Held in state: a new Date instance on a re-render would reset the open picker.
  const [initialValue, setInitialValue] = useState(null)

  function openPicker() {
    Keyboard.dismiss()
    setInitialValue(pickerValue)
  }

  function handleConfirm(date) {
    setInitialValue(null)
    onPick(toTimestamp(date.getTime()))
  }

  return (
    <InputFrame isFocused={initialValue !== null} hasError={Boolean(error)} style={style}>
      <Touchable
        label={label}
        aria-valuetext={text ?? placeholder}
        accessibilityHint={error}
        onPress={openPicker}
        style={styles.button}
      >
        <Icon name={MODE_ICONS[mode]} color="onSurface" />
        <Text color={text ? 'onSurface' : 'onSurfaceVariant'} style={styles.text}>
          {text ?? placeholder}
        </Text>
      </Touchable>
      {trailing}
      {initialValue && (
        <DateTimePicker
          mode={mode}
          value={initialValue}
          language={i18n.language}
          isDark={isDark}
          confirmLabel={t('ok')}
          cancelLabel={t('cancel')}
          onConfirm={handleConfirm}
          onCancel={() => setInitialValue(null)}
        />
      )}
    </InputFrame>
  )
}

function createStyles() {
  return {
    button: {
      flexGrow: 1,
      flexShrink: 1,
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.control,
    },
    text: { flexShrink: 1 },
  }
}
