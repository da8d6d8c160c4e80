const FILLED_TONES = {
  neutral: { backgroundColor: 'surfaceVariant', contentColor: 'onSurface' },
  selected: { backgroundColor: 'primary', contentColor: 'onPrimary' },
  accent: { backgroundColor: 'accent', contentColor: 'onAccent' },
}

/**
 * @param {string} tone `neutral`, `selected`, `accent`, or a palette key that has a `…Container`
 *   key, such as `success` or `glider`.
 * @returns {{ backgroundColor: string, contentColor: string }} Palette keys.
 */
export function getToneColors(tone) {
  return FILLED_TONES[tone] ?? { backgroundColor: `${tone}Container`, contentColor: tone }
}
