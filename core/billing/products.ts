import { z } from 'zod';

export const planSchema = z.enum(['monthly', 'yearly']);
export type Plan = z.infer<typeof planSchema>;

export const storeSchema = z.enum(['app-store', 'google-play']);
export type Store = z.infer<typeof storeSchema>;

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'ca.nordet.app';

/** Two products of one subscription group. */
export const APP_STORE_PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'ca.nordet.app.pro.monthly',
  yearly: 'ca.nordet.app.pro.yearly',
};

/** One product, whose base plan ids are the values of `Plan`. */
export const GOOGLE_PLAY_PRODUCT_ID = 'nordet_pro';

/** Where a subscriber changes plan or payment method, or cancels. */
export const MANAGEMENT_URLS: Record<Store, string> = {
  'app-store': 'https://apps.apple.com/account/subscriptions',
  'google-play': `https://play.google.com/store/account/subscriptions?sku=${GOOGLE_PLAY_PRODUCT_ID}&package=${APPLICATION_ID}`,
};
