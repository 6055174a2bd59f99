export type RemindersRouteParams = { Reminders: undefined; ReminderStatus: undefined };
