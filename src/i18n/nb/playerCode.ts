import type { playerCode as english } from '../en/playerCode';

export const playerCode: typeof english = {};
