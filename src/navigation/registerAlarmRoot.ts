import type { AppServices } from '../presentation/hooks/useServices';

export function registerAlarmRoot(_services: AppServices): void {}
