/** A progress callback for one step, which spans the given fractions of the whole operation. */
export function scaleProgress(onProgress, startFraction, endFraction) {
  return (fraction) => onProgress(startFraction * (1 - fraction) + endFraction * fraction)
}
