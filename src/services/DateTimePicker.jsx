import { useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'

import DateTimePickerModal from 'react-native-modal-datetime-picker'

import { locale } from './locale'

// An iPhone modal is portrait-only by default.
const IOS_MODAL_PROPS = { supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'] }

/** @param {import('../ServicesContext').DateTimePickerProps} props */
export default function DateTimePicker({
  mode,
  value,
  language,
  isDark,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  // On Android a changed `date` reopens the dialog, and the library keeps its first callbacks.
  const [initialValue] = useState(value)
  const callbacksRef = useRef(null)
  useEffect(() => {
    callbacksRef.current = { onConfirm, onCancel }
  })

  const { countryCode, uses24HourClock } = locale.getDeviceLocale()

  return (
    <DateTimePickerModal
      isVisible
      mode={mode}
      date={initialValue}
      onConfirm={(date) => callbacksRef.current.onConfirm(date)}
      onCancel={() => callbacksRef.current.onCancel()}
      is24Hour={uses24HourClock}
      // iOS ignores `is24Hour`, and takes the clock format and field order from the region.
      locale={`${language}_${countryCode}`}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      modalPropsIOS={IOS_MODAL_PROPS}
      modalStyleIOS={styles.modal}
      pickerStyleIOS={styles.picker}
    />
  )
}

const styles = StyleSheet.create({
  modal: { alignSelf: 'center', width: '95%', maxWidth: 420 },
  picker: { alignItems: 'center' },
})
