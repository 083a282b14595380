import type { upgrade as english } from '../en/upgrade';

export const upgrade: typeof english = {};
