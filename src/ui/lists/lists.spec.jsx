import { fireEvent, screen } from '@testing-library/react-native'

import { IconButton, ListRow, SwitchRow } from '..'
import { renderUi } from '../../../test/renderUi'

jest.useFakeTimers()

describe('ListRow', () => {
  it('exposes long press as an accessibility action', async () => {
    const onLongPress = jest.fn()
    await renderUi(<ListRow title="Extra 330" onLongPress={onLongPress} />)

    await fireEvent(screen.getByRole('button', { name: 'Extra 330' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    })

    expect(onLongPress).toHaveBeenCalledTimes(1)
  })

  it('renders the trailing control outside the row button', async () => {
    const trailing = <IconButton icon="check" label="Mark done" onPress={jest.fn()} />
    await renderUi(<ListRow title="Grease gear" onPress={jest.fn()} trailing={trailing} />)

    expect(screen.getByRole('button', { name: 'Grease gear' })).not.toContainElement(
      screen.getByRole('button', { name: 'Mark done' }),
    )
  })

  it('shows a value of 0', async () => {
    await renderUi(<ListRow title="Extra 330" value={0} />)

    expect(screen.getByText('0')).toBeOnTheScreen()
  })
})

describe('SwitchRow', () => {
  it('toggles when the row is pressed', async () => {
    const onChange = jest.fn()
    const { user } = await renderUi(<SwitchRow title="Remind me" value onChange={onChange} />)

    await user.press(screen.getByRole('switch', { name: 'Remind me', checked: true }))

    expect(onChange).toHaveBeenCalledWith(false)
  })
})
