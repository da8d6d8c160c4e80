import { act, screen } from '@testing-library/react-native'

const ANIMATION_DURATION_MS = 1000

/** Calls every mounted `onLayout` handler, because Jest has no layout engine. Needs fake timers. */
export async function fireLayoutEvents({ width = 390, height = 780 } = {}) {
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width, height } } }
  await act(async () => {
    for (const element of screen.container.queryAll((node) => Boolean(node.props.onLayout))) {
      element.props.onLayout(event)
    }
  })
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS))
}
