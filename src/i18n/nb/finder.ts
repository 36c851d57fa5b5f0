import type { finder as english } from '../en/finder';

export const finder: typeof english = {};
