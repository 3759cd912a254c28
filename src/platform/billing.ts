/** The store account's view of the lifetime purchase. Only the server turns a receipt into a license. */
export type BillingStatus =
  | { type: 'unavailable' }
  /** `price` is formatted by the store, in the user's currency. */
  | { type: 'none'; price: string }
  | { type: 'active'; receipt: string };

/** Each method rejects if the store fails or cannot be reached. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  /** Shows the store's payment flow. Resolves to the receipt, or to null if the user cancels. */
  purchaseLifetime(): Promise<string | null>;
  /** Resolves to the receipt of an earlier purchase, or to null if there is none. */
  restore(): Promise<string | null>;
}
