import type { hazards as english } from '../en/hazards';

export const hazards: typeof english = {};
