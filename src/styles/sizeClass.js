const SPLIT_VIEW_MIN_WIDTH = 840
const SPLIT_VIEW_MIN_HEIGHT = 600
const REGULAR_MIN_WIDTH = 360
const REGULAR_MIN_HEIGHT = 480
const LARGE_TEXT_MIN_FONT_SCALE = 1.3

export function getSizeClass({ width, height, fontScale }) {
  return {
    isSplitView: width >= SPLIT_VIEW_MIN_WIDTH && height >= SPLIT_VIEW_MIN_HEIGHT,
    isNarrow: width < REGULAR_MIN_WIDTH,
    isShort: height < REGULAR_MIN_HEIGHT,
    isLargeText: fontScale >= LARGE_TEXT_MIN_FONT_SCALE,
  }
}
