import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler'
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const MAX_SCALE = 5
const DOUBLE_TAP_SCALE = 2.5
const MIN_SWIPE_DISTANCE = 60

/**
 * Pinch or double-tap zooms, and dragging pans a zoomed photo within `frame`. At the original size,
 * a horizontal swipe calls `onSwipe` with 1 for the next photo or -1 for the previous one.
 */
export function useZoomGesture(frame, onSwipe) {
  const scale = useSharedValue(1)
  const translateX = useSharedValue(0)
  const translateY = useSharedValue(0)

  function moveWithinFrame(changeX, changeY) {
    'worklet'
    const maxX = (frame.width * (scale.get() - 1)) / 2
    const maxY = (frame.height * (scale.get() - 1)) / 2
    translateX.set(clamp(translateX.get() + changeX, -maxX, maxX))
    translateY.set(clamp(translateY.get() + changeY, -maxY, maxY))
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))
      moveWithinFrame(0, 0)
    },
  })
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      moveWithinFrame(changeX, changeY)
    },
    onDeactivate: ({ translationX }) => {
      const isSwipe = scale.get() === 1 && Math.abs(translationX) >= MIN_SWIPE_DISTANCE
      if (isSwipe) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1)
    },
  })
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      scale.set(withTiming(scale.get() === 1 ? DOUBLE_TAP_SCALE : 1))
      translateX.set(withTiming(0))
      translateY.set(withTiming(0))
    },
  })

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    animatedStyle: { transform: [{ translateX }, { translateY }, { scale }] },
  }
}
