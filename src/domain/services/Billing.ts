export type PurchaseResult = 'PURCHASED' | 'CANCELLED' | 'UNAVAILABLE' | 'FAILED';
/** `NOT_FOUND` means that the store answered, and its account does not own the purchase. */
export type RestoreResult = 'RESTORED' | 'NOT_FOUND' | 'CANCELLED' | 'UNAVAILABLE' | 'FAILED';

/** The app store's billing for the one non-consumable support purchase. */
export interface Billing {
  isAvailable(): Promise<boolean>;
  /** Shows the store's purchase sheet, which states the price. */
  purchase(): Promise<PurchaseResult>;
  /** Asks the store whether its account owns the purchase. */
  restore(): Promise<RestoreResult>;
}
