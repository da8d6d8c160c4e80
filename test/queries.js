import { screen } from '@testing-library/react-native'

// A tab has the role `button` on iOS, so its tab list identifies it.
function isTab(element) {
  return Boolean(element) && (element.props.role === 'tablist' || isTab(element.parent))
}

function getOnlyElement(elements, name) {
  if (elements.length !== 1) throw new Error(`${elements.length} elements match name ${name}`)
  return elements[0]
}

function queryAllButtons(name) {
  return screen.queryAllByRole('button', { name }).filter((element) => !isTab(element))
}

export function getButton(name) {
  return getOnlyElement(queryAllButtons(name), name)
}

export function queryButton(name) {
  return queryAllButtons(name)[0] ?? null
}

export function getTab(name) {
  return getOnlyElement(screen.queryAllByRole(/^(tab|button)$/, { name }).filter(isTab), name)
}

export function getOption(name) {
  return screen.getByRole('radio', { name })
}

export function getToast() {
  return screen.getByRole('alert')
}
