import { BackHandler, Platform } from 'react-native'

import { act, screen } from '@testing-library/react-native'

import { Button, Header, PickerDialog, ProgressDialog, Sheet, Text, useConfirm, useToast } from '..'
import { renderUi } from '../../../test/renderUi'

jest.useFakeTimers()

function ConfirmButton({ onResult }) {
  const confirm = useConfirm()
  return <Button label="Open" onPress={() => confirm({ title: 'Delete flight?' }).then(onResult)} />
}

function ToastButton({ toast, onRender }) {
  const showToast = useToast()
  onRender?.()
  return <Button label="Save" onPress={() => showToast(toast)} />
}

function getButton(name) {
  return screen.getByRole('button', { name })
}

describe('useConfirm', () => {
  it.each([
    ['OK', true],
    ['Cancel', false],
  ])('resolves %s to %s and closes the dialog', async (name, expectedResult) => {
    const onResult = jest.fn()
    const { user } = await renderUi(<ConfirmButton onResult={onResult} />)

    await user.press(getButton('Open'))
    await user.press(getButton(name))

    expect(onResult).toHaveBeenCalledWith(expectedResult)
    expect(screen.queryByText('Delete flight?')).not.toBeOnTheScreen()
  })

  it('hides the screen behind the dialog from screen readers', async () => {
    const { user } = await renderUi(<ConfirmButton />)

    await user.press(getButton('Open'))

    expect(screen.queryByRole('button', { name: 'Open' })).not.toBeOnTheScreen()
  })
})

describe('useToast', () => {
  it('shows the message until the timeout', async () => {
    const { user } = await renderUi(<ToastButton toast={{ message: 'Flight saved' }} />)

    await user.press(getButton('Save'))
    expect(screen.getByRole('alert')).toHaveTextContent('Flight saved')

    await act(() => jest.advanceTimersByTimeAsync(4000))
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
  })

  it('runs the action and dismisses the toast', async () => {
    const action = { label: 'Undo', onPress: jest.fn() }
    const { user } = await renderUi(<ToastButton toast={{ message: 'Flight saved', action }} />)

    await user.press(getButton('Save'))
    await user.press(getButton('Undo'))

    expect(action.onPress).toHaveBeenCalledTimes(1)
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
  })

  it('does not re-render its caller', async () => {
    const onRender = jest.fn()
    const { user } = await renderUi(
      <ToastButton toast={{ message: 'Saved' }} onRender={onRender} />,
    )

    await user.press(getButton('Save'))

    expect(onRender).toHaveBeenCalledTimes(1)
  })
})

describe('overflow menu', () => {
  it('runs the pressed item and can be opened again', async () => {
    const item = { label: 'Archive', onPress: jest.fn() }
    const { user } = await renderUi(<Header menuItems={[item]} />)

    await user.press(getButton('More options'))
    await user.press(getButton('Archive'))
    await user.press(getButton('More options'))
    await user.press(getButton('Archive'))

    expect(item.onPress).toHaveBeenCalledTimes(2)
    expect(screen.queryByText('Archive')).not.toBeOnTheScreen()
  })
})

describe('PickerDialog', () => {
  function renderPicker(optionCount, onSelect) {
    const options = Array.from({ length: optionCount }, (_, index) => ({
      value: index,
      label: `4S #${index}`,
    }))
    return renderUi(
      <PickerDialog
        isOpen
        title="Battery"
        options={options}
        onSelect={onSelect}
        onClose={jest.fn()}
      />,
    )
  }

  it('lists 8 options without a search box', async () => {
    await renderPicker(8)

    expect(screen.getAllByRole('radio')).toHaveLength(8)
    expect(screen.queryByLabelText('Search')).not.toBeOnTheScreen()
  })

  it('selects an option found by search', async () => {
    const onSelect = jest.fn()
    const { user } = await renderPicker(200, onSelect)

    await user.paste(screen.getByLabelText('Search'), '4s #150')
    await user.press(screen.getByRole('radio'))

    expect(onSelect).toHaveBeenCalledWith(150)
  })
})

describe('Android back button', () => {
  let platform
  let addEventListener

  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android')
    addEventListener = jest.spyOn(BackHandler, 'addEventListener')
  })

  afterEach(() => {
    platform.restore()
    addEventListener.mockRestore()
  })

  function pressBackButton() {
    const [, listener] = addEventListener.mock.lastCall
    return listener()
  }

  it('closes a sheet', async () => {
    const onClose = jest.fn()
    await renderUi(
      <Sheet isOpen onClose={onClose}>
        <Text>Premium</Text>
      </Sheet>,
    )

    pressBackButton()

    expect(onClose).toHaveBeenCalledTimes(1)
  })

  it('is consumed by a progress dialog', async () => {
    await renderUi(<ProgressDialog isOpen title="Restoring" fraction={0.4} />)

    expect(pressBackButton()).toBe(true)
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 })
  })
})
