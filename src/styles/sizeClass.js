const SPLIT_VIEW_MIN_WIDTH = 840
const SPLIT_VIEW_MIN_HEIGHT = 600
const WIDE_MIN_WIDTH = 660
const REGULAR_MIN_WIDTH = 360
const REGULAR_MIN_HEIGHT = 480
const LARGE_TEXT_MIN_FONT_SCALE = 1.3

export function getSizeClass({ width, height, fontScale }) {
  const isNarrow = width < REGULAR_MIN_WIDTH
  const isShort = height < REGULAR_MIN_HEIGHT
  const isLargeText = fontScale >= LARGE_TEXT_MIN_FONT_SCALE
  return {
    isSplitView: width >= SPLIT_VIEW_MIN_WIDTH && height >= SPLIT_VIEW_MIN_HEIGHT,
    isWide: width >= WIDE_MIN_WIDTH,
    isNarrow,
    isShort,
    isLargeText,
    isCompactWidth: isNarrow || isLargeText,
    isCompactHeight: isShort || isLargeText,
  }
}
