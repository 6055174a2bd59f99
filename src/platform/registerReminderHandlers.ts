import type { Services } from '../domain/services/Services';

export function registerReminderHandlers(_services: Services): void {}
