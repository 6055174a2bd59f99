import type { PurchaseResult, RestoreResult } from '../services/Billing';
import type { Services } from '../services/Services';
import { updateSettings } from '../settings/updateSettings';

/** Only `PURCHASED` changes `supporter`. */
export async function purchaseSupport(services: Services): Promise<PurchaseResult> {
  const result = await services.billing.purchase().catch(() => 'FAILED' as const);
  if (result === 'PURCHASED') await updateSettings(services, { supporter: true });
  return result;
}

/** Only `RESTORED` changes `supporter`. `NOT_FOUND` can come from another store account. */
export async function restoreSupport(services: Services): Promise<RestoreResult> {
  const result = await services.billing.restore().catch(() => 'FAILED' as const);
  if (result === 'RESTORED') await updateSettings(services, { supporter: true });
  return result;
}
