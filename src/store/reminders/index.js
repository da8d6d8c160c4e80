import { api, defineMutation, defineQuery } from '../api'

// Every query is refetched when the app resumes, which covers a change in the system settings.
export const { useGetReminderPermissionQuery, useRequestReminderPermissionMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getReminderPermission: defineQuery(build, ({ services }) =>
        services.reminders.getPermission(),
      ),
      requestReminderPermission: defineMutation(build, ({ services }) =>
        services.reminders.requestPermission(),
      ),
    }),
  })

export { createReminderMiddleware } from './reminderMiddleware'
