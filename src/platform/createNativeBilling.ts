import type { Billing } from '../domain/services/Billing';

/** The app links no billing library, so no store is reachable. See docs/support-purchase.md. */
export function createNativeBilling(): Billing {
  return {
    isAvailable: async () => false,
    purchase: async () => 'UNAVAILABLE',
    restore: async () => 'UNAVAILABLE',
  };
}
