/**
 * `Reminders` in memory. A reminder is `{ taskId, when, text }`, and its id is `taskId`.
 *
 * @param {object} [options]
 * @param {'granted' | 'denied' | 'undetermined'} [options.permission]
 * @param {'granted' | 'denied'} [options.promptResult] The user's answer to the permission prompt.
 */
export function createFakeReminders({ permission = 'granted', promptResult = 'granted' } = {}) {
  const pendingById = new Map()
  const displayedReminders = []
  const pressListeners = new Set()
  let hasUnreportedPress = false

  function displayDueReminders() {
    for (const reminder of pendingById.values()) {
      if (reminder.when.getTime() > Date.now()) continue
      pendingById.delete(reminder.taskId)
      if (permission === 'granted') displayedReminders.push(reminder)
    }
  }

  function listScheduled() {
    displayDueReminders()
    return [...pendingById.values()]
  }

  const reminders = {
    promptCount: 0,
    openSettingsCount: 0,

    getPermission: async () => permission,

    async requestPermission() {
      // iOS prompts once. After that, only the system settings change the permission.
      if (permission === 'undetermined') {
        reminders.promptCount += 1
        permission = promptResult
      }
      return permission
    },

    async schedule(taskId, when, text) {
      displayDueReminders()
      pendingById.set(taskId, { taskId, when, text })
      return taskId
    },

    async cancel(id) {
      displayDueReminders()
      pendingById.delete(id)
    },

    listScheduledIds: async () => listScheduled().map(({ taskId }) => taskId),

    subscribeToPress(listener) {
      pressListeners.add(listener)
      // The native library reports the press that launched the app asynchronously.
      if (hasUnreportedPress) Promise.resolve().then(reminders.pressNotification)
      return () => pressListeners.delete(listener)
    },

    async openSettings() {
      reminders.openSettingsCount += 1
    },

    listScheduled,

    /** The reminders whose time has come while notifications were permitted. */
    listDisplayed() {
      displayDueReminders()
      return [...displayedReminders]
    },

    setPermission(nextPermission) {
      displayDueReminders()
      permission = nextPermission
    },

    /** Without a subscriber, this is the press that launches the app. */
    pressNotification() {
      hasUnreportedPress = pressListeners.size === 0
      pressListeners.forEach((listener) => listener())
    },
  }
  return reminders
}
