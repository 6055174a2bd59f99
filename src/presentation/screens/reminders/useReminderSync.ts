export function useReminderSync(): void {}
