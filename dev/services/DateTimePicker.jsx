import { useEffect, useRef } from 'react'
import { createPortal } from 'react-dom'

import { getLocalDate, getLocalTime, toDeviceDate, toTimestamp } from '../../src/domain/time'

const DATE_RANGE = { min: '1900-01-01', max: '2100-12-31' }

/** @param {import('../../src/ServicesContext').DateTimePickerProps} props */
export default function DateTimePicker(props) {
  const { mode, value, language, isDark, confirmLabel, cancelLabel, onConfirm, onCancel } = props
  const dialogRef = useRef(null)
  const timestamp = toTimestamp(value.getTime())
  const initialFields = { date: getLocalDate(timestamp), time: getLocalTime(timestamp).slice(0, 5) }

  useEffect(() => dialogRef.current.showModal(), [])

  function handleSubmit(event) {
    event.preventDefault()
    const { date, time } = { ...initialFields, ...Object.fromEntries(new FormData(event.target)) }
    onConfirm(toDeviceDate(date, `${time}:00`))
  }

  return createPortal(
    <dialog
      ref={dialogRef}
      lang={language}
      style={{ ...styles.dialog, colorScheme: isDark ? 'dark' : 'light' }}
      onCancel={onCancel}
      // React bubbles a portal's events to its owner, which can be the field that opens the picker.
      onClick={(event) => event.stopPropagation()}
    >
      <form style={styles.form} onSubmit={handleSubmit}>
        <input
          required
          type={mode}
          name={mode}
          aria-label={mode}
          defaultValue={initialFields[mode]}
          style={styles.input}
          {...(mode === 'date' && DATE_RANGE)}
        />
        <button type="button" style={styles.button} onClick={() => onCancel()}>
          {cancelLabel}
        </button>
        <button style={styles.button}>{confirmLabel}</button>
      </form>
    </dialog>,
    document.body,
  )
}

const styles = {
  dialog: { width: 240, padding: 20, border: 'none', borderRadius: 24 },
  form: { display: 'grid', gridTemplateColumns: '1fr 1fr', gap: 16 },
  input: {
    gridColumn: 'span 2',
    padding: 14,
    border: '1px solid GrayText',
    borderRadius: 12,
    font: '18px Roboto-Regular',
  },
  button: { height: 48, border: 'none', borderRadius: 12, font: '16px Roboto-Medium' },
}
