export const SUBSCRIPTION_STATUSES = [
  'trialing',
  'active',
  'past_due',
  'canceled',
] as const;

export type BillingStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export interface BillingPlan {
  id: 'monthly' | 'yearly';
  /** The price as the store displays it. */
  priceText: string;
}

/** The signed-in center's subscription. Each call resolves to the status on the server. */
export interface BillingService {
  /** Empty where the app cannot make a purchase. */
  plans: BillingPlan[];
  getStatus(): Promise<BillingStatus>;
  startTrial(): Promise<BillingStatus>;
  purchase(plan: BillingPlan): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
}
