export type Plan = 'monthly' | 'yearly';

export interface Product {
  plan: Plan;
  /** The price as the store formats it, such as "$19.99". */
  displayPrice: string;
  /** The price in millionths of the currency's unit. */
  priceMicros: number;
}

export interface BillingGateway {
  /** Rejects if the store cannot be reached. */
  getProducts(): Promise<Product[]>;
}
