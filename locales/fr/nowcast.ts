import type { nowcast as english } from '../en/nowcast';

export const nowcast: typeof english = {};
