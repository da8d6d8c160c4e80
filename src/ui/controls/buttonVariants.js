/** Palette keys per button variant. A variant without `backgroundColor` is transparent. */
export const BUTTON_VARIANTS = {
  accent: { backgroundColor: 'accent', contentColor: 'onAccent' },
  primary: { backgroundColor: 'primary', contentColor: 'onPrimary' },
  tonal: { backgroundColor: 'primaryContainer', contentColor: 'onPrimaryContainer' },
  danger: { backgroundColor: 'error', contentColor: 'onError' },
  headerTonal: { backgroundColor: 'headerContainer', contentColor: 'onHeader' },
  text: { contentColor: 'primary' },
  dangerText: { contentColor: 'error' },
  plain: { contentColor: 'onSurfaceVariant' },
  header: { contentColor: 'onHeader' },
}
