import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler'
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { clampTranslation, getContainedSize, getZoomedTranslation } from './zoomGeometry'

const MAX_SCALE = 5
const DOUBLE_TAP_SCALE = 2.5
const MIN_SWIPE_DISTANCE = 60
// A tap has no distance limit by default, so two quick drags would count as a double tap.
const MAX_TAP_DISTANCE = 32

/**
 * Pinch or double-tap zooms at the fingers, and dragging pans a zoomed `photo` within `frame`. At
 * the original size, a swipe calls `onSwipe` with 1 for the next photo or -1 for the previous one.
 */
export function useZoomGesture(photo, frame, onSwipe) {
  const scale = useSharedValue(1)
  const translateX = useSharedValue(0)
  const translateY = useSharedValue(0)
  const photoSize = getContainedSize(photo, frame)

  function clampToFrame(x, y, photoScale) {
    'worklet'
    return {
      x: clampTranslation(x, photoSize.width * photoScale, frame.width),
      y: clampTranslation(y, photoSize.height * photoScale, frame.height),
    }
  }

  function getTranslationAtScale(nextScale, focalX, focalY) {
    'worklet'
    const scaleChange = nextScale / scale.get()
    return clampToFrame(
      getZoomedTranslation(translateX.get(), scaleChange, focalX, frame.width),
      getZoomedTranslation(translateY.get(), scaleChange, focalY, frame.height),
      nextScale,
    )
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE)
      const { x, y } = getTranslationAtScale(nextScale, focalX, focalY)
      scale.set(nextScale)
      translateX.set(x)
      translateY.set(y)
    },
  })
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const draggedX = translateX.get() + changeX
      const { x, y } = clampToFrame(draggedX, translateY.get() + changeY, scale.get())
      translateX.set(scale.get() === 1 ? draggedX : x)
      translateY.set(y)
    },
    onDeactivate: ({ canceled }) => {
      if (scale.get() !== 1) return
      const distance = translateX.get()
      if (!canceled && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, distance < 0 ? 1 : -1)
      }
      translateX.set(withTiming(0))
    },
  })
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: (tap) => {
      const nextScale = scale.get() === 1 ? DOUBLE_TAP_SCALE : 1
      const { x, y } = getTranslationAtScale(nextScale, tap.x, tap.y)
      scale.set(withTiming(nextScale))
      translateX.set(withTiming(x))
      translateY.set(withTiming(y))
    },
  })

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    animatedStyle: { transform: [{ translateX }, { translateY }, { scale }] },
  }
}
