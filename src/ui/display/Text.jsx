import { Text as NativeText } from 'react-native'

import mapValues from 'lodash/mapValues'

import { TEXT_VARIANTS, useStyles } from '../../styles'

const MAX_FONT_SCALE = 2
const MAX_SCALED_FONT_SIZE = 36

// Large variants scale less than body text, as in the systems' own non-linear font scaling.
function getMaxFontScale(variant) {
  const scale = MAX_SCALED_FONT_SIZE / TEXT_VARIANTS[variant].fontSize
  return Math.max(1, Math.min(MAX_FONT_SCALE, scale))
}

/** `variant` is a key of `TEXT_VARIANTS` and `color` is a palette key. */
export default function Text({ variant = 'body', color = 'onSurface', style, ...textProps }) {
  const variantStyles = useStyles(createVariantStyles)
  const colorStyles = useStyles(createColorStyles)
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      // Unlike View, Text does not map `aria-live` to the native prop.
      accessibilityLiveRegion={textProps['aria-live']}
      style={[variantStyles[variant], colorStyles[color], style]}
      {...textProps}
    />
  )
}

function createVariantStyles() {
  return TEXT_VARIANTS
}

function createColorStyles({ colors }) {
  return mapValues(colors, (color) => ({ color }))
}
