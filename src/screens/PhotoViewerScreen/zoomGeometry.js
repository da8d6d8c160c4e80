/** A translation is measured from the frame's centre, in the frame's own units. */

/** The size of `photo` when `resizeMode="contain"` fits it into `frame`. */
export function getContainedSize(photo, frame) {
  const ratio = Math.min(frame.width / photo.width, frame.height / photo.height)
  return { width: photo.width * ratio, height: photo.height * ratio }
}

/** Centres a photo that is shorter than the frame, and keeps a longer one covering it. */
export function clampTranslation(translation, photoLength, frameLength) {
  'worklet'
  const maxTranslation = Math.max(0, (photoLength - frameLength) / 2)
  return Math.max(-maxTranslation, Math.min(translation, maxTranslation))
}

/** The translation that keeps the point at `focalPosition` stationary while the scale changes. */
export function getZoomedTranslation(translation, scaleChange, focalPosition, frameLength) {
  'worklet'
  const focalOffset = focalPosition - frameLength / 2
  return focalOffset + (translation - focalOffset) * scaleChange
}
