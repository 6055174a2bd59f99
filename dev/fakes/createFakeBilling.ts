import type { Billing, PurchaseResult, RestoreResult } from '../../src/domain/services/Billing';
import type { PreviewParameters } from '../PreviewParameters';

const PURCHASE_RESULTS: PurchaseResult[] = ['PURCHASED', 'CANCELLED', 'UNAVAILABLE', 'FAILED'];
const RESTORE_RESULTS: RestoreResult[] = [
  'RESTORED',
  'NOT_FOUND',
  'CANCELLED',
  'UNAVAILABLE',
  'FAILED',
];

export interface FakeBilling extends Billing {
  isStoreAvailable: boolean;
  /** A pending promise simulates a purchase sheet that is still open. */
  purchaseResult: PurchaseResult | Promise<PurchaseResult>;
  restoreResult: RestoreResult | Promise<RestoreResult>;
}

/**
 * `purchase` and `restore` name the results, which default to `PURCHASED` and `NOT_FOUND`.
 * `store=unavailable` makes `isAvailable` false.
 */
export function createFakeBilling({ store, purchase, restore }: PreviewParameters): FakeBilling {
  const billing: FakeBilling = {
    isStoreAvailable: store !== 'unavailable',
    purchaseResult: PURCHASE_RESULTS.find((result) => result === purchase) ?? 'PURCHASED',
    restoreResult: RESTORE_RESULTS.find((result) => result === restore) ?? 'NOT_FOUND',
    isAvailable: async () => billing.isStoreAvailable,
    purchase: async () => billing.purchaseResult,
    restore: async () => billing.restoreResult,
  };
  return billing;
}
