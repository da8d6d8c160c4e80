/** The palette key of a task's remaining text and progress bar. */
export const TASK_GROUP_COLORS = {
  due: 'error',
  upcoming: 'warning',
  later: 'primary',
  archived: 'onSurfaceVariant',
}
