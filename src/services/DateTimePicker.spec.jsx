import { render } from '@testing-library/react-native'
import DateTimePickerModal from 'react-native-modal-datetime-picker'

import DateTimePicker from './DateTimePicker'

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null))
jest.mock('react-native-localize', () => ({
  getCountry: () => 'CH',
  getCurrencies: () => ['CHF'],
  getLocales: () => [{ languageCode: 'de' }],
  uses24HourClock: () => true,
}))

const PROPS = {
  mode: 'time',
  value: new Date('2027-06-12T14:32:00Z'),
  language: 'fr',
  isDark: true,
  confirmLabel: 'Valider',
  cancelLabel: 'Annuler',
}

function getModalProps() {
  return DateTimePickerModal.mock.lastCall[0]
}

it("opens in the app's language and theme, with the device's region and clock", async () => {
  await render(<DateTimePicker {...PROPS} />)

  expect(getModalProps()).toMatchObject({
    isVisible: true,
    locale: 'fr_CH',
    is24Hour: true,
    themeVariant: 'dark',
    cancelTextIOS: 'Annuler',
  })
})

it('keeps the initial date while it is open', async () => {
  const { rerender } = await render(<DateTimePicker {...PROPS} />)

  await rerender(<DateTimePicker {...PROPS} value={new Date('2027-06-13T08:00:00Z')} />)

  expect(getModalProps().date).toBe(PROPS.value)
})

it.each([
  ['onConfirm', [PROPS.value]],
  ['onCancel', []],
])('calls the latest %s although the library keeps the first', async (propName, args) => {
  const callback = jest.fn()
  const { rerender } = await render(<DateTimePicker {...PROPS} />)
  const firstModalProps = getModalProps()
  await rerender(<DateTimePicker {...PROPS} {...{ [propName]: callback }} />)

  firstModalProps[propName](...args)

  expect(callback).toHaveBeenCalledWith(...args)
})
