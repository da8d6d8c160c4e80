import { screen } from '@testing-library/react-native'

export function getButton(name) {
  return screen.getByRole('button', { name })
}

export function queryButton(name) {
  return screen.queryByRole('button', { name })
}

export function getTab(name) {
  return screen.getByRole('tab', { name })
}

export function getOption(name) {
  return screen.getByRole('radio', { name })
}

export function getToast() {
  return screen.getByRole('alert')
}
