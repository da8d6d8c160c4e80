import { createElement } from 'react'

/**
 * A host element, so that this module loads without React Native.
 *
 * @example await fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2027, 5, 1))
 */
export default function DateTimePicker(props) {
  return createElement('DateTimePicker', { testID: 'date-time-picker', ...props })
}
