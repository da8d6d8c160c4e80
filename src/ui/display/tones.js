const FILLED_TONES = {
  neutral: { backgroundColor: 'surfaceVariant', contentColor: 'onSurface' },
  selected: { backgroundColor: 'primary', contentColor: 'onPrimary' },
}

/**
 * @param {string} tone `neutral`, `selected`, or a palette key that has a `…Container`
 *   key, such as `success` or `glider`.
 * @returns {{ backgroundColor: string, contentColor: string }} Palette keys.
 */
export function getToneColors(tone) {
  return FILLED_TONES[tone] ?? { backgroundColor: `${tone}Container`, contentColor: tone }
}
