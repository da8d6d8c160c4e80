export const TAB_ICONS = {
  Log: 'notebook-outline',
  History: 'history',
  Aircraft: 'airplane',
  Batteries: 'battery',
  Maintenance: 'wrench-outline',
}
