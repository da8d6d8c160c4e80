const UNIT = 8

export const SPACING = {
  xs: UNIT / 2,
  sm: UNIT,
  md: UNIT * 1.5,
  lg: UNIT * 2,
  xl: UNIT * 3,
  xxl: UNIT * 4,
}

export const RADIUS = { control: 12, card: 16, sheet: 28, full: 999 }

export const SIZES = {
  touchTarget: 48,
  control: 52,
  header: 56,
  fab: 56,
  tabBar: 64,
  row: 68,
  avatar: 44,
  dialogWidth: 440,
  readableWidth: 640,
}

/** Text in headers and floating buttons does not scroll, so it must leave room for the content. */
export const MAX_FIXED_FONT_SCALE = 1.4

export const MOTION_DURATION_MS = 200
export const DISABLED_OPACITY = 0.45
export const PRESSED_OPACITY = 0.16

/** Centers a column and limits its line length on wide screens. */
export const READABLE_COLUMN = { width: '100%', maxWidth: SIZES.readableWidth, alignSelf: 'center' }

/**
 * Fills the free width of a wrapping row. It omits `flexShrink`: Yoga gives the only child that
 * both grows and shrinks a basis of 0, so its siblings would never wrap.
 */
export const WRAPPING_FILL = { flexGrow: 1, maxWidth: '100%' }
