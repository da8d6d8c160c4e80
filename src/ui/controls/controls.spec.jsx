import { screen } from '@testing-library/react-native'

import { Button, Chip, SegmentedControl } from '..'
import { renderUi } from '../../../test/renderUi'

import SearchBar from './SearchBar'

jest.useFakeTimers()

describe('Button', () => {
  it('includes its value in the accessible name', async () => {
    await renderUi(<Button label="Repeat" value="0:06:12" onPress={jest.fn()} />)

    expect(screen.getByRole('button', { name: 'Repeat 0:06:12' })).toBeEnabled()
  })

  it('ignores presses while loading', async () => {
    const onPress = jest.fn()
    const { user } = await renderUi(<Button label="Save" isLoading onPress={onPress} />)

    await user.press(screen.getByRole('button', { name: 'Save', busy: true }))

    expect(onPress).not.toHaveBeenCalled()
  })
})

describe('Chip', () => {
  it('has a separate remove button', async () => {
    const handlers = { onPress: jest.fn(), onRemove: jest.fn() }
    const { user } = await renderUi(<Chip label="This year" {...handlers} />)

    await user.press(screen.getByRole('button', { name: 'Remove This year' }))

    expect(handlers.onRemove).toHaveBeenCalledTimes(1)
    expect(handlers.onPress).not.toHaveBeenCalled()
  })

  it('states the mark in its accessible name', async () => {
    await renderUi(<Chip label="4S #1" isMarked />)

    expect(screen.getByRole('button')).toHaveAccessibleName('4S #1, flown today')
  })
})

describe('SegmentedControl', () => {
  it('reports the value of the pressed segment', async () => {
    const onChange = jest.fn()
    const options = [
      { value: 'flights', label: 'Flights' },
      { value: 'minutes', label: 'Minutes' },
    ]
    const { user } = await renderUi(
      <SegmentedControl options={options} value="flights" onChange={onChange} />,
    )

    await user.press(screen.getByRole('radio', { checked: false }))

    expect(onChange).toHaveBeenCalledWith('minutes')
  })
})

describe('SearchBar', () => {
  it('clears the query', async () => {
    const onChange = jest.fn()
    const { user } = await renderUi(<SearchBar value="gust" onChange={onChange} />)

    await user.press(screen.getByRole('button', { name: 'Clear search' }))

    expect(onChange).toHaveBeenCalledWith('')
  })
})
